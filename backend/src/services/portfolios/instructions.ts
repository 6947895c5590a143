import { sql, type Selectable } from 'kysely';
import type { RebalanceReason } from '@wealth/domain/api/portfolios';
import { addDays } from '@wealth/domain/days';
import { closeInstant, marketDay } from '@wealth/domain/market/calendar';
import type { Market } from '@wealth/domain/market/markets';
import { fundFacts, fundTargets } from '@wealth/domain/portfolio/targets';
import { isAnyOf, rowsAs } from '../../db/queries';
import type { Schema } from '../../db/schema';
import type { Ctx } from '../../runtime/context';
import type { PortfolioRow } from './records';

export type Instruction = Selectable<Schema['instructions']>;

type Target = Pick<PortfolioRow, 'id' | 'allocation'>;

export type NewInstruction = { portfolio: Target } & Pick<Instruction, 'kind'> &
  Partial<Pick<Instruction, 'amount' | 'transactionId' | 'reason'>>;

/** Ignores holidays, since it only spares the dealing job from looking too early. */
function nextClosingTime(market: Market, now: Date): number {
  const today = marketDay(market, now);
  const close = closeInstant(market, today);
  return (close > now ? close : closeInstant(market, addDays(today, 1))).getTime();
}

/** Queues work for the next close, and returns how much. A portfolio queues one rebalance at most. */
export async function instruct(ctx: Ctx, given: readonly NewInstruction[]): Promise<number> {
  if (given.length === 0) return 0;
  const now = ctx.clock.now();
  const closes = { SG: nextClosingTime('SG', now), US: nextClosingTime('US', now) };
  const rows = given.map(({ portfolio, ...instruction }) => {
    const times = fundTargets(portfolio.allocation).map(
      ({ symbol }) => closes[fundFacts(symbol).market],
    );
    const dueAt = new Date(Math.max(...times)).toISOString();
    return { ...instruction, portfolioId: portfolio.id, dueAt };
  });
  const { numAffectedRows } = await sql`
    insert into instructions (portfolio_id, kind, amount, transaction_id, reason, given_at, due_at)
    select portfolio_id, kind, amount, transaction_id, reason, ${now}, due_at
    from ${rowsAs('i', rows, {
      portfolioId: 'uuid',
      kind: 'text',
      amount: 'numeric',
      transactionId: 'uuid',
      reason: 'text',
      dueAt: 'timestamptz',
    })}
    order by position
    on conflict do nothing
  `.execute(ctx.db);
  return Number(numAffectedRows);
}

export function instructRebalances(
  ctx: Ctx,
  portfolios: readonly Target[],
  reason: RebalanceReason,
): Promise<number> {
  return instruct(
    ctx,
    portfolios.map((portfolio) => ({ portfolio, kind: 'rebalance', reason })),
  );
}

/** Each portfolio's waiting instructions, oldest first. */
export async function readInstructions(
  ctx: Ctx,
  portfolioIds: readonly string[],
): Promise<Map<string, Instruction[]>> {
  const rows = await ctx.db
    .selectFrom('instructions')
    .selectAll()
    .where(isAnyOf('portfolioId', portfolioIds))
    .orderBy('id')
    .execute();
  const queues = new Map(portfolioIds.map((id): [string, Instruction[]] => [id, []]));
  for (const row of rows) queues.get(row.portfolioId)?.push(row);
  return queues;
}

export async function instructionsOf(ctx: Ctx, portfolioId: string): Promise<Instruction[]> {
  return (await readInstructions(ctx, [portfolioId])).get(portfolioId) ?? [];
}

export async function removeInstructions(
  ctx: Ctx,
  instructions: readonly Instruction[],
): Promise<void> {
  if (instructions.length === 0) return;
  const ids = instructions.map(({ id }) => id);
  await ctx.db.deleteFrom('instructions').where(isAnyOf('id', ids)).execute();
}

export function pendingRebalance(queue: readonly Instruction[] = []): RebalanceReason | null {
  return queue.find(({ kind }) => kind === 'rebalance')?.reason ?? null;
}
