import { dec, isCurrency, ZERO, type Currency, type Decimal } from '@wealth/domain/money';
import type { Stake } from '@wealth/domain/portfolio/dealing';
import { assetKeyOf, fundTargets } from '@wealth/domain/portfolio/targets';
import type { Balance } from '../ledger/balances';
import type { PortfolioRow } from './records';

/** A fund's price in a currency, or null if the close or the exchange rate is not known. */
export type PriceOf = (symbol: string, currency: Currency) => Decimal | null;

export type Position = Omit<Stake, 'price'>;

type Targeted = Pick<PortfolioRow, 'type' | 'allocation'>;

/** Every fund that the portfolio targets, then any that it still holds without a target. */
export function positionsOf(
  { type, allocation }: Targeted,
  balances: readonly Pick<Balance, 'asset' | 'amount'>[],
): Position[] {
  const held = new Map(
    balances.filter(({ asset }) => !isCurrency(asset)).map((row) => [row.asset, dec(row.amount)]),
  );
  const positions = fundTargets(allocation).map(({ symbol, assetKey, weightPct }) => {
    const units = held.get(symbol) ?? ZERO;
    held.delete(symbol);
    return { symbol, assetKey, targetPct: weightPct, units };
  });
  for (const [symbol, units] of held) {
    positions.push({ symbol, assetKey: assetKeyOf(type, symbol), targetPct: ZERO, units });
  }
  return positions;
}

export function isHeld({ units }: Position): boolean {
  return units.gt(0);
}

/** Null unless every one of them has a price. */
export function priced(
  positions: readonly Position[],
  currency: Currency,
  priceOf: PriceOf,
): Stake[] | null {
  const stakes: Stake[] = [];
  for (const position of positions) {
    const price = priceOf(position.symbol, currency);
    if (!price) return null;
    stakes.push({ ...position, price });
  }
  return stakes;
}
