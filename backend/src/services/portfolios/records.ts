import type { Selectable, Updateable } from 'kysely';
import { notFound, Refusal } from '@wealth/domain/refusal';
import type { Region } from '@wealth/domain/regions';
import { isAnyOf } from '../../db/queries';
import type { Schema } from '../../db/schema';
import { inTransaction, type Ctx } from '../../runtime/context';
import { lockAccounts, ownAccount } from '../accounts/accounts';

export type PortfolioRow = Selectable<Schema['portfolios']> & { region: Region };

/** Small enough that a statement never keeps the database, or an investor's lock, for long. */
const CHUNK_SIZE = 500;
/** Chunks in flight on PostgreSQL, so that one is worked out while others are written. */
const LANES = 3;

export function selectPortfolios(ctx: Ctx) {
  return ctx.db
    .selectFrom('portfolios')
    .innerJoin('users', 'users.id', 'portfolios.userId')
    .selectAll('portfolios')
    .select('users.region');
}

export function readPortfolios(ctx: Ctx, ids: readonly string[]): Promise<PortfolioRow[]> {
  return selectPortfolios(ctx).where(isAnyOf('portfolios.id', ids)).execute();
}

export function readPortfolio(ctx: Ctx, id: string): Promise<PortfolioRow> {
  return selectPortfolios(ctx)
    .where('portfolios.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('This portfolio'));
}

/** The user's own portfolio. Anyone else's, or a deleted one, is "not found". */
export async function ownPortfolio(
  ctx: Ctx,
  userId: string,
  id: string,
  { lock = false } = {},
): Promise<PortfolioRow> {
  if (lock) await ownAccount(ctx, userId, { id, type: 'portfolio' }, { lock });
  const portfolio = await readPortfolio(ctx, id);
  if (portfolio.userId !== userId || portfolio.deletedAt) throw notFound('This portfolio');
  return portfolio;
}

export async function updatePortfolios(
  ctx: Ctx,
  ids: readonly string[],
  changes: Updateable<Schema['portfolios']>,
): Promise<void> {
  if (ids.length === 0) return;
  await ctx.db.updateTable('portfolios').set(changes).where(isAnyOf('id', ids)).execute();
}

export function isLeaving({ status }: Pick<PortfolioRow, 'status'>): boolean {
  return status === 'closing' || status === 'closed';
}

export function closedRefusal({ status }: Pick<PortfolioRow, 'status'>): Refusal {
  const state = status === 'closing' ? 'is being closed' : 'is closed';
  return new Refusal('portfolio_closed', `This portfolio ${state}.`);
}

export function idsOf(rows: readonly { id: string }[]): string[] {
  return rows.map(({ id }) => id);
}

function* chunksOf<Item>(items: readonly Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += CHUNK_SIZE) {
    yield items.slice(start, start + CHUNK_SIZE);
  }
}

/**
 * Works through accounts a chunk at a time, each chunk locked and committed on its own.
 * One that fails does not hold back the others; its error is thrown at the end.
 */
export async function inLockedChunks(
  ctx: Ctx,
  accountIds: readonly string[],
  work: (ctx: Ctx, accountIds: string[]) => Promise<void>,
): Promise<void> {
  const failures: unknown[] = [];
  const chunks = chunksOf(accountIds);
  async function lane(): Promise<void> {
    for (const chunk of chunks) {
      await inTransaction(ctx, async (ctx) => {
        await lockAccounts(ctx, chunk);
        await work(ctx, chunk);
      }).catch((error: unknown) => failures.push(error));
    }
  }
  await Promise.all(Array.from({ length: ctx.config.DATABASE_URL ? LANES : 1 }, lane));
  if (failures.length > 0) throw failures[0];
}
