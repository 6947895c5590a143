import { roundCash, type Currency, type Decimal } from '@wealth/domain/money';
import { netCost, type Stake, type Trade } from '@wealth/domain/portfolio/dealing';
import { fundFacts } from '@wealth/domain/portfolio/targets';
import { costOf, type Balance } from '../ledger/balances';
import { move, pocketOf, type Entry, type Line, type Place } from '../ledger/entry';
import type { TermsOf } from './prices';
import type { PortfolioRow } from './records';

/** The trades that book at one close, in one currency. */
interface Leg {
  effectiveAt: string;
  currency: Currency;
  rate: Decimal;
  trades: Trade[];
}

function legsOf(trades: readonly Trade[], termsOf: TermsOf, paidIn: Currency): Leg[] {
  const legs = new Map<string, Leg>();
  for (const trade of trades) {
    const { currency } = fundFacts(trade.symbol);
    const terms = termsOf(trade.symbol, paidIn);
    if (!terms) throw new Error(`${trade.symbol} was traded without a price`);
    const { effectiveAt, rate } = terms;
    const leg = legs.get(currency + effectiveAt) ?? { effectiveAt, currency, rate, trades: [] };
    legs.set(currency + effectiveAt, leg);
    leg.trades.push(trade);
  }
  return [...legs.values()];
}

/** Turns one portfolio's trades into journal entries against the inventory, keeping its cost basis. */
export class TradeBook {
  private readonly costs = new Map<string, Decimal>();
  private readonly pocket: Place;

  constructor(
    private readonly portfolio: PortfolioRow,
    private readonly balances: readonly Balance[],
  ) {
    this.pocket = pocketOf(portfolio.id);
  }

  /** `stakes` are as they were before the trades. */
  record(
    stakes: readonly Stake[],
    trades: readonly Trade[],
    termsOf: TermsOf,
    { key, relatedId }: Pick<Entry, 'key' | 'relatedId'>,
  ): { entries: Entry[]; rates: Map<Currency, Decimal> } {
    const legs = legsOf(trades, termsOf, this.portfolio.currency);
    const entries = legs.map((leg, index) => ({
      key: `${key}:${index}`,
      relatedId,
      effectiveAt: leg.effectiveAt,
      lines: [
        ...this.cashLines(leg),
        ...leg.trades.flatMap((each) => this.unitLines(stakes, each)),
      ],
    }));
    const foreign = legs.filter(({ currency }) => currency !== this.portfolio.currency);
    return { entries, rates: new Map(foreign.map(({ currency, rate }) => [currency, rate])) };
  }

  private cashLines({ currency, rate, trades }: Leg): Line[] {
    const paid = {
      kind: 'trade',
      asset: this.portfolio.currency,
      amount: netCost(trades),
    } as const;
    if (currency === paid.asset) return move({ ...paid, from: this.pocket, to: 'inventory' });
    const amount = roundCash(paid.amount.div(rate));
    return [
      ...move({ ...paid, from: this.pocket, to: 'fx' }),
      ...move({ kind: 'conversion', from: 'fx', to: 'inventory', asset: currency, amount }),
    ];
  }

  /** A purchase adds what it cost, and a sale takes its share of the average. */
  private unitLines(stakes: readonly Stake[], { symbol, units, amount }: Trade): Line[] {
    const basis = this.costs.get(symbol) ?? costOf(this.balances, symbol);
    const held = stakes.find((stake) => stake.symbol === symbol)?.units ?? units.abs();
    const cost = units.gt(0) ? amount : roundCash(basis.times(units).div(held));
    this.costs.set(symbol, basis.plus(cost));
    return move({
      kind: 'trade',
      from: 'inventory',
      to: this.pocket,
      asset: symbol,
      amount: units,
      cost,
    });
  }
}
