import type { Palette } from '@wealth/domain/brand';
import type { TextStyle, ViewStyle } from 'react-native';
import { WEIGHT } from './fonts';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;
export const CORNER = { control: 12, card: 16, hero: 20, round: 999 } as const;
export const TOUCH_TARGET = 48;
export const SLIDE_MS = 220;

/** The centred column that all content sits in. */
export const COLUMN = {
  width: '100%',
  maxWidth: 520 + 2 * SPACE.lg,
  alignSelf: 'center',
  paddingHorizontal: SPACE.lg,
} satisfies ViewStyle;

export const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

export const TYPE = {
  display: { ...WEIGHT.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  title: { ...WEIGHT.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  section: { ...WEIGHT.semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  body: { ...WEIGHT.regular, fontSize: 15, lineHeight: 22 },
  strong: { ...WEIGHT.semibold, fontSize: 15, lineHeight: 22 },
  caption: { ...WEIGHT.regular, fontSize: 13, lineHeight: 18 },
  label: { ...WEIGHT.medium, fontSize: 13, lineHeight: 18 },
  tiny: { ...WEIGHT.medium, fontSize: 11, lineHeight: 14 },
  money: { ...WEIGHT.bold, ...TABULAR, fontSize: 32, lineHeight: 40, letterSpacing: -0.8 },
  amount: { ...WEIGHT.semibold, ...TABULAR, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
} satisfies Record<string, TextStyle>;

const TONE_COLOURS = {
  plain: ['text', 'raised'],
  subtle: ['subtleText', 'raised'],
  action: ['action', 'actionTint'],
  gain: ['gain', 'gainTint'],
  loss: ['loss', 'lossTint'],
  caution: ['caution', 'cautionTint'],
  onAction: ['onAction', 'actionFill'],
} as const;

export type Tone = keyof typeof TONE_COLOURS;

/** A tone's text colour, and the fill that goes behind it. */
export function toneColours(colors: Palette, tone: Tone): { ink: string; fill: string } {
  const [ink, fill] = TONE_COLOURS[tone];
  return { ink: colors[ink], fill: colors[fill] };
}
