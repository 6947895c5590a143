import { isCurrency, type Currency } from '../money';
import type { Carry } from './dailyValue';
import {
  convertCents,
  priceGiving,
  SAME_CURRENCY,
  worth,
  type Cents,
  type Level,
  type MicroUnits,
  type Rate,
} from './exact';
import { indexAt, rateAt, type MarketHistory } from './marketHistory';

/** A figure cannot be given, because a price or a rate that it needs has never been known. */
export class Unpriced extends Error {}

export function unlessUnpriced<Result>(work: () => Result): Result | null {
  try {
    return work();
  } catch (error) {
    if (error instanceof Unpriced) return null;
    throw error;
  }
}

/** A balance, or a change to one. `amount` is cents for a currency, and millionths for units. */
export interface AssetAmount {
  asset: string;
  amount: bigint;
  inIncome: boolean;
}

interface Holding {
  quantity: MicroUnits;
  currency: Currency;
  price: Level | undefined;
}

/** What an account holds, valued in one currency at the prices and rates last moved to. */
export class Positions {
  readonly marks: NonNullable<Carry['marks']>;
  private readonly cash = new Map<Currency, Cents>();
  private readonly incomeCash = new Map<Currency, Cents>();
  private readonly holdings = new Map<string, Holding>();
  private readonly rates = new Map<Currency, Rate | null>();
  private at: number;

  constructor(
    private readonly currency: Currency,
    private readonly market: MarketHistory,
    at: number,
    marks: Carry['marks'],
  ) {
    this.at = at;
    this.marks = { ...marks };
  }

  add({ asset, amount, inIncome }: AssetAmount): void {
    if (isCurrency(asset)) {
      const pocket = inIncome ? this.incomeCash : this.cash;
      pocket.set(asset, (pocket.get(asset) ?? 0) + Number(amount));
      return;
    }
    const quantity = (this.holdings.get(asset)?.quantity ?? 0n) + amount;
    const currency = this.market.prices.get(asset)?.currency ?? this.currency;
    if (quantity === 0n) this.holdings.delete(asset);
    else this.holdings.set(asset, { quantity, currency, price: this.priceOf(asset) });
  }

  /** Moves to an instant's exchange rates, and says whether any changed. */
  moveRates(at: number): boolean {
    this.at = at;
    let changed = false;
    for (const [currency, old] of this.rates) {
      const rate = rateAt(this.market, currency, this.currency, at);
      changed ||= rate?.from !== old?.from || rate?.to !== old?.to;
      this.rates.set(currency, rate);
    }
    return changed;
  }

  /** Moves to the prices of the same instant, or to `quoted` ones, and says whether any changed. */
  movePrices(quoted?: ReadonlyMap<string, Level>): boolean {
    let changed = false;
    for (const [symbol, holding] of this.holdings) {
      const price = quoted?.get(symbol) ?? this.priceOf(symbol);
      changed ||= price !== holding.price;
      holding.price = price;
    }
    return changed;
  }

  /** A holding's worth in its own currency. */
  localWorth(symbol: string): Cents {
    const holding = this.holdings.get(symbol);
    return holding?.price ? worth(holding.quantity, holding.price, SAME_CURRENCY) : 0;
  }

  /** Prices a holding so that it is worth this much in its own currency, until its next close. */
  markAt(symbol: string, localWorth: Cents): void {
    const holding = this.holdings.get(symbol);
    if (!holding || localWorth <= 0) return;
    holding.price = priceGiving(localWorth, holding.quantity);
    this.marks[symbol] = { price: holding.price, at: this.at };
  }

  /** The marks that no close has replaced. */
  standingMarks(): Carry['marks'] {
    const standing = Object.entries(this.marks).filter(
      ([symbol, { price }]) => this.holdings.has(symbol) && this.priceOf(symbol) === price,
    );
    return standing.length ? Object.fromEntries(standing) : undefined;
  }

  convert(amount: Cents, currency: Currency): Cents {
    return amount === 0 ? 0 : convertCents(amount, this.rateOf(currency));
  }

  ownCash(): Cents {
    return this.cash.get(this.currency) ?? 0;
  }

  value(): Cents {
    let total = this.sumOf(this.cash);
    for (const { quantity, price, currency } of this.holdings.values()) {
      if (price === undefined) throw new Unpriced();
      total += worth(quantity, price, this.rateOf(currency));
    }
    return total;
  }

  income(): Cents {
    return this.sumOf(this.incomeCash);
  }

  private sumOf(pocket: Map<Currency, Cents>): Cents {
    let total = 0;
    for (const [currency, amount] of pocket) total += this.convert(amount, currency);
    return total;
  }

  private rateOf(currency: Currency): Rate {
    if (currency === this.currency) return SAME_CURRENCY;
    const rate = this.rates.get(currency) ?? rateAt(this.market, currency, this.currency, this.at);
    if (!rate) throw new Unpriced();
    this.rates.set(currency, rate);
    return rate;
  }

  private priceOf(symbol: string): Level | undefined {
    const series = this.market.prices.get(symbol);
    const index = series ? indexAt(series, this.at) : -1;
    const mark = this.marks[symbol];
    const struckAt = series?.times[index] ?? -Infinity;
    return mark && mark.at >= struckAt ? mark.price : series?.levels[index];
  }
}
