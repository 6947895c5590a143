import type { Generated, GeneratedAlways } from 'kysely';
import type { Day } from '@wealth/domain/days';
import type { CloseStatus } from '@wealth/domain/market/jumps';
import type { InstrumentKind, Market } from '@wealth/domain/market/markets';
import type { Currency } from '@wealth/domain/money';
import type { Instant } from '../columns';

export interface MarketTables {
  instruments: {
    symbol: string;
    /** The exchange's own code. The symbol differs only where that was taken. */
    code: string;
    market: Market;
    name: string;
    kind: InstrumentKind;
    sector: string | null;
    lotSize: number;
    fixedTick: string | null;
    haltReason: string | null;
  };
  marketClosures: { market: Market; date: Day; reason: string };
  /** Unadjusted. A close counts only once it is `usable` and `struckAt` has passed. */
  closes: {
    symbol: string;
    date: Day;
    close: string;
    struckAt: Instant;
    status: CloseStatus;
    usable: GeneratedAlways<boolean>;
  };
  rates: { currency: Currency; date: Day; perUsd: string };
  corporateActions: {
    id: Generated<string>;
    symbol: string;
    kind: 'dividend' | 'split';
    exDate: Day;
    payDate: Day;
    /** Cash per unit, or new units per old. */
    value: string;
    /** The start of each day at the exchange. */
    exAt: Instant;
    payAt: Instant;
  };
  quotes: {
    symbol: string;
    price: string;
    size: string | null;
    asOf: Instant;
    inSession: boolean;
    /** Rises with each quote that is not an exact repeat. */
    revision: Generated<number>;
  };
  /** The last quote of each five minutes, for day charts. */
  dayPrices: { symbol: string; slot: Instant; asOf: Instant; price: string };
  watchlist: { userId: string; symbol: string; seq: GeneratedAlways<number> };
}
