import { randomUUID } from 'node:crypto';
import type { Rebalance } from '@wealth/domain/api/portfolios';
import { formatPrice } from '@wealth/domain/format';
import { max, min, sum, ZERO, type Decimal } from '@wealth/domain/money';
import {
  afterTrades,
  netCost,
  planPurchase,
  planRebalance,
  planSale,
  planSaleOfAll,
  type Stake,
  type Trade,
} from '@wealth/domain/portfolio/dealing';
import { describeRebalance } from '@wealth/domain/portfolio/drift';
import { amountIn, type Balance } from '../ledger/balances';
import type { Entry } from '../ledger/entry';
import type { Instruction } from './instructions';
import type { DealingPrices } from './prices';
import type { PortfolioRow } from './records';
import { isHeld, positionsOf, priced, type Position } from './stakes';
import { TradeBook } from './tradeBook';

/** An instruction that has been dealt, and all that is to be recorded for it. */
export interface Deal {
  portfolio: PortfolioRow;
  instruction: Instruction;
  entries: Entry[];
  /** What a withdrawal can now be paid. */
  raised: Decimal;
  rebalance?: Omit<Rebalance, 'createdAt'>;
  /** The exchange rates used, for the investor to read. */
  conversion: string;
}

function plan({ kind, amount }: Instruction, stakes: Stake[], spareCash: Decimal): Trade[] {
  if (kind === 'invest') return planPurchase(stakes, spareCash);
  if (kind === 'rebalance') return planRebalance(stakes, spareCash);
  return amount ? planSale(stakes, spareCash.neg().plus(amount)) : planSaleOfAll(stakes);
}

/**
 * Cash that arrived after an instruction waits for its own close. Withdrawing everything
 * also takes later dividends, so that nothing is left, but never a later deposit.
 */
function cashOfLaterInstructions(instruction: Instruction, later: Instruction[]): Decimal {
  const takesAll = instruction.kind === 'withdraw' && !instruction.amount;
  return sum(
    later
      .filter(({ kind, transactionId }) => kind === 'invest' && (transactionId || !takesAll))
      .map(({ amount }) => amount ?? 0),
  );
}

/** Deals a portfolio's instructions in order, up to the first that still lacks a close or a rate. */
export function dealPortfolio(
  portfolio: PortfolioRow,
  balances: readonly Balance[],
  queue: readonly Instruction[],
  prices: DealingPrices,
): Deal[] {
  const { currency } = portfolio;
  const book = new TradeBook(portfolio, balances);
  let positions: Position[] = positionsOf(portfolio, balances);
  let cash = amountIn(balances, currency, 'available');
  const deals: Deal[] = [];

  for (const [index, instruction] of queue.entries()) {
    const { kind, givenAt, amount, reason } = instruction;
    const termsOf = prices.after(givenAt);
    const needed = positions.filter(
      (position) => isHeld(position) || (kind !== 'withdraw' && position.targetPct.gt(0)),
    );
    const stakes = priced(needed, currency, (symbol) => termsOf(symbol, currency)?.price ?? null);
    if (!stakes) break;

    const spareCash = max(
      cash.minus(cashOfLaterInstructions(instruction, queue.slice(index + 1))),
      0,
    );
    const trades = plan(instruction, stakes, spareCash);
    const left = spareCash.minus(netCost(trades));
    const raised = kind === 'withdraw' ? min(amount ?? left, left) : ZERO;
    const rebalance =
      reason && trades.length > 0
        ? {
            id: randomUUID(),
            portfolioId: portfolio.id,
            reason,
            ...describeRebalance(stakes, trades),
          }
        : undefined;
    const { entries, rates } = book.record(stakes, trades, termsOf, {
      key: `deal:${instruction.id}`,
      relatedId: rebalance?.id ?? instruction.transactionId ?? undefined,
    });
    const conversion = [...rates]
      .map(([foreign, rate]) => `1 ${foreign} = ${formatPrice(rate, currency)}`)
      .join(' and ');
    deals.push({ portfolio, instruction, entries, raised, rebalance, conversion });
    positions = afterTrades(positions, trades);
    cash = cash.minus(netCost(trades)).minus(raised);
  }
  return deals;
}
