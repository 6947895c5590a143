import type { CashAccount, NewCashAccount } from '@wealth/domain/api/cash';
import { FUNDING_BUSINESS_DAYS, rateOn } from '@wealth/domain/cash/interest';
import { addDays, type Day } from '@wealth/domain/days';
import { addBusinessDays } from '@wealth/domain/market/calendar';
import { cash } from '@wealth/domain/money';
import { notFound, Refusal } from '@wealth/domain/refusal';
import { regionDay, type Region } from '@wealth/domain/regions';
import { inTransaction, type Ctx } from '../../runtime/context';
import { wake } from '../../runtime/jobs';
import { openAccount } from '../accounts/accounts';
import type { Owner } from '../funding/accountRules';
import { amountIn, readBalances } from '../ledger/balances';
import { projectedValue, readAccruals } from './interest';
import { ratesFor, readCashRates } from './rates';
import { CASH_SIGNAL, midnight, nextCreditAt, selectCash, type CashRecord } from './records';

async function describe(ctx: Ctx, records: readonly CashRecord[]): Promise<CashAccount[]> {
  const now = ctx.clock.now();
  const balances = await readBalances(
    ctx,
    records.map(({ id }) => id),
  );
  const accrued = await readAccruals(ctx, records, now);
  const rates = await readCashRates(ctx);
  return records.map((record) => {
    const { currency, kind, status, region } = record;
    const own = balances.get(record.id) ?? [];
    const balance = cash(amountIn(own, currency, 'available', 'held'));
    const [interest, projected] = [accrued(record), projectedValue(record)];
    const isLocked = kind === 'guaranteed' && status !== 'matured';
    return {
      ...record,
      status: record.closedAt ? 'closed' : status,
      principal: cash(record.principal ?? balance),
      rateBps: record.rateBps ?? rateOn(ratesFor(rates, currency, null), regionDay(now, region)),
      projectedValue: projected && cash(projected),
      balance,
      accruedInterest: cash(interest),
      withdrawable: cash(isLocked ? 0 : amountIn(own, currency, 'available').plus(interest)),
    };
  });
}

export async function listCashAccounts(ctx: Ctx, userId: string): Promise<CashAccount[]> {
  return describe(
    ctx,
    await selectCash(ctx).where('a.userId', '=', userId).orderBy('a.createdAt', 'desc').execute(),
  );
}

export async function getCashAccount(ctx: Ctx, userId: string, id: string): Promise<CashAccount> {
  const records = await selectCash(ctx)
    .where('a.userId', '=', userId)
    .where('c.id', '=', id)
    .execute();
  const [account] = await describe(ctx, records);
  if (!account) throw notFound('This account');
  return account;
}

async function openingTerms(
  ctx: Ctx,
  { kind, currency, termMonths, amount }: NewCashAccount,
  region: Region,
  today: Day,
) {
  const rates = await readCashRates(ctx);
  const offered = (term: number | null, field: string): number => {
    const rateBps = rateOn(ratesFor(rates, currency, term), today);
    if (rateBps !== null) return rateBps;
    throw new Refusal('not_offered', `No rate is on offer for this in ${currency}.`, { field });
  };
  if (kind === 'flexi') {
    offered(null, 'currency');
    return {
      name: `Flexi ${currency}`,
      status: 'active' as const,
      startDate: today,
      dueAt: nextCreditAt(today, region),
    };
  }
  if (!termMonths) throw new Refusal('no_term', 'Choose a term.', { field: 'termMonths' });
  if (!amount) throw new Refusal('no_amount', 'Enter an amount.', { field: 'amount' });
  const fundBy = addBusinessDays(region, today, FUNDING_BUSINESS_DAYS);
  return {
    name: `${termMonths}-month Guaranteed`,
    status: 'pending' as const,
    principal: amount,
    rateBps: offered(termMonths, 'termMonths'),
    termMonths,
    fundBy,
    dueAt: midnight(addDays(fundBy, 1), region),
  };
}

export function createCashAccount(
  ctx: Ctx,
  { id: userId, region }: Owner,
  request: NewCashAccount,
): Promise<CashAccount> {
  return inTransaction(ctx, async (ctx) => {
    const { kind, currency } = request;
    const today = regionDay(ctx.clock.now(), region);
    const { name, ...terms } = await openingTerms(ctx, request, region, today);
    const { id } = await openAccount(ctx, { userId, type: 'cash', name, currency });
    await ctx.db
      .insertInto('cashAccounts')
      .values({ ...terms, id, kind, region, accruesFrom: today })
      .execute();
    await wake(ctx, CASH_SIGNAL, new Date(terms.dueAt));
    return getCashAccount(ctx, userId, id);
  });
}
