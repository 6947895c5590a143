import type { InstrumentKind, Market } from '../market/markets';
import collections from './collections.json';
import { FUNDS } from './funds';
import { REITS } from './reits';
import stocks from './stocks.json';

/** The finer of the two ticks that SGX gives ETFs, so that every real price is on it. */
export const SGX_ETF_TICK = '0.001';

/** For the server, which seeds its tables from here. The app asks the API, and bundles none of it. */
export interface BundledInstrument {
  symbol: string;
  name: string;
  market: Market;
  kind: InstrumentKind;
  sector: string;
  /** Other names that people search by. */
  keywords?: string;
  fixedTick?: string;
}

export const BUNDLED_INSTRUMENTS: readonly BundledInstrument[] = [
  ...(stocks as Omit<BundledInstrument, 'kind'>[]).map((stock) => ({
    ...stock,
    kind: 'stock' as const,
  })),
  ...FUNDS.map(({ symbol, name, market, factSheet }) => ({
    symbol,
    name,
    market,
    kind: 'etf' as const,
    sector: factSheet.holds,
    ...(market === 'SG' && { fixedTick: SGX_ETF_TICK }),
  })),
  ...REITS.map(({ symbol, name, sector }) => ({
    symbol,
    name,
    market: 'SG' as const,
    kind: 'reit' as const,
    sector,
  })),
];

export interface Collection {
  key: string;
  name: string;
  summary: string;
  icon: string;
  symbols: readonly string[];
}

export const COLLECTIONS: readonly Collection[] = collections;
