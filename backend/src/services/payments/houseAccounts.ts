import type { HouseAccount } from '@wealth/domain/api/funding';
import { BANK_FORMATS, readBankDetails } from '@wealth/domain/funding/bankAccount';
import type { Currency } from '@wealth/domain/money';
import { Refusal } from '@wealth/domain/refusal';
import { REGION_CODES, REGIONS, type Region } from '@wealth/domain/regions';
import type { Ctx } from '../../runtime/context';

/** No bank has a code of zeros and no UEN is a word, so nobody can pay these. */
function unpayableAccount(region: Region, currency: Currency): HouseAccount {
  return {
    region,
    currency,
    payee: 'Wealth Sandbox',
    bankName: 'Sandbox Bank (not real)',
    bankCode: '0'.repeat(BANK_FORMATS[region].codeDigits),
    accountNumber: '000000000',
    swift: null,
    uen: region === 'SG' && currency === 'SGD' ? 'SANDBOX' : null,
    abaBank: region === 'AU' ? 'XXX' : null,
    abaUserId: region === 'AU' ? '000000' : null,
  };
}

export function canEditHouseAccounts(ctx: Ctx): boolean {
  return ctx.config.MODE === 'live';
}

export async function listHouseAccounts(ctx: Ctx): Promise<HouseAccount[]> {
  if (!canEditHouseAccounts(ctx)) {
    return REGION_CODES.flatMap((region) => {
      const { currency, hasBrokerage } = REGIONS[region];
      const currencies = new Set<Currency>([currency, 'USD']);
      if (hasBrokerage) currencies.add('SGD');
      return [...currencies].map((each) => unpayableAccount(region, each));
    });
  }
  const rows = await ctx.db
    .selectFrom('houseAccounts')
    .select('details')
    .orderBy('region')
    .orderBy('currency')
    .execute();
  return rows.map((row) => row.details);
}

/** The operator's own bank account, which deposits go to and payments come from. */
export async function houseAccount(
  ctx: Ctx,
  region: Region,
  currency: Currency,
): Promise<HouseAccount> {
  const accounts = await listHouseAccounts(ctx);
  const account = accounts.find((each) => each.region === region && each.currency === currency);
  if (account) return account;
  throw new Refusal(
    'no_house_account',
    `Bank transfers in ${currency} are not set up in ${REGIONS[region].name} yet.`,
    { field: 'currency' },
  );
}

export async function setHouseAccount(ctx: Ctx, typed: HouseAccount): Promise<HouseAccount> {
  if (!canEditHouseAccounts(ctx)) {
    throw new Refusal('sandbox', 'A sandbox never shows a real bank account.');
  }
  const account = { ...typed, ...readBankDetails(typed.region, typed) };
  const details = JSON.stringify(account);
  await ctx.db
    .insertInto('houseAccounts')
    .values({ region: account.region, currency: account.currency, details })
    .onConflict((conflict) => conflict.columns(['region', 'currency']).doUpdateSet({ details }))
    .execute();
  return account;
}
