import { sql, type Selectable } from 'kysely';
import { isAnyOf, rowsAs } from '../../db/queries';
import type { Schema } from '../../db/schema';
import { inTransaction, type Ctx } from '../../runtime/context';
import { advanceTransactions } from '../transactions/transactions';

/** Money on its way to a customer's bank: `ready`, `sent`, then `paid` or `failed`; a paid one can be `returned`. */
export type Payment = Selectable<Schema['payments']>;
type Status = Payment['status'];

export type NewPayment = Pick<
  Payment,
  'kind' | 'userId' | 'bankAccountId' | 'amount' | 'currency' | 'reference'
> & { transactionId?: string | null };

/** Books payments that have just ended, all with the same `status`, and gives their transactions a final status. */
export type PaymentHook = (ctx: Ctx, payments: Payment[]) => Promise<void>;

const hooks = new Map<Payment['kind'], PaymentHook>();

export function registerPaymentHook(kind: Payment['kind'], hook: PaymentHook): void {
  hooks.set(kind, hook);
}

/** The caller has already set the money aside in the ledger. */
export async function createPayments(ctx: Ctx, drafts: readonly NewPayment[]): Promise<Payment[]> {
  if (drafts.length === 0) return [];
  const given = rowsAs('d', drafts, {
    kind: 'text',
    userId: 'uuid',
    bankAccountId: 'uuid',
    transactionId: 'uuid',
    amount: 'numeric',
    currency: 'text',
    reference: 'text',
  });
  const { rows } = await sql<Payment>`
    insert into payments (kind, user_id, bank_account_id, transaction_id, amount, currency, reference, region, created_at)
    select kind, user_id, bank_account_id, transaction_id, amount, currency, reference,
      (select region from bank_accounts b where b.id = d.bank_account_id and b.user_id = d.user_id),
      ${ctx.clock.now()}
    from ${given} order by position
    returning *
  `.execute(ctx.db);
  return rows;
}

function transactionsOf(payments: readonly Payment[]): { id: string }[] {
  return payments.flatMap(({ transactionId: id }) => (id ? [{ id }] : []));
}

/** Locks in id order, and gives the ids of those that are still in one of the states. */
function lockedIn(ctx: Ctx, ids: readonly string[], statuses: readonly Status[]) {
  return ctx.db
    .selectFrom('payments')
    .select('id')
    .where(isAnyOf('id', ids))
    .where(isAnyOf('status', statuses))
    .orderBy('id')
    .forUpdate();
}

/** Takes those that are still `ready` and returns only them, so a payment joins one batch. */
export function sendPayments(
  ctx: Ctx,
  ids: readonly string[],
  batchId: string | null,
): Promise<Payment[]> {
  return inTransaction(ctx, async (ctx) => {
    const sent = await ctx.db
      .updateTable('payments')
      .set({ status: 'sent', batchId })
      .where('id', 'in', lockedIn(ctx, ids, ['ready']))
      .returningAll()
      .execute();
    await advanceTransactions(ctx, transactionsOf(sent), { from: ['requested'], to: 'processing' });
    return sent;
  });
}

/** For a batch that never reached the bank: its `sent` payments are `ready` again. */
export function recallPayments(ctx: Ctx, ids: readonly string[]): Promise<Payment[]> {
  return inTransaction(ctx, async (ctx) => {
    const recalled = await ctx.db
      .updateTable('payments')
      .set({ status: 'ready', batchId: null })
      .where('id', 'in', lockedIn(ctx, ids, ['sent']))
      .returningAll()
      .execute();
    await advanceTransactions(ctx, transactionsOf(recalled), {
      from: ['processing'],
      to: 'requested',
    });
    return recalled;
  });
}

const ENDINGS = {
  paid: { from: ['sent'], reason: null },
  failed: { from: ['sent'], reason: 'The bank could not make this payment.' },
  returned: { from: ['paid'], reason: 'The receiving bank returned this payment.' },
  cancelled: { from: ['ready'], reason: null },
} as const;

export interface Ending {
  outcome: keyof typeof ENDINGS;
  /** Shown to the customer. */
  reason?: string | null;
  /** The states that it may end from, where they differ from the usual. */
  from?: readonly Status[];
}

/** Ends each payment once, and returns only those that it ended now. */
export function settlePayments(
  ctx: Ctx,
  ids: readonly string[],
  { outcome, reason, from = ENDINGS[outcome].from }: Ending,
): Promise<Payment[]> {
  return inTransaction(ctx, async (ctx) => {
    const settled = await ctx.db
      .updateTable('payments')
      .set({
        status: outcome,
        reason: outcome === 'paid' ? null : reason || ENDINGS[outcome].reason,
        settledAt: ctx.clock.now(),
      })
      .where('id', 'in', lockedIn(ctx, ids, from))
      .returningAll()
      .execute();
    for (const kind of new Set(settled.map((payment) => payment.kind))) {
      const hook = hooks.get(kind);
      if (!hook) throw new Error(`Nothing books payments of kind ${kind}`);
      await hook(
        ctx,
        settled.filter((payment) => payment.kind === kind),
      );
    }
    return settled;
  });
}

export interface Payee {
  holderName: string;
  bankCode: string;
  accountNumber: string;
}

/** Full bank details by bank account id, for a payment file. Purged accounts are left out. */
export async function readPayees(
  ctx: Ctx,
  bankAccountIds: readonly string[],
): Promise<Map<string, Payee>> {
  const rows = await ctx.db
    .selectFrom('bankAccounts')
    .select(['id', 'holderName', 'bankCode', 'sealedNumber'])
    .where(isAnyOf('id', bankAccountIds))
    .execute();
  return new Map(
    rows.flatMap(({ id, sealedNumber, ...names }): [string, Payee][] =>
      sealedNumber
        ? [[id, { ...names, accountNumber: ctx.vault.decrypt(sealedNumber).toString() }]]
        : [],
    ),
  );
}
