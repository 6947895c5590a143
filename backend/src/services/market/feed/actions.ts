import { sql } from 'kysely';
import type { FedAction, FeedReceipt } from '@wealth/domain/api/feed';
import { instantOf, type Day } from '@wealth/domain/days';
import { MARKETS } from '@wealth/domain/market/markets';
import { rowsAs } from '../../../db/queries';
import { inTransaction, type Ctx } from '../../../runtime/context';
import { wake } from '../../../runtime/jobs';
import { earliestDays, lockCloses, screenFrom } from './closes';
import { lastOfEach, Tally, withMarkets } from './receipt';

interface Written {
  symbol: string;
  kind: FedAction['kind'];
  date: Day;
  exAt: string;
  payAt: string;
  /** Whether it contradicts an action that has taken effect, and so was not written. */
  refused: boolean;
}

/** An action can be corrected until its ex-date. Without a pay date, it is paid on the ex-date. */
export function feedActions(ctx: Ctx, items: readonly FedAction[]): Promise<FeedReceipt> {
  return inTransaction(ctx, async (ctx) => {
    const tally = new Tally(items.length);
    const known = await withMarkets(ctx, items, tally);
    const actions = lastOfEach(known, (each) => each.symbol + each.kind + each.exDate).map(
      ({ market, payDate, ...action }) => ({
        ...action,
        payDate: action.kind === 'dividend' ? payDate : null,
        timeZone: MARKETS[market].timeZone,
      }),
    );
    const timed = actions.map((action) => ({
      ...action,
      exAt: instantOf(action.exDate, action.timeZone),
      payAt: instantOf(action.payDate ?? action.exDate, action.timeZone),
    }));

    await lockCloses(ctx);
    const { rows } = await sql<Written>`
      with news as (
        select given.*, coalesce(stored.ex_at <= ${ctx.clock.now()}, false) as refused
        from ${rowsAs('given', timed, {
          symbol: 'text',
          kind: 'text',
          exDate: 'date',
          payDate: 'date',
          value: 'numeric',
          exAt: 'timestamptz',
          payAt: 'timestamptz',
        })}
        left join corporate_actions stored using (symbol, kind, ex_date)
        where stored.id is null or stored.value <> given.value or stored.pay_date <> given.pay_date
      ), written as (
        insert into corporate_actions (symbol, kind, ex_date, pay_date, value, ex_at, pay_at)
        select symbol, kind, ex_date, coalesce(pay_date, ex_date), value, ex_at, pay_at from news where not refused
        on conflict (symbol, kind, ex_date)
        do update set value = excluded.value, pay_date = excluded.pay_date, pay_at = excluded.pay_at
      )
      select symbol, kind, ex_date as date, ex_at, pay_at, refused from news
    `.execute(ctx.db);

    for (const { kind, symbol, date } of rows.filter((row) => row.refused)) {
      tally.skip(`The ${symbol} ${kind} of ${date} has taken effect, so it cannot be changed.`);
    }
    const written = rows.filter((row) => !row.refused);
    await wake(
      ctx,
      'actions',
      written.flatMap(({ exAt, payAt }) => [new Date(exAt), new Date(payAt)]),
    );
    const splits = written.filter(({ kind }) => kind === 'split');
    if (splits.length > 0) await screenFrom(ctx, earliestDays(splits));
    return tally.receipt();
  });
}
