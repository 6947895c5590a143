import type { List, PageQuery } from '@wealth/domain/api/fields';
import type { QuotedInstrument } from '@wealth/domain/api/market';
import { wholeList } from '../db/queries';
import type { Routes } from '../middleware/route';
import type { Ctx } from '../runtime/context';
import { getPriceChart } from '../services/market/charts';
import { addClosure, listClosures, removeClosure } from '../services/market/closures';
import { getInstrumentDetail } from '../services/market/detail';
import { getCollection, getDiscovery, quotedInstruments } from '../services/market/discovery';
import { getFeedHealth } from '../services/market/health';
import { decideHeldClose, listHeldCloses } from '../services/market/heldCloses';
import { readInstruments, setHalt, type ListedInstrument } from '../services/market/instruments';
import { readQuotes, withQuotes } from '../services/market/quotes';
import { searchInstruments } from '../services/market/search';
import { unwatch, watch, watchedSymbols } from '../services/market/watchlist';

const SEARCH_RESULTS = 25;

const done = () => ({ ok: true }) as const;

async function pageOf(
  ctx: Ctx,
  instruments: ListedInstrument[],
  { cursor = 0, limit }: PageQuery,
): Promise<List<QuotedInstrument>> {
  const end = cursor + limit;
  const items = await withQuotes(ctx, instruments.slice(cursor, end));
  return { items, nextCursor: end < instruments.length ? String(end) : null };
}

/** `beforeDayChart` lets a source of prices supply the day's quotes only when they are wanted. */
export function marketRoutes(beforeDayChart?: (ctx: Ctx, symbol: string) => Promise<void>): Routes {
  return {
    listQuotes: async (ctx, { query }) =>
      wholeList([...(await readQuotes(ctx, query.symbols)).values()]),
    async searchInstruments(ctx, { query }) {
      const matches = await searchInstruments(ctx, query.q);
      const listed = matches.filter(({ market }) => market === (query.market ?? market));
      return wholeList(await withQuotes(ctx, listed.slice(0, SEARCH_RESULTS)));
    },
    getInstrument: (ctx, { user, params }) => getInstrumentDetail(ctx, user.id, params.symbol),
    async getPriceChart(ctx, { params, query }) {
      if (query.range === '1D') await beforeDayChart?.(ctx, params.symbol);
      return getPriceChart(ctx, params.symbol, query.range);
    },
    getDiscovery,
    getCollection: (ctx, { params }) => getCollection(ctx, params.key),
    getWatchlist: async (ctx, { user }) =>
      wholeList(await quotedInstruments(ctx, await watchedSymbols(ctx, user.id))),
    watchInstrument: (ctx, { user, params }) => watch(ctx, user.id, params.symbol).then(done),
    unwatchInstrument: (ctx, { user, params }) => unwatch(ctx, user.id, params.symbol).then(done),
  };
}

export const marketStaffRoutes: Routes = {
  getFeedHealth,
  listHeldCloses: (ctx, { query }) => listHeldCloses(ctx, query),
  decideHeldClose: (ctx, { params, body }) =>
    decideHeldClose(ctx, { ...params, ...body }).then(done),
  listClosures,
  addClosure: (ctx, { body }) => addClosure(ctx, body),
  removeClosure: (ctx, { params }) => removeClosure(ctx, params.market, params.date).then(done),
  async listStaffInstruments(ctx, { query }) {
    const instruments = query.search
      ? await searchInstruments(ctx, query.search)
      : [...(await readInstruments(ctx)).values()].sort((a, b) => +b.halted - +a.halted);
    return pageOf(ctx, instruments, query);
  },
  haltInstrument: (ctx, { params, body }) => setHalt(ctx, params.symbol, body.reason).then(done),
  resumeInstrument: (ctx, { params }) => setHalt(ctx, params.symbol, null).then(done),
};
