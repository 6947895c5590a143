import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import { DAY_MS } from '@wealth/domain/days';
import { REGION_CODES, regionDay, REGIONS, type Region } from '@wealth/domain/regions';
import type { StoredDay } from '@wealth/domain/returns/dailyValue';
import { unlessUnpriced } from '@wealth/domain/returns/positions';
import { isAnyOf, rowsAs } from '../../db/queries';
import { inTransaction, type Ctx } from '../../runtime/context';
import { dailyAt, type Job } from '../../runtime/jobs';
import { lockAccounts } from '../accounts/accounts';
import { startOfDay } from './calendar';
import { readMarketFor, readUnstored, replayUnstored } from './unstored';

/** These bound a batch's memory, and how long it keeps its accounts locked. */
const BATCH = { accounts: 500, days: 20_000 };

const DAY_COLUMNS = {
  accountId: 'uuid',
  currency: 'text',
  day: 'date',
  value: 'bigint',
  income: 'bigint',
  capital: 'bigint',
  growth: 'float8',
  currencyGain: 'bigint',
  moves: 'text',
  carry: 'text',
} as const;

function startOfToday(ctx: Ctx): Record<Region, number> {
  const startIn = (region: Region) => startOfDay(region, regionDay(ctx.clock.now(), region));
  return { SG: startIn('SG'), HK: startIn('HK'), AU: startIn('AU') };
}

function addsNothing(day: StoredDay, before: StoredDay | undefined): boolean {
  return (
    before !== undefined &&
    !day.moves &&
    day.growth === 1 &&
    day.currencyGain === 0 &&
    day.value === before.value &&
    day.income === before.income &&
    day.capital === before.capital &&
    JSON.stringify(day.carry) === JSON.stringify(before.carry)
  );
}

/** Stores these accounts' days up to yesterday. One that cannot be priced yet waits for the next run. */
export function storeDailyValues(ctx: Ctx, accountIds: readonly string[]): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    await sql`select pg_advisory_xact_lock_shared(hashtextextended('valuations', 0))`.execute(
      ctx.db,
    );
    await lockAccounts(ctx, accountIds);
    const accounts = await readUnstored(ctx, isAnyOf('a.id', accountIds));
    const market = await readMarketFor(ctx, accounts);
    const today = startOfToday(ctx);

    const valued = [];
    const rows = [];
    for (const account of accounts) {
      const { id: accountId, region, validUntil, firstDay } = account;
      const books = unlessUnpriced(() => replayUnstored(account, market, today[region] - 1));
      if (!books) continue;
      const staleFrom = validUntil ? firstDay : '-infinity';
      valued.push({ accountId, region, staleFrom, validUntil: new Date(today[region]) });
      for (const { currency, days } of books) {
        for (const day of days.filter((each, index) => !addsNothing(each, days[index - 1]))) {
          const [moves, carry] = [day.moves, day.carry].map((part) => part && JSON.stringify(part));
          rows.push({ ...day, accountId, currency, moves, carry });
        }
      }
    }

    await sql`
      with valued as (
        select * from ${rowsAs('v', valued, { accountId: 'uuid', region: 'text', staleFrom: 'date', validUntil: 'timestamptz' })}
      ), cleared as (
        delete from daily_values d using valued
        where d.account_id = any(${accountIds}) and d.account_id = valued.account_id and d.day >= valued.stale_from
      )
      insert into valuations select account_id, region, valid_until from valued
      on conflict (account_id) do update set region = excluded.region, valid_until = excluded.valid_until
    `.execute(ctx.db);
    await sql`
      insert into daily_values
      select account_id, currency, day, value, income, capital, growth, currency_gain, moves::json, carry::json
      from ${rowsAs('d', rows, DAY_COLUMNS)}
    `.execute(ctx.db);
  });
}

async function storeAllThatAreBehind(ctx: Ctx): Promise<void> {
  const today = startOfToday(ctx);
  const regions = REGION_CODES.map((region) => ({ region, startsAt: new Date(today[region]) }));
  const { rows } = await sql<{ id: string; since: number }>`
    select a.id, date_part('epoch', coalesce(v.valid_until, a.created_at)) * 1000 as since
    from accounts a
    join users u on u.id = a.user_id
    join ${rowsAs('today', regions, { region: 'text', startsAt: 'timestamptz' })} on today.region = u.region
    left join valuations v on v.account_id = a.id and v.region = u.region
    where coalesce(v.valid_until, a.created_at) < today.starts_at
    order by a.id
  `.execute(ctx.db);

  const now = ctx.clock.now().getTime();
  let batch: string[] = [];
  let days = 0;
  for (const [index, { id, since }] of rows.entries()) {
    batch.push(id);
    days += (now - since) / DAY_MS;
    if (batch.length < BATCH.accounts && days < BATCH.days && index < rows.length - 1) continue;
    await storeDailyValues(ctx, batch);
    await setImmediate();
    [batch, days] = [[], 0];
  }
}

/** Reads never wait for it: they work out whatever days are missing, only more slowly. */
export const dailyValuesJob: Job = {
  name: 'dailyValues',
  canWait: true,
  repeat: dailyAt('00:10', ...REGION_CODES.map((region) => REGIONS[region].timeZone)),
  run: storeAllThatAreBehind,
};
