import themes from './themes.json';

export interface Theme {
  key: string;
  name: string;
  summary: string;
  /** The name of an Ionicon. */
  icon: string;
  /** Symbols of curated funds. */
  funds: readonly string[];
}

export const THEMES: readonly Theme[] = themes;

export function findTheme(key: string): Theme | undefined {
  return THEMES.find((theme) => theme.key === key);
}
