import { sql } from 'kysely';
import type { FedRate, FeedReceipt } from '@wealth/domain/api/feed';
import { rowsAs } from '../../../db/queries';
import { inTransaction, type Ctx } from '../../../runtime/context';
import { wake } from '../../../runtime/jobs';
import { rateHistory } from '../rates';
import { lastOfEach, Tally } from './receipt';

export function feedRates(ctx: Ctx, items: readonly FedRate[]): Promise<FeedReceipt> {
  const rates = lastOfEach(items, ({ currency, date }) => currency + date);
  return inTransaction(ctx, async (ctx) => {
    const { rows } = await sql<{ date: string }>`
      with changed as (
        insert into rates as r (currency, date, per_usd)
        select currency, date, per_usd
        from ${rowsAs('given', rates, { currency: 'text', date: 'date', perUsd: 'numeric' })}
        where currency <> 'USD'
        on conflict (currency, date) do update set per_usd = excluded.per_usd
        where r.per_usd <> excluded.per_usd
        returning currency, date
      )
      select min(date) as date from changed group by currency
    `.execute(ctx.db);
    if (rows.length > 0) rateHistory.changed(ctx);
    // Rates carry forward, so only a currency's first can end a wait.
    await wake(
      ctx,
      'rates',
      rows.map(({ date }) => new Date(date)),
    );
    return new Tally(items.length).receipt();
  });
}
