import { sql, type Selectable } from 'kysely';
import { convertFrom } from '@wealth/domain/funding/currencies';
import { cash, dec, type DecimalLike } from '@wealth/domain/money';
import { isAnyOf, rowsAs } from '../../db/queries';
import type { Schema } from '../../db/schema';
import { inTransaction, type Ctx } from '../../runtime/context';
import { lockAccounts } from '../accounts/accounts';
import { hold } from '../ledger/entry';
import { post } from '../ledger/post';
import { createPayments } from '../payments/payments';
import { advanceTransactions } from '../transactions/transactions';
import { byId, known, readDepositTerms } from './accountRules';
import {
  noRateRefusal,
  readRateBook,
  recordConversions,
  unconverted,
  type Passage,
} from './conversions';
import { completeOwnTransfers, tellProducts, type OwnTransfer } from './ownTransfers';

export interface RaisedCash {
  /** The withdrawal. */
  id: string;
  /** What is `available` for it, in the account's currency. */
  amount: DecimalLike;
  /** The conversion that the user confirmed, if it is already fixed. */
  passage?: Passage | undefined;
}

type Withdrawal = Selectable<Schema['withdrawals']> & {
  userId: string;
  reference: string;
  raisedAmount: string;
};
type BankPayment = Withdrawal & { bankAccountId: string; passage: Passage };

async function readyForBank(ctx: Ctx, withdrawals: readonly BankPayment[]): Promise<void> {
  if (withdrawals.length === 0) return;
  await post(
    ctx,
    withdrawals.map(({ id, accountId, fromCurrency, raisedAmount }) => ({
      key: `withdrawal:${id}:hold`,
      relatedId: id,
      lines: hold(accountId, fromCurrency, raisedAmount),
    })),
  );
  const payments = withdrawals.map(({ id, passage, ...withdrawal }) => ({
    ...withdrawal,
    kind: 'withdrawal' as const,
    transactionId: id,
    amount: passage.toAmount,
    currency: passage.toCurrency,
    passage,
  }));
  await recordConversions(ctx, payments);
  await createPayments(ctx, payments);
  await sql`
    update transactions t set amount = p.amount
    from ${rowsAs('p', payments, { transactionId: 'uuid', amount: 'numeric' })}
    where t.id = p.transaction_id and t.amount <> p.amount
  `.execute(ctx.db);
}

/**
 * Takes over once withdrawals' cash is `available`: holds it for the bank, or moves it to the
 * user's other account. Each withdrawal is taken once.
 */
export async function cashRaised(ctx: Ctx, raised: readonly RaisedCash[]): Promise<void> {
  if (raised.length === 0) return;
  const given = byId(raised);
  const amounts = raised.map(({ id, amount }) => ({ id, amount: cash(amount) }));

  await inTransaction(ctx, async (ctx) => {
    const { rows } = await sql<Withdrawal>`
      update withdrawals w set raised_amount = r.amount, raised_at = ${ctx.clock.now()}
      from ${rowsAs('r', amounts, { id: 'uuid', amount: 'numeric' })}, transactions t
      where ${isAnyOf('w.id', [...given.keys()])} and w.id = r.id and t.id = w.id
        and w.raised_amount is null and t.status = 'requested'
      returning w.*, t.user_id, t.reference
    `.execute(ctx.db);
    const moving = rows.flatMap((row) => (row.toAccountId ? [row.accountId, row.toAccountId] : []));
    const locked = moving.length > 0 ? await lockAccounts(ctx, moving) : [];
    const [accounts, terms] = [byId(locked), await readDepositTerms(ctx, locked)];
    const converts = rows.some((row) => row.fromCurrency !== row.toCurrency);
    const rateBook = converts ? await readRateBook(ctx) : () => null;

    /** How the money goes, or why it cannot. */
    function passageOf(withdrawal: Withdrawal): Passage | string {
      const { id, raisedAmount, fromCurrency, toCurrency, toAccountId } = withdrawal;
      const refusal = toAccountId && known(terms, toAccountId).refusal;
      if (refusal) return refusal;
      if (fromCurrency === toCurrency) return unconverted(raisedAmount, fromCurrency);
      const rate = rateBook(fromCurrency, toCurrency);
      if (!rate) return noRateRefusal(fromCurrency, toCurrency).message;
      return known(given, id).passage ?? convertFrom(raisedAmount, rate);
    }

    const toBank: BankPayment[] = [];
    const toOwn: OwnTransfer[] = [];
    const failures: { id: string; reason: string }[] = [];
    for (const withdrawal of rows) {
      const { id, accountId, bankAccountId, toAccountId } = withdrawal;
      const passage = passageOf(withdrawal);
      if (typeof passage === 'string') failures.push({ id, reason: passage });
      else if (!dec(passage.toAmount).gt(0))
        failures.push({ id, reason: 'Nothing was left to send.' });
      else if (bankAccountId) toBank.push({ ...withdrawal, bankAccountId, passage });
      else {
        const [from, to] = [known(accounts, accountId), known(accounts, toAccountId)];
        toOwn.push({ withdrawalId: id, from, to, passage });
      }
    }
    await readyForBank(ctx, toBank);
    await completeOwnTransfers(ctx, toOwn);
    await tellProducts(
      ctx,
      await advanceTransactions(ctx, failures, { from: ['requested'], to: 'failed' }),
    );
  });
}
