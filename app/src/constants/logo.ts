/** A "W" whose last stroke rises, on a 100 by 100 tile. */
export const LOGO = {
  path: 'M22 42 L35 70 L48 47 L60 70 L78 29',
  strokeWidth: 9,
  gradient: ['#3B82F6', '#1D4ED8'],
} as const;
