import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { formatMoney } from '@wealth/domain/format';
import { balanceCurrency, convertFrom } from '@wealth/domain/funding/currencies';
import { rowsAs } from '../../db/queries';
import { inTransaction, type Ctx } from '../../runtime/context';
import { wake, type Job } from '../../runtime/jobs';
import { lockAccounts } from '../accounts/accounts';
import { amountIn, readBalances } from '../ledger/balances';
import { recordTransactions } from '../transactions/transactions';
import { byId, known, readDepositTerms, targetOf } from './accountRules';
import { noRateRefusal, readRateBook, unconverted } from './conversions';
import { completeOwnTransfers, type OwnTransfer } from './ownTransfers';
import { RECURRING_JOB, scheduleAfter } from './recurringDeposits';

const BATCH_SIZE = 2000;

function lockDuePlans(ctx: Ctx) {
  return ctx.db
    .selectFrom('recurringDeposits as r')
    .innerJoin('accounts', 'accounts.id', 'r.targetId')
    .innerJoin('users', 'users.id', 'accounts.userId')
    .selectAll('r')
    .select('users.region')
    .where('r.status', '=', sql.lit('active'))
    .where('runAt', '<=', ctx.clock.now().toISOString())
    .orderBy('runAt')
    .orderBy('r.seq')
    .limit(BATCH_SIZE)
    .forUpdate('r')
    .execute();
}
type DuePlan = Awaited<ReturnType<typeof lockDuePlans>>[number];

async function bookDraws(ctx: Ctx, draws: readonly OwnTransfer[]): Promise<void> {
  if (draws.length === 0) return;
  const rows = draws.map(({ withdrawalId: id, from, to, passage }) => ({
    ...targetOf(from),
    ...passage,
    ...({ kind: 'withdrawal', status: 'requested' } as const),
    id,
    toId: to.id,
    amount: passage.fromAmount,
    currency: passage.fromCurrency,
    description: `Recurring deposit to ${to.name}`,
  }));
  await recordTransactions(ctx, rows);
  await sql`
    insert into withdrawals (id, account_id, to_account_id, from_currency, to_currency, raised_amount, raised_at)
    select id, target_id, to_id, currency, to_currency, amount, ${ctx.clock.now()} from ${rowsAs(
      'd',
      rows,
      {
        id: 'uuid',
        targetId: 'uuid',
        toId: 'uuid',
        currency: 'text',
        toCurrency: 'text',
        amount: 'numeric',
      },
    )}
  `.execute(ctx.db);
  await completeOwnTransfers(ctx, draws);
}

/** Draws on Flexi where a plan does, and moves every plan on. A standing order is the bank's to send. */
async function runPlans(ctx: Ctx, plans: readonly DuePlan[]): Promise<void> {
  const locked = await lockAccounts(
    ctx,
    plans.flatMap(({ targetId, sourceId }) => [targetId, sourceId ?? targetId]),
  );
  const [accounts, terms] = [byId(locked), await readDepositTerms(ctx, locked)];
  const balances = await readBalances(
    ctx,
    plans.flatMap((plan) => plan.sourceId ?? []),
  );
  const free = new Map(
    [...balances].map(([id, rows]) => [
      id,
      amountIn(rows, known(accounts, id).currency, 'available'),
    ]),
  );
  const rateBook = await readRateBook(ctx);
  const draws: OwnTransfer[] = [];

  /** Gives the reason, if it cannot. */
  function draw({ sourceId, targetId, amount, currency }: DuePlan): string | null {
    if (!sourceId) return null;
    const [from, to] = [known(accounts, sourceId), known(accounts, targetId)];
    const available = known(free, sourceId);
    if (available.lt(amount)) return `${from.name} had only ${formatMoney(available, currency)}.`;
    const toCurrency = balanceCurrency(to, currency);
    const rate = rateBook(currency, toCurrency);
    if (!rate) return noRateRefusal(currency, toCurrency).message;
    const passage =
      toCurrency === currency ? unconverted(amount, currency) : convertFrom(amount, rate);
    free.set(sourceId, available.minus(amount));
    draws.push({ withdrawalId: randomUUID(), from, to, passage });
    return null;
  }

  const updates = plans.map((plan) => {
    const { refusal } = known(terms, plan.targetId);
    const skipReason = refusal ?? draw(plan);
    return {
      ...scheduleAfter(plan, plan.region, plan.nextRunDate),
      id: plan.id,
      status: refusal ? 'paused' : 'active',
      skippedOn: skipReason && plan.nextRunDate,
      skipReason,
    };
  });
  await bookDraws(ctx, draws);
  await sql`
    update recurring_deposits r set (status, next_run_date, run_at, skipped_on, skip_reason)
      = (u.status, u.next_run_date, u.run_at, u.skipped_on, u.skip_reason)
    from ${rowsAs('u', updates, {
      id: 'uuid',
      status: 'text',
      nextRunDate: 'date',
      runAt: 'timestamptz',
      skippedOn: 'date',
      skipReason: 'text',
    })} where r.id = u.id
  `.execute(ctx.db);
  const times = updates.map((update) => update.runAt);
  await wake(ctx, RECURRING_JOB, plans.length === BATCH_SIZE ? [...times, ctx.clock.now()] : times);
}

export const recurringDepositsJob: Job = {
  name: RECURRING_JOB,
  run: (ctx) =>
    inTransaction(ctx, async (ctx) => {
      const plans = await lockDuePlans(ctx);
      if (plans.length > 0) await runPlans(ctx, plans);
    }),
};
