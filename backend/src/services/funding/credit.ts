import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Transaction } from '@wealth/domain/api/transactions';
import {
  balanceCurrency,
  convertFrom,
  transferCurrencies,
} from '@wealth/domain/funding/currencies';
import { cash, dec, isCurrency, type Currency } from '@wealth/domain/money';
import { Refusal } from '@wealth/domain/refusal';
import { isAnyOf, rowsAs } from '../../db/queries';
import { inTransaction, type Ctx } from '../../runtime/context';
import { lockAccounts, type Account } from '../accounts/accounts';
import { perProduct } from '../accounts/product';
import { move, pocketOf, type Entry } from '../ledger/entry';
import { post } from '../ledger/post';
import { advanceTransactions, recordTransactions } from '../transactions/transactions';
import { byId, currencyRefusal, known, readDepositTerms, targetOf } from './accountRules';
import {
  noRateRefusal,
  passageLines,
  readRateBook,
  recordConversions,
  unconverted,
  type Passage,
} from './conversions';
import { listReferences } from './references';

export interface IncomingTransfer {
  /** Names the transfer at the bank, such as a statement line's id. Each key is credited once. */
  key: string;
  reference: string;
  amount: string;
  currency: string;
  /** Where the ledger has the money now. */
  from?: 'bank' | 'suspense';
  /** One seen `by_hand` will also be on a statement, and must not count again then. */
  seen?: 'on_statement' | 'by_hand' | 'in_sandbox';
}

export type CreditResult =
  | { outcome: 'credited' | 'already_credited'; depositId: string }
  | { outcome: 'refused'; refusal: Refusal };

interface Credit extends IncomingTransfer {
  depositId: string;
  /** `announced` completes a waiting deposit; `repeat` was credited by hand before. */
  role: 'announced' | 'unannounced' | 'repeat';
  account: Account;
  currency: Currency;
  passage: Passage;
}

/** Reads under the accounts' locks, and gives a function that decides each transfer in turn. */
async function creditPlanner(ctx: Ctx, transfers: readonly IncomingTransfer[]) {
  const wanted = [...new Set(transfers.map((transfer) => transfer.reference))];
  const owners = await ctx.db
    .selectFrom('depositReferences')
    .select('accountId')
    .where(isAnyOf('reference', wanted))
    .execute();
  const locked = await lockAccounts(
    ctx,
    owners.map((row) => row.accountId),
  );
  const [accounts, terms] = [byId(locked), await readDepositTerms(ctx, locked)];
  const references = new Map(
    (await listReferences(ctx, wanted)).map((row) => [row.reference, row]),
  );
  const earlier = await sql<{ key: string; depositId: string; sameAs: string | null }>`
    select key, deposit_id, case when awaits_statement then concat(reference, currency, amount) end as same_as
    from credited_transfers
    where ${isAnyOf(
      'key',
      transfers.map((transfer) => transfer.key),
    )} or (awaits_statement and ${isAnyOf('reference', wanted)})
  `.execute(ctx.db);
  const depositByKey = new Map(earlier.rows.map((row) => [row.key, row.depositId]));
  const matchedByHand = new Map(earlier.rows.map((row) => [row.sameAs, row.depositId]));
  const needsRates = locked.some((account) => account.type === 'brokerage');
  const rateBook = needsRates ? await readRateBook(ctx) : () => null;

  function plan(transfer: IncomingTransfer): Credit | Refusal {
    const { reference, currency, seen = 'on_statement' } = transfer;
    const amount = cash(transfer.amount);
    const issued = references.get(reference);
    if (!issued) {
      const where = { field: 'reference', status: 404 } as const;
      return new Refusal('unknown_reference', 'No deposit has this reference.', where);
    }
    if (!dec(amount).gt(0)) return new Refusal('no_amount', 'This transfer has no amount.');
    const account = known(accounts, issued.accountId);
    const allowed = transferCurrencies(account, issued.region);
    if (!isCurrency(currency) || !allowed.includes(currency)) {
      return currencyRefusal(account, allowed);
    }
    const credit = {
      ...transfer,
      account,
      amount,
      currency,
      passage: unconverted(amount, currency),
    };

    const likeness = reference + currency + amount;
    const twin = seen === 'on_statement' && matchedByHand.get(likeness);
    if (twin) {
      matchedByHand.delete(likeness);
      return { ...credit, role: 'repeat', depositId: twin };
    }

    const { refusal } = known(terms, account.id);
    if (refusal) return new Refusal('takes_no_deposits', refusal);
    const heldAs = balanceCurrency(account, currency);
    if (heldAs !== currency) {
      const rate = rateBook(currency, heldAs);
      if (!rate) return noRateRefusal(currency, heldAs);
      credit.passage = convertFrom(amount, rate);
    }

    const isAwaited = issued.depositStatus === 'pending' || issued.depositStatus === 'cancelled';
    if (!isAwaited || !issued.depositId) {
      return { ...credit, role: 'unannounced', depositId: randomUUID() };
    }
    issued.depositStatus = 'matched';
    return { ...credit, role: 'announced', depositId: issued.depositId };
  }

  return (transfer: IncomingTransfer): Credit | Refusal | string => {
    const decision = depositByKey.get(transfer.key) ?? plan(transfer);
    if (isCredit(decision)) depositByKey.set(transfer.key, decision.depositId);
    return decision;
  };
}

