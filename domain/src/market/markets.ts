export const MARKET_CODES = ['SG', 'US'] as const;
export type Market = (typeof MARKET_CODES)[number];

export const MARKETS = {
  SG: { name: 'Singapore Exchange', currency: 'SGD', timeZone: 'Asia/Singapore', lotSize: 100 },
  US: { name: 'US markets', currency: 'USD', timeZone: 'America/New_York', lotSize: 1 },
} as const;

export const INSTRUMENT_KINDS = ['stock', 'etf', 'reit'] as const;
export type InstrumentKind = (typeof INSTRUMENT_KINDS)[number];

const SUFFIXES: Record<Market, string> = { SG: 'SI', US: 'US' };

/** Our symbol for an exchange's code that is taken by a currency or by the other market. */
export function qualifiedSymbol(code: string, market: Market): string {
  return `${code}.${SUFFIXES[market]}`;
}
