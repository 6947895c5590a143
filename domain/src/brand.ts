export const BRAND = { name: 'Investment Wealth Platform', shortName: 'Wealth' } as const;

/** The colours of the app and the console. Every text colour reaches 4.5:1 on every surface. */
const dark = {
  canvas: '#090B12',
  card: '#121826',
  raised: '#171E2D',
  field: '#0F1420',
  hairline: '#263041',
  text: '#F8FAFC',
  subtleText: '#94A3B8',
  action: '#60A5FA',
  actionFill: '#2563EB',
  actionFillEnd: '#1D4ED8',
  onAction: '#FFFFFF',
  gain: '#22C55E',
  loss: '#F87171',
  caution: '#F59E0B',
  actionTint: 'rgba(59, 130, 246, 0.14)',
  gainTint: 'rgba(34, 197, 94, 0.14)',
  lossTint: 'rgba(239, 68, 68, 0.14)',
  cautionTint: 'rgba(245, 158, 11, 0.14)',
  veil: 'rgba(3, 6, 12, 0.72)',
};
export type Palette = typeof dark;

const light: Palette = {
  ...dark,
  canvas: '#F8FAFC',
  card: '#FFFFFF',
  raised: '#F1F5F9',
  field: '#F1F5F9',
  hairline: '#E2E8F0',
  text: '#0F172A',
  subtleText: '#475569',
  action: '#1D4ED8',
  gain: '#166534',
  loss: '#B91C1C',
  caution: '#92400E',
  veil: 'rgba(15, 23, 42, 0.4)',
};

export const PALETTES = { dark, light } as const;

/** For slices and series, in order. Not for text. */
export const SERIES_COLOURS = [
  '#3B82F6',
  '#14B8A6',
  '#F59E0B',
  '#8B5CF6',
  '#EC4899',
  '#06B6D4',
  '#84CC16',
  '#F97316',
] as const;
