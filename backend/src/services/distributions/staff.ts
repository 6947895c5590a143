import { sql } from 'kysely';
import type { List, PageQuery } from '@wealth/domain/api/fields';
import type { Distribution, DistributionPreview, NewDistribution } from '@wealth/domain/api/income';
import { instantOf } from '@wealth/domain/days';
import { totalsByCurrency } from '@wealth/domain/income/dividend';
import { MARKETS, type Market } from '@wealth/domain/market/markets';
import { sum, units } from '@wealth/domain/money';
import { notFound, Refusal } from '@wealth/domain/refusal';
import { contains } from '../../db/queries';
import { inTransaction, type Ctx } from '../../runtime/context';
import { feedActions } from '../market/feed/actions';
import { requireInstrument } from '../market/instruments';
import { dividendCalculator, type Entitlement } from './amounts';
import { selectOwed } from './dividends';
import { holdersBefore } from './entitlements';
import { selectDividends } from './history';

type Listed = Omit<Distribution, 'currency'> & { market: Market };

/** Drafts and corporate actions together, each with how far it has got. */
function selectListed(ctx: Ctx) {
  const listed = sql<Listed>`(
    select d.id, symbol, i.name, i.market, d.kind, ex_date, trim_scale(value) as value, status,
      case when d.kind = 'dividend' then pay_date end as pay_date
    from (
      select id, symbol, kind, ex_date, pay_date, value, 'draft' as status
      from distribution_drafts where action_id is null
      union all
      select a.id, symbol, kind, ex_date, pay_date, value, case
        when h.id is null then 'announced'
        when pay_at > ${ctx.clock.now()}
          or exists (select from dividends where action_id = a.id and state = 'owed') then 'entitled'
        else 'posted' end
      from corporate_actions a left join handled_actions h using (id)
    ) d join instruments i using (symbol)
  )`;
  return ctx.db.selectFrom(listed.as('listed')).selectAll();
}

function withCurrency(listed: Listed): Listed & Distribution {
  return { ...listed, currency: MARKETS[listed.market].currency };
}

export async function listDistributions(
  ctx: Ctx,
  { search, status, cursor = 0, limit }: PageQuery & { search?: string; status?: Listed['status'] },
): Promise<List<Distribution>> {
  const rows = await selectListed(ctx)
    .where((is) => is.and({ status }))
    .$if(!!search, (query) =>
      query.where((is) =>
        is.or(['symbol', 'name'].map((column) => contains(column, search ?? ''))),
      ),
    )
    .orderBy(sql`status = 'draft' desc, ex_date desc, symbol, id`)
    .offset(cursor)
    .limit(limit + 1)
    .execute();
  const nextCursor = rows.length > limit ? String(cursor + limit) : null;
  return { items: rows.slice(0, limit).map(withCurrency), nextCursor };
}

/** A posted draft's id leads to the action that it became. */
async function readDistribution(ctx: Ctx, id: string): Promise<Listed & Distribution> {
  const listed = await selectListed(ctx)
    .where(
      'id',
      '=',
      sql<string>`coalesce((select action_id from distribution_drafts where id = ${id}), ${id})`,
    )
    .executeTakeFirstOrThrow(() => notFound('This distribution'));
  return withCurrency(listed);
}

export async function declareDistribution(ctx: Ctx, draft: NewDistribution): Promise<Distribution> {
  const { symbol, kind, exDate, value } = draft;
  await requireInstrument(ctx, symbol, 'symbol');
  const payDate = kind === 'split' ? exDate : (draft.payDate ?? exDate);
  if (payDate < exDate) {
    throw new Refusal('paid_before_ex_date', 'The pay date cannot be before the ex-date.', {
      field: 'payDate',
    });
  }
  const existing = await selectListed(ctx)
    .where((is) => is.and({ symbol, kind, exDate }))
    .where('status', '<>', 'announced')
    .executeTakeFirst();
  if (existing) {
    throw new Refusal('already_declared', `${symbol} already has a ${kind} with this ex-date.`, {
      field: 'exDate',
    });
  }
  const { id } = await ctx.db
    .insertInto('distributionDrafts')
    .values({ symbol, kind, exDate, payDate, value })
    .returning('id')
    .executeTakeFirstOrThrow();
  return readDistribution(ctx, id);
}

export async function discardDraft(ctx: Ctx, id: string): Promise<void> {
  await ctx.db
    .deleteFrom('distributionDrafts')
    .where('id', '=', id)
    .where('actionId', 'is', null)
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('This draft'));
}

/** Hands a draft to the same intake as the feed. Anything else is posted already, and is left alone. */
export function postDraft(ctx: Ctx, id: string): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    const draft = await ctx.db
      .selectFrom('distributionDrafts')
      .selectAll()
      .where('id', '=', id)
      .forUpdate()
      .executeTakeFirst();
    if (!draft || draft.actionId) return;
    const { symbol, kind, exDate, payDate, value } = draft;
    const [skipped] = (await feedActions(ctx, [{ symbol, kind, exDate, payDate, value }])).skipped;
    if (skipped) throw new Refusal('already_declared', skipped.reason);
    await sql`
      update distribution_drafts d set action_id = a.id from corporate_actions a
      where d.id = ${id} and (a.symbol, a.kind, a.ex_date) = (d.symbol, d.kind, d.ex_date)
    `.execute(ctx.db);
  });
}

type Holding = Omit<Entitlement, 'perUnit' | 'market'> & { accountId: string };

async function currentHolders(ctx: Ctx, { symbol, exDate, market }: Listed): Promise<Holding[]> {
  const { rows } = await sql<Holding>`
    select h.*, u.region, a.type as account_type, a.currency as account_currency
    from (${holdersBefore(symbol, instantOf(exDate, MARKETS[market].timeZone))}) h
    join accounts a on a.id = h.account_id join users u on u.id = a.user_id
  `.execute(ctx.db);
  return rows;
}

/** What has been credited, and for the rest what would be at today's rates. */
export async function previewDistribution(ctx: Ctx, id: string): Promise<DistributionPreview> {
  const listed = await readDistribution(ctx, id);
  const isFixed = listed.kind === 'dividend' && ['entitled', 'posted'].includes(listed.status);
  const owed: Holding[] = isFixed
    ? await selectOwed(ctx).where('a.id', '=', listed.id).execute()
    : await currentHolders(ctx, listed);
  const credited = await selectDividends(ctx).where('a.id', '=', listed.id).execute();

  const calculate = await dividendCalculator(ctx);
  const expected = (listed.kind === 'dividend' ? owed : []).map(
    (holder) => calculate({ ...holder, perUnit: listed.value, market: listed.market }).credited,
  );
  const holders = [...owed, ...credited];
  return {
    ...listed,
    holders: new Set(holders.map(({ accountId }) => accountId)).size,
    units: units(sum(holders.map((holder) => holder.units))),
    totals: totalsByCurrency([...expected, ...credited]).map(({ count, ...totals }) => ({
      ...totals,
      holders: count,
    })),
  };
}

export async function countDrafts(ctx: Ctx): Promise<number> {
  const { count } = await ctx.db
    .selectFrom('distributionDrafts')
    .select(sql<number>`count(*)`.as('count'))
    .where('actionId', 'is', null)
    .executeTakeFirstOrThrow();
  return count;
}
