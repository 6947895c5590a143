import type { TradingCurrency } from '../api/brokerage';
import { formatMoney } from '../format';
import { dec, type DecimalLike } from '../money';
import { Refusal } from '../refusal';

/** Below this, rounding to cents would matter more than the rate. */
const MIN_CONVERSION = '1.00';

export function otherCurrency(currency: TradingCurrency): TradingCurrency {
  return currency === 'USD' ? 'SGD' : 'USD';
}

export function checkConversion(
  from: TradingCurrency,
  amount: DecimalLike,
  available: DecimalLike,
): void {
  const field = 'amount';
  if (dec(amount).gt(available)) {
    throw new Refusal('insufficient_funds', `Only ${formatMoney(available, from)} is available.`, {
      field,
    });
  }
  if (dec(amount).lt(MIN_CONVERSION) && !dec(amount).eq(available)) {
    throw new Refusal(
      'too_small',
      `Convert at least ${formatMoney(MIN_CONVERSION, from)}, or all.`,
      { field },
    );
  }
}
