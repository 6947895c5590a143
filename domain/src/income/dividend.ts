import {
  cash,
  CURRENCIES,
  dec,
  roundCash,
  sum,
  type Currency,
  type Decimal,
  type DecimalLike,
} from '../money';

export interface Income {
  gross: Decimal;
  tax: Decimal;
  net: Decimal;
}

/** A holder's dividend in the payer's currency. */
export function dividendOn(units: DecimalLike, perUnit: DecimalLike, taxPct: DecimalLike): Income {
  const gross = roundCash(dec(units).times(perUnit));
  const tax = roundCash(gross.times(taxPct).times('0.01'));
  return { gross, tax, net: gross.minus(tax) };
}

/** The same dividend in another currency, where gross still equals tax plus net. */
export function convertIncome(income: Income, rate: DecimalLike): Income {
  const gross = roundCash(income.gross.times(rate));
  const net = roundCash(income.net.times(rate));
  return { gross, tax: gross.minus(net), net };
}

/** US-listed payers are taxed at source, and SGX-listed ones are not. */
export function withholdingPct(market: 'SG' | 'US', usTaxPct: string): string {
  return market === 'US' ? usTaxPct : '0.00';
}

type IncomeLike = Record<keyof Income, DecimalLike>;

export function totalIncome(incomes: readonly IncomeLike[]): Record<keyof Income, string> {
  const total = (part: keyof Income): string => cash(sum(incomes.map((income) => income[part])));
  return { gross: total('gross'), tax: total('tax'), net: total('net') };
}

export function totalsByCurrency(incomes: readonly (IncomeLike & { currency: Currency })[]) {
  return CURRENCIES.flatMap((currency) => {
    const some = incomes.filter((income) => income.currency === currency);
    return some.length > 0 ? { currency, count: some.length, ...totalIncome(some) } : [];
  });
}
