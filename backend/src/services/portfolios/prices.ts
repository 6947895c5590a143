import { FUNDS } from '@wealth/domain/catalog/funds';
import { REITS } from '@wealth/domain/catalog/reits';
import { addDays } from '@wealth/domain/days';
import { dec, type Currency, type Decimal } from '@wealth/domain/money';
import { fundFacts } from '@wealth/domain/portfolio/targets';
import { isAnyOf } from '../../db/queries';
import type { Ctx } from '../../runtime/context';
import { closesSince, latestCloses } from '../market/closes';
import { readRates, type Rates } from '../market/rates';
import type { PriceOf } from './stakes';

const EVERY_FUND = [...FUNDS, ...REITS].map(({ symbol }) => symbol);

/** A fund's close in a portfolio's currency. */
export interface Terms {
  price: Decimal;
  rate: Decimal;
  /** When a trade at this price takes effect. */
  effectiveAt: string;
}

export type TermsOf = (symbol: string, currency: Currency) => Terms | null;

interface Struck {
  close: Decimal;
  effectiveAt: string;
}

/** Converts each close once, however many portfolios ask for it. */
function converter(rates: Rates) {
  const known = new Map<Struck, Partial<Record<Currency, Terms | null>>>();
  return (symbol: string, struck: Struck | undefined, currency: Currency): Terms | null => {
    if (!struck) return null;
    const terms = known.get(struck) ?? {};
    known.set(struck, terms);
    if (terms[currency] === undefined) {
      const rate = rates.convert(1, fundFacts(symbol).currency, currency)?.amount;
      terms[currency] = rate
        ? { price: struck.close.times(rate), rate, effectiveAt: struck.effectiveAt }
        : null;
    }
    return terms[currency];
  };
}

export async function readLatestPrices(ctx: Ctx, symbols = EVERY_FUND): Promise<PriceOf> {
  const closes = new Map<string, Struck>();
  for (const [symbol, { close, struckAt }] of await latestCloses(ctx, symbols)) {
    closes.set(symbol, { close: dec(close), effectiveAt: struckAt });
  }
  const convert = converter(await readRates(ctx));
  return (symbol, currency) => convert(symbol, closes.get(symbol), currency)?.price ?? null;
}

export interface DealingPrices {
  /** Each fund's first close struck after an instant. */
  after(instant: string): TermsOf;
  /** Dividends whose holders were fixed after one of these closes, which a late deal may change. */
  exDatesPassed: string[];
}

export async function readDealingPrices(
  ctx: Ctx,
  symbols: readonly string[],
  earliest: string,
): Promise<DealingPrices> {
  const closes = await closesSince(ctx, symbols, addDays(earliest.slice(0, 10), -1));
  const actions = await ctx.db
    .selectFrom('corporateActions as a')
    .leftJoin('handledActions as h', 'h.id', 'a.id')
    .select(['a.id', 'symbol', 'kind', 'value', 'exAt', 'handledAt'])
    .where(isAnyOf('symbol', symbols))
    .where('exAt', '<=', ctx.clock.now().toISOString())
    .where((is) => is('exAt', '>', earliest).or('handledAt', 'is', null))
    .orderBy('exAt')
    .execute();

  const series = new Map<string, (Struck & { struckAt: string })[]>();
  for (const { symbol, close, struckAt } of closes) {
    const splits = actions.filter((action) => action.symbol === symbol && action.kind === 'split');
    // Until its holders have had a split, their units and its price do not agree.
    if (splits.some(({ handledAt }) => !handledAt)) continue;
    const since = splits.filter(({ exAt }) => exAt > struckAt);
    const list = series.get(symbol) ?? [];
    series.set(symbol, list);
    list.push({
      struckAt,
      close: since.reduce((price, split) => price.div(split.value), dec(close)),
      effectiveAt: since.at(-1)?.exAt ?? struckAt,
    });
  }

  const convert = converter(await readRates(ctx));
  return {
    after: (instant) => (symbol, currency) =>
      convert(
        symbol,
        series.get(symbol)?.find(({ struckAt }) => struckAt > instant),
        currency,
      ),
    exDatesPassed: actions
      .filter(({ kind, handledAt }) => kind === 'dividend' && handledAt)
      .map(({ id }) => id),
  };
}
