import Big from 'big.js';
import {
  apportion,
  max,
  min,
  roundCash,
  roundUnits,
  sum,
  UNIT_PLACES,
  ZERO,
  type Decimal,
} from '../money';

/** One fund of a portfolio: held, targeted, or both. Money is in the portfolio's currency. */
export interface Stake {
  symbol: string;
  assetKey: string;
  targetPct: Decimal;
  units: Decimal;
  price: Decimal;
}

/** Both figures are positive for a purchase and negative for a sale. */
export interface Trade {
  symbol: string;
  units: Decimal;
  amount: Decimal;
}

export function stakeValue({ units, price }: Pick<Stake, 'units' | 'price'>): Decimal {
  return roundCash(units.times(price));
}

/**
 * A trade costs exactly what it adds to the holding's value, so trading never moves the
 * portfolio's value, not even by a rounded cent.
 */
function trade(stake: Stake, units: Decimal): Trade {
  const after = stakeValue({ units: stake.units.plus(units), price: stake.price });
  return { symbol: stake.symbol, units, amount: after.minus(stakeValue(stake)) };
}

/** Costs at most `amount`. */
function buy(stake: Stake, amount: Decimal): Trade {
  return trade(stake, roundUnits(amount.div(stake.price)));
}

/** Raises at least `amount`, and leaves no units behind that are worth less than a cent. */
function sell(stake: Stake, amount: Decimal): Trade {
  if (amount.gte(stakeValue(stake))) return trade(stake, stake.units.neg());
  const needed = amount.div(stake.price).round(UNIT_PLACES, Big.roundUp);
  return trade(stake, min(needed, stake.units).neg());
}

function real(trades: Trade[]): Trade[] {
  return trades.filter(({ units }) => !units.eq(0));
}

/** How far each fund would be above its target, times 100, once `flow` has come in or gone out. */
function excesses(stakes: readonly Stake[], flow: Decimal): Decimal[] {
  const valued = stakes.map((stake) => ({ stake, value: stakeValue(stake) }));
  const total = sum(valued.map(({ value }) => value)).plus(flow);
  return valued.map(({ stake, value }) => value.times(100).minus(total.times(stake.targetPct)));
}

function spread(
  stakes: readonly Stake[],
  amount: Decimal,
  gaps: Decimal[],
  deal: (stake: Stake, share: Decimal) => Trade,
): Trade[] {
  const shares = apportion(
    amount,
    gaps.map((gap) => max(gap, 0)),
  );
  return real(
    stakes.flatMap((stake, index) => {
      const share = shares[index];
      return share?.gt(0) ? deal(stake, share) : [];
    }),
  );
}

/** Spends cash on what is underweight, in proportion to each shortfall. */
export function planPurchase(stakes: readonly Stake[], amount: Decimal): Trade[] {
  if (amount.lte(0)) return [];
  const shortfalls = excesses(stakes, amount).map((excess) => excess.neg());
  return spread(stakes, amount, shortfalls, buy);
}

export function planSaleOfAll(stakes: readonly Stake[]): Trade[] {
  return real(stakes.map((stake) => trade(stake, stake.units.neg())));
}

/** Raises cash from what is overweight, or sells everything where that is not enough. */
export function planSale(stakes: readonly Stake[], amount: Decimal): Trade[] {
  if (amount.lte(0)) return [];
  if (amount.gte(sum(stakes.map(stakeValue)))) return planSaleOfAll(stakes);
  return spread(stakes, amount, excesses(stakes, amount.neg()), sell);
}

/** Brings every fund to its target, investing `spareCash` on the way. */
export function planRebalance(stakes: readonly Stake[], spareCash: Decimal): Trade[] {
  const wanted = apportion(
    sum(stakes.map(stakeValue)).plus(spareCash),
    stakes.map(({ targetPct }) => targetPct),
  );
  return real(
    stakes.flatMap((stake, index) => {
      const gap = (wanted[index] ?? ZERO).minus(stakeValue(stake));
      if (gap.gt(0)) return buy(stake, gap);
      return gap.lt(0) || stake.targetPct.eq(0) ? sell(stake, gap.neg()) : [];
    }),
  );
}

export function afterTrades<Held extends Pick<Stake, 'symbol' | 'units'>>(
  stakes: readonly Held[],
  trades: readonly Trade[],
): Held[] {
  return stakes.map((stake) => {
    const made = trades.find(({ symbol }) => symbol === stake.symbol);
    return made ? { ...stake, units: stake.units.plus(made.units) } : stake;
  });
}

/** The cash that the trades use up; negative where they raise cash. */
export function netCost(trades: readonly Trade[]): Decimal {
  return sum(trades.map(({ amount }) => amount));
}
