import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { inTransaction } from '../src/runtime/context';
import { openAccount } from '../src/services/accounts/accounts';
import { auditLedger } from '../src/services/ledger/audit';
import { amountIn, balancesOf } from '../src/services/ledger/balances';
import { hold, move, pocketOf } from '../src/services/ledger/entry';
import { post, reverse } from '../src/services/ledger/post';
import { advanceTransactions, recordTransactions } from '../src/services/transactions/transactions';
import { investor } from './support/people';
import { startTestServer } from './support/server';

let server, owner;
beforeAll(async () => {
  server = await startTestServer();
  owner = await investor(server);
});
afterAll(() => server.stop());

const deposit = (id, amount) =>
  move({ kind: 'deposit', from: 'bank', to: pocketOf(id), asset: 'SGD', amount });
const available = async (id) =>
  amountIn(await balancesOf(server.ctx, id), 'SGD', 'available').toFixed(2);

async function accountWith(amount) {
  const { id } = await openAccount(server.ctx, {
    userId: owner.user.id,
    type: 'cash',
    name: 'Test',
    currency: 'SGD',
  });
  await post(server.ctx, [{ key: `opening:${id}`, lines: deposit(id, amount) }]);
  return id;
}

test('an entry posts once, however often and however concurrently it is sent', async () => {
  const id = await accountWith('0.10');
  const entry = { key: `twice:${id}`, lines: deposit(id, '0.20') };
  const results = await Promise.all(Array.from({ length: 20 }, () => post(server.ctx, [entry])));
  expect(results.filter((keys) => keys.size > 0)).toHaveLength(1);
  expect(await available(id)).toBe('0.30');
});

test('of twenty concurrent holds on most of the cash, one succeeds', async () => {
  const id = await accountWith('100');
  const attempts = await Promise.allSettled(
    Array.from({ length: 20 }, (_, n) =>
      post(server.ctx, [{ key: `hold:${id}:${n}`, lines: hold(id, 'SGD', '60') }]),
    ),
  );
  expect(attempts.filter(({ reason }) => reason?.code === 'insufficient_funds')).toHaveLength(19);
  expect(await available(id)).toBe('40.00');
});

test('the database refuses unbalanced entries, part cents and edits', async () => {
  const id = await accountWith('5');
  const { ctx } = server;
  await expect(post(ctx, [{ key: 'lopsided', lines: deposit(id, '1').slice(1) }])).rejects.toThrow(
    'sum to zero',
  );
  await expect(post(ctx, [{ key: 'part cent', lines: deposit(id, '0.005') }])).rejects.toThrow(
    'whole_cents',
  );
  for (const edit of [
    'update journal_lines set amount = 0',
    'delete from journal_entries',
    'update balances set amount = 9',
  ]) {
    await expect(sql.raw(edit).execute(ctx.db)).rejects.toThrow('cannot be changed');
  }
  expect(await available(id)).toBe('5.00');
});

test('a reversal undoes an entry once', async () => {
  const id = await accountWith('5');
  expect([
    await reverse(server.ctx, `opening:${id}`),
    await reverse(server.ctx, `opening:${id}`),
  ]).toEqual([true, false]);
  expect(await available(id)).toBe('0.00');
});

test('the audit finds a balance changed behind the journal’s back', async () => {
  const id = await accountWith('5');
  const tampering = inTransaction(server.ctx, async (ctx) => {
    await sql`set local session_replication_role = replica`.execute(ctx.db);
    await sql`update balances set amount = 6 where account_id = ${id}`.execute(ctx.db);
    throw await auditLedger(ctx);
  });
  await expect(tampering).rejects.toMatchObject({ differences: [expect.stringContaining(id)] });
});

test('activity is paged newest first, keeps its timeline, and is its owner’s alone', async () => {
  const targetId = await accountWith('1');
  const draft = {
    userId: owner.user.id,
    targetType: 'cash',
    targetId,
    kind: 'fee',
    currency: 'SGD',
    status: 'pending',
  };
  const [oldest] = await recordTransactions(
    server.ctx,
    ['1', '2', '3'].map((amount) => ({ ...draft, amount })),
  );
  await advanceTransactions(server.ctx, [oldest], { from: ['pending'], to: 'posted' });

  const first = await owner.call('listTransactions', { targetId, limit: 2 });
  const second = await owner.call('listTransactions', {
    targetId,
    limit: 2,
    cursor: first.nextCursor,
  });
  expect([...first.items, ...second.items].map((item) => item.amount)).toEqual([
    '3.00',
    '2.00',
    '1.00',
  ]);
  expect(second).toMatchObject({
    nextCursor: null,
    items: [{ timeline: [{ status: 'pending' }, { status: 'posted' }] }],
  });
  expect(await (await investor(server)).refusal('getTransaction', { id: oldest.id })).toMatchObject(
    { status: 404 },
  );
});
