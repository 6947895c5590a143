import { sql, type Insertable } from 'kysely';
import type { Instrument } from '@wealth/domain/api/market';
import { BUNDLED_INSTRUMENTS } from '@wealth/domain/catalog/instruments';
import { MARKETS } from '@wealth/domain/market/markets';
import { notFound, Refusal } from '@wealth/domain/refusal';
import { rowsAs } from '../../db/queries';
import type { MarketTables } from '../../db/tables/market';
import { inTransaction, type Ctx } from '../../runtime/context';
import { wake } from '../../runtime/jobs';
import { sharedCache } from '../../runtime/sharedCache';

export type ListedInstrument = Instrument & { code: string };
export type Catalogue = ReadonlyMap<string, ListedInstrument>;
export type NewInstrument = Omit<Insertable<MarketTables['instruments']>, 'haltReason'>;

const catalogue = sharedCache<Catalogue>('instruments', async (ctx) => {
  const rows = await ctx.db.selectFrom('instruments').selectAll().orderBy('symbol').execute();
  return new Map(
    rows.map((row) => [
      row.symbol,
      { ...row, currency: MARKETS[row.market].currency, halted: row.haltReason !== null },
    ]),
  );
});

/** Every instrument by symbol, from memory. */
export const readInstruments = catalogue.read;

/** Refuses an unknown symbol: beside `field` where one is given, and else as a 404. */
export async function requireInstrument(
  ctx: Ctx,
  symbol: string,
  field?: string,
): Promise<ListedInstrument> {
  const instrument = (await readInstruments(ctx)).get(symbol);
  if (instrument) return instrument;
  if (!field) throw notFound(symbol);
  throw new Refusal('unknown_symbol', `No instrument has the symbol ${symbol}.`, { field });
}

/** Adds instruments, and updates the descriptions of those that exist. */
export async function saveInstruments(ctx: Ctx, instruments: NewInstrument[]): Promise<void> {
  const { numAffectedRows } = await sql`
    insert into instruments as i (symbol, code, market, name, kind, sector, lot_size, fixed_tick)
    select symbol, code, market, name, kind, sector, lot_size, fixed_tick
    from ${rowsAs('given', instruments, {
      symbol: 'text',
      code: 'text',
      market: 'text',
      name: 'text',
      kind: 'text',
      sector: 'text',
      lotSize: 'int',
      fixedTick: 'numeric',
    })}
    on conflict (symbol) do update
    set name = excluded.name, kind = excluded.kind, sector = excluded.sector, fixed_tick = excluded.fixed_tick
    where i.market = excluded.market
      and (i.name, i.kind, i.sector) is distinct from (excluded.name, excluded.kind, excluded.sector)
  `.execute(ctx.db);
  if (numAffectedRows) catalogue.changed(ctx);
}

export function saveBundledInstruments(ctx: Ctx): Promise<void> {
  return saveInstruments(
    ctx,
    BUNDLED_INSTRUMENTS.map((instrument) => ({
      ...instrument,
      code: instrument.symbol,
      lotSize: MARKETS[instrument.market].lotSize,
    })),
  );
}

/** A null reason lifts the halt. */
export function setHalt(ctx: Ctx, symbol: string, haltReason: string | null): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    await requireInstrument(ctx, symbol);
    await ctx.db
      .updateTable('instruments')
      .set({ haltReason })
      .where('symbol', '=', symbol)
      .execute();
    catalogue.changed(ctx);
    if (haltReason === null) await wake(ctx, 'quotesWanted');
  });
}
