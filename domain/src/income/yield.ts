import { dec, roundCash, type Decimal, type DecimalLike } from '../money';
import { expenseRatioPct, INCOME_ALLOCATION, weightedAverage } from '../portfolio/targets';
import { withholdingPct } from './dividend';

/** Yearly percentages, at two decimals, where earned − costs − tax = net. */
export interface IncomeYield {
  earnedPct: Decimal;
  costPct: Decimal;
  taxPct: Decimal;
  netPct: Decimal;
}

/** A fund's quoted yield is what it pays out, which is after its own costs and before tax. */
export function incomeYield(usTaxPct: string): IncomeYield {
  const paidPct = weightedAverage(INCOME_ALLOCATION, (fund) => fund.yieldPct).round(2);
  const costPct = expenseRatioPct(INCOME_ALLOCATION).round(2);
  const taxPct = weightedAverage(INCOME_ALLOCATION, ({ market, yieldPct }) =>
    dec(yieldPct).times(withholdingPct(market, usTaxPct)).div(100),
  ).round(2);
  return { earnedPct: paidPct.plus(costPct), costPct, taxPct, netPct: paidPct.minus(taxPct) };
}

export function monthlyIncomeFrom(capital: DecimalLike, netPct: DecimalLike): Decimal {
  return roundCash(dec(capital).times(netPct).div(1200));
}

export function capitalFor(monthlyIncome: DecimalLike, netPct: DecimalLike): Decimal {
  return roundCash(dec(monthlyIncome).times(1200).div(netPct));
}
