import { PALETTES } from '@wealth/domain/brand';

/** Publishes the brand's palette as CSS variables: `subtleText` is `var(--subtleText)`. */
export function followSystemTheme(): void {
  const prefersLight = matchMedia('(prefers-color-scheme: light)');
  const paint = (): void => {
    const palette = PALETTES[prefersLight.matches ? 'light' : 'dark'];
    for (const [name, colour] of Object.entries(palette)) {
      document.documentElement.style.setProperty(`--${name}`, colour);
    }
  };
  prefersLight.addEventListener('change', paint);
  paint();
}
