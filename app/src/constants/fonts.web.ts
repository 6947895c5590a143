/** index.html loads one variable font, a tenth the size of the phones' four files. */
export const FONT_FILES = {};

const fontFamily = 'Inter, system-ui, sans-serif';

export const WEIGHT = {
  regular: { fontFamily, fontWeight: '400' },
  medium: { fontFamily, fontWeight: '500' },
  semibold: { fontFamily, fontWeight: '600' },
  bold: { fontFamily, fontWeight: '700' },
} as const;
