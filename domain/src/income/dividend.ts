import { dec, roundCash, type Decimal, type DecimalLike } from '../money';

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
