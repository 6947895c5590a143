import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { inTransaction } from '../../src/runtime/context';
import { lockAccounts } from '../../src/services/accounts/accounts';
import { move, pocketOf } from '../../src/services/ledger/entry';
import { post } from '../../src/services/ledger/post';
import { feedAction } from '../support/market';
import { startTestServer } from '../support/server';

const HOLDERS = 1200;

test('a distribution that is cut off with some holders paid pays each of the rest once after a restart', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  const query = async (text) => (await text.execute(server.ctx.db)).rows;
  const accounts = await query(sql`
    with holders as (
      insert into users (email, region, display_currency, created_at)
      select n || '@example.test', 'SG', 'SGD', ${server.now()} from generate_series(1, ${HOLDERS}::int) n
      returning id, created_at
    )
    insert into accounts (user_id, type, name, currency, created_at)
    select id, 'brokerage', 'Brokerage', 'USD', created_at from holders returning id
  `);
  await post(
    server.ctx,
    accounts.map(({ id }) => ({
      key: `bought:${id}`,
      lines: move({ kind: 'trade', from: 'market', to: pocketOf(id), asset: 'AAPL', amount: 10 }),
    })),
  );
  await feedAction(server, { symbol: 'AAPL', kind: 'dividend', exDate: '2027-01-07', value: '1' });
  const credited = async () =>
    (
      await query(sql`select count(*), sum(amount), max(amount) from balances where asset = 'USD'`)
    )[0];

  // The last chunk waits for this lock, and its connection is ended while it does.
  await inTransaction(server.ctx, async (ctx) => {
    await lockAccounts(ctx, [
      accounts
        .map(({ id }) => id)
        .sort()
        .at(-1),
    ]);
    const moving = server.anyone.send('moveSandboxClock', { to: '2027-01-07T05:00:01Z' });
    await expect.poll(async () => (await credited()).count, { timeout: 60_000 }).toBe(1000);
    const endWaiter = sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and wait_event = 'transactionid'
    `;
    await expect.poll(() => query(endWaiter), { timeout: 60_000 }).toHaveLength(1);
    await moving;
  });
  expect((await credited()).count).toBe(1000);

  await server.restart();
  await server.moveTo('2027-01-08T00:00:00Z');
  expect(await credited()).toEqual({ count: HOLDERS, sum: '8400', max: '7' });
});
