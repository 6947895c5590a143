import type { Conversion } from '../api/funding';
import type { AccountType } from '../ledger';
import { cash, dec, type Currency, type DecimalLike } from '../money';
import { REGIONS, type Region } from '../regions';

interface AccountKind {
  type: AccountType;
  currency: Currency;
}

export function heldCurrencies({ type, currency }: AccountKind): Currency[] {
  return type === 'brokerage' ? ['USD', 'SGD'] : [currency];
}

/** Those that the account holds, and for brokerage also the region's own, converted on the way. */
export function transferCurrencies(account: AccountKind, region: Region): Currency[] {
  const home = account.type === 'brokerage' ? [REGIONS[region].currency] : [];
  return [...new Set([...home, ...heldCurrencies(account)])];
}

/** The balance that a transfer goes into or comes out of: AUD is kept as USD. */
export function balanceCurrency(account: AccountKind, transferred: Currency): Currency {
  const held = heldCurrencies(account);
  return held.includes(transferred) ? transferred : (held[0] ?? account.currency);
}

export type TransferRate = Omit<Conversion, 'fromAmount' | 'toAmount'>;

export function convertFrom(fromAmount: DecimalLike, rate: TransferRate): Conversion {
  return {
    ...rate,
    fromAmount: cash(fromAmount),
    toAmount: cash(dec(fromAmount).times(rate.rate)),
  };
}

/** The conversion that yields exactly `toAmount`. It never costs less than a cent. */
export function convertInto(toAmount: DecimalLike, rate: TransferRate): Conversion {
  const cost = dec(toAmount).div(rate.rate);
  return { ...rate, fromAmount: cash(cost.lt('0.01') ? '0.01' : cost), toAmount: cash(toAmount) };
}
