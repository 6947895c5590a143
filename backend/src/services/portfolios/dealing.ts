import { sql } from 'kysely';
import type { RebalanceReason } from '@wealth/domain/api/portfolios';
import { cash, isCurrency, sum } from '@wealth/domain/money';
import { fundTargets } from '@wealth/domain/portfolio/targets';
import { rowsAs } from '../../db/queries';
import type { Ctx } from '../../runtime/context';
import type { Job } from '../../runtime/jobs';
import { topUpEntitlements } from '../distributions/entitlements';
import { cashRaised } from '../funding/withdrawals';
import { readBalances, type Balance } from '../ledger/balances';
import { post } from '../ledger/post';
import { advanceTransactions, recordTransactions } from '../transactions/transactions';
import { dealPortfolio, type Deal } from './dealer';
import { readInstructions, removeInstructions } from './instructions';
import { finishClosing } from './lifecycle';
import { readDealingPrices } from './prices';
import { inLockedChunks, readPortfolios, type PortfolioRow } from './records';

export const dealingJob: Job = {
  name: 'dealing',
  on: ['closes', 'rates'],
  async run(ctx) {
    const due = await ctx.db
      .selectFrom('instructions')
      .select('portfolioId')
      .distinct()
      .where('dueAt', '<=', ctx.clock.now().toISOString())
      .orderBy('portfolioId')
      .execute();
    await inLockedChunks(
      ctx,
      due.map(({ portfolioId }) => portfolioId),
      dealChunk,
    );
  },
};

function fundsOf(portfolios: PortfolioRow[], balances: Map<string, Balance[]>): string[] {
  const targeted = portfolios.flatMap(({ allocation }) => fundTargets(allocation));
  const held = [...balances.values()].flat().map(({ asset }) => asset);
  return [...new Set([...targeted.map(({ symbol }) => symbol), ...held])].filter(
    (asset) => !isCurrency(asset),
  );
}

async function dealChunk(ctx: Ctx, ids: string[]): Promise<void> {
  const queues = await readInstructions(ctx, ids);
  const [earliest] = [...queues.values()].flatMap(([first]) => first?.givenAt ?? []).sort();
  if (!earliest) return;
  const portfolios = await readPortfolios(ctx, ids);
  const balances = await readBalances(ctx, ids);
  const prices = await readDealingPrices(ctx, fundsOf(portfolios, balances), earliest);
  const deals = portfolios.flatMap((portfolio) =>
    dealPortfolio(
      portfolio,
      balances.get(portfolio.id) ?? [],
      queues.get(portfolio.id) ?? [],
      prices,
    ),
  );
  if (deals.length === 0) return;

  await post(
    ctx,
    deals.flatMap(({ entries }) => entries),
  );
  await removeInstructions(
    ctx,
    deals.map(({ instruction }) => instruction),
  );
  await topUpEntitlements(ctx, prices.exDatesPassed, ids);
  await recordRebalances(ctx, deals);
  await settleTransactions(ctx, deals);
  await finishClosing(ctx, portfolios);
}

async function settleTransactions(ctx: Ctx, deals: Deal[]): Promise<void> {
  const settled = deals.flatMap(
    ({ instruction: { kind, transactionId: id }, raised, conversion }) =>
      id ? { kind, id, amount: cash(raised), conversion } : [],
  );
  const converted = settled.filter(({ conversion }) => conversion);
  if (converted.length > 0) {
    await sql`
      update transactions t set description = concat_ws('. ', t.description, 'Converted at ' || c.conversion)
      from ${rowsAs('c', converted, { id: 'uuid', conversion: 'text' })} where t.id = c.id
    `.execute(ctx.db);
  }
  const deposits = settled.filter(({ kind }) => kind === 'invest').map(({ id }) => ({ id }));
  await advanceTransactions(ctx, deposits, { from: ['matched'], to: 'invested' });
  const withdrawals = settled.filter(({ kind }) => kind === 'withdraw');
  if (withdrawals.length > 0) await cashRaised(ctx, withdrawals);
}

const DESCRIPTIONS: Record<RebalanceReason, string> = {
  drift: 'Rebalanced after drifting from its targets',
  quarter: 'Quarterly rebalance',
  edit: 'Rebalanced to your new allocation',
  glide_path: 'Rebalanced along your glide path',
  staff: 'Rebalanced by our team',
};

async function recordRebalances(ctx: Ctx, deals: Deal[]): Promise<void> {
  const done = deals.flatMap(({ portfolio, rebalance }) =>
    rebalance ? { ...rebalance, portfolio } : [],
  );
  if (done.length === 0) return;
  const rows = done.map((each) => ({
    ...each,
    weights: JSON.stringify(each.weights),
    trades: JSON.stringify(each.trades),
  }));
  await sql`
    insert into rebalances (id, portfolio_id, reason, weights, trades, created_at)
    select id, portfolio_id, reason, weights, trades, ${ctx.clock.now()}
    from ${rowsAs('r', rows, { id: 'uuid', portfolioId: 'uuid', reason: 'text', weights: 'jsonb', trades: 'jsonb' })}
  `.execute(ctx.db);
  await recordTransactions(
    ctx,
    done.map(({ id, portfolio, reason, trades }) => ({
      userId: portfolio.userId,
      targetType: 'portfolio',
      targetId: portfolio.id,
      kind: 'rebalance',
      status: 'posted',
      amount: cash(sum(trades.filter(({ side }) => side === 'buy').map(({ amount }) => amount))),
      currency: portfolio.currency,
      description: DESCRIPTIONS[reason],
      relatedId: id,
    })),
  );
}
