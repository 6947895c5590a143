import {
  convertIncome,
  dividendOn,
  withholdingPct,
  type Income,
} from '@wealth/domain/income/dividend';
import type { AccountType } from '@wealth/domain/ledger';
import { MARKETS, type Market } from '@wealth/domain/market/markets';
import type { Currency, Decimal } from '@wealth/domain/money';
import { Refusal } from '@wealth/domain/refusal';
import type { Region } from '@wealth/domain/regions';
import type { Ctx } from '../../runtime/context';
import { readRates } from '../market/rates';
import { readSettings } from '../settings/settings';

export interface Entitlement {
  units: string;
  perUnit: string;
  market: Market;
  region: Region;
  accountType: AccountType;
  accountCurrency: Currency;
}

export interface DividendAmounts {
  taxPct: string;
  /** As the payer pays it. */
  paid: Income & { currency: Currency };
  /** As the account is credited: a portfolio in its own currency, and brokerage in the payer's. */
  credited: Income & { currency: Currency };
  rate: Decimal;
}

/** Works out entitlements at today's tax and exchange rates. */
export async function dividendCalculator(
  ctx: Ctx,
): Promise<(entitlement: Entitlement) => DividendAmounts> {
  const { usDividendTaxPct } = await readSettings(ctx);
  const rates = await readRates(ctx);
  const known = new Map<string, Decimal>();

  return ({ units, perUnit, market, region, accountType, accountCurrency }) => {
    const from = MARKETS[market].currency;
    const to = accountType === 'portfolio' ? accountCurrency : from;
    const rate = known.get(from + to) ?? rates.convert(1, from, to)?.amount;
    if (!rate) throw new Refusal('no_rate', `There is no rate from ${from} to ${to} yet.`);
    known.set(from + to, rate);
    const taxPct = withholdingPct(market, usDividendTaxPct[region]);
    const paid = dividendOn(units, perUnit, taxPct);
    return {
      taxPct,
      rate,
      paid: { ...paid, currency: from },
      credited: { ...convertIncome(paid, rate), currency: to },
    };
  };
}