function isCredit(decision: Credit | Refusal | string): decision is Credit {
  return typeof decision === 'object' && 'role' in decision;
}

/** The keys' primary key is the last guard: one transfer sent to two accounts at once fails here. */
async function claimKeys(ctx: Ctx, credits: readonly Credit[]): Promise<void> {
  const rows = credits.map((credit) => ({ ...credit, awaits: credit.seen === 'by_hand' }));
  const repeats = credits.filter(({ role }) => role === 'repeat').map((each) => each.depositId);
  const { numAffectedRows } = await sql`
    with seen as (
      update credited_transfers set awaits_statement = false
      where awaits_statement and ${isAnyOf('depositId', repeats)}
    )
    insert into credited_transfers
    select key, reference, amount, currency, deposit_id, awaits from ${rowsAs('c', rows, {
      key: 'text',
      reference: 'text',
      amount: 'numeric',
      currency: 'text',
      depositId: 'uuid',
      awaits: 'boolean',
    })} order by key
    on conflict do nothing
  `.execute(ctx.db);
  if (Number(numAffectedRows) < credits.length) {
    throw new Refusal('already_credited', 'This transfer has just been credited.', { status: 409 });
  }
}

function entriesFor({ key, role, from = 'bank', depositId, account, ...credit }: Credit): Entry[] {
  if (role === 'repeat' && from === 'bank') return [];
  // The match by hand already took a repeat from the bank, so the statement counted it twice.
  const lines =
    role === 'repeat'
      ? move({ kind: 'unclaimed', from, to: 'bank', asset: credit.currency, amount: credit.amount })
      : passageLines('deposit', from, pocketOf(account.id), credit.passage);
  return [{ key: `deposit:${key}`, relatedId: depositId, lines }];
}

async function recordMatched(ctx: Ctx, credits: readonly Credit[]): Promise<Transaction[]> {
  const announced = credits
    .filter(({ role }) => role === 'announced')
    .map(({ depositId: id, amount, currency }) => ({ id, amount, currency }));
  if (announced.length > 0) {
    await sql`
      update transactions t set currency = c.currency
      from ${rowsAs('c', announced, { id: 'uuid', currency: 'text' })}
      where t.id = c.id and t.currency <> c.currency
    `.execute(ctx.db);
  }
  const unannounced = credits
    .filter(({ role }) => role === 'unannounced')
    .map(({ depositId: id, account, amount, currency, reference }) => ({
      ...targetOf(account),
      ...({ kind: 'deposit', status: 'matched' } as const),
      id,
      amount,
      currency,
      reference,
    }));
  return [
    ...(await advanceTransactions(ctx, announced, {
      from: ['pending', 'cancelled'],
      to: 'matched',
    })),
    ...(await recordTransactions(ctx, unannounced)),
  ];
}

export function putToWork(ctx: Ctx, deposits: readonly Transaction[]): Promise<void> {
  return perProduct(
    deposits,
    (deposit) => deposit.targetType,
    (product, share) => product.putToWork(ctx, share),
  );
}

/**
 * Credits what arrived to the account that each reference names, in a fixed number of queries.
 * Gives one result for each transfer, in order. A refused one changes nothing.
 */
export function creditDeposits(
  ctx: Ctx,
  transfers: readonly IncomingTransfer[],
): Promise<CreditResult[]> {
  return inTransaction(ctx, async (ctx) => {
    const decisions = transfers.map(await creditPlanner(ctx, transfers));
    const credits = decisions.filter(isCredit);
    if (credits.length > 0) {
      await claimKeys(ctx, credits);
      await post(ctx, credits.flatMap(entriesFor));
      await recordConversions(
        ctx,
        credits.map(({ depositId, passage }) => ({ transactionId: depositId, passage })),
      );
      await putToWork(ctx, await recordMatched(ctx, credits));
    }
    return decisions.map((decision): CreditResult => {
      if (decision instanceof Refusal) return { outcome: 'refused', refusal: decision };
      if (typeof decision === 'string') return { outcome: 'already_credited', depositId: decision };
      const outcome = decision.role === 'repeat' ? 'already_credited' : 'credited';
      return { outcome, depositId: decision.depositId };
    });
  });
}

/** Credits one transfer and gives its deposit's id, or throws the refusal. */
export async function creditDeposit(ctx: Ctx, transfer: IncomingTransfer): Promise<string> {
  const [result] = (await creditDeposits(ctx, [transfer])) as [CreditResult];
  if (result.outcome === 'refused') throw result.refusal;
  return result.depositId;
}
