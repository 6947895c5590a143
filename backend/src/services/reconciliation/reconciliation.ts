import { sql, type RawBuilder } from 'kysely';
import type { List } from '@wealth/domain/api/fields';
import type {
  BankBalance,
  Difference,
  DifferenceQuery,
  Reconciliation,
} from '@wealth/domain/api/statements';
import { cash, CURRENCIES, dec, sum } from '@wealth/domain/money';
import { Refusal } from '@wealth/domain/refusal';
import { regionDay } from '@wealth/domain/regions';
import { textOrAmount } from '../../db/textOrAmount';
import { inTransaction, type Ctx } from '../../runtime/context';
import { startImport } from '../statements/import';
import { createPreview } from '../statements/upload';
import { COUNTED_LINES, DIFFERENCES, LATEST_BALANCES } from './differences';

interface Figure {
  figure: 'bank' | 'suspense' | 'differences';
  currency: string;
  count: number;
  amount: string;
}

/** These queries join whole tables. With stale statistics the planner would loop over one for each row of another. */
function scan<Row>(ctx: Ctx, query: RawBuilder<Row>): Promise<{ rows: Row[] }> {
  return inTransaction(ctx, async (ctx) => {
    await sql`select set_config('enable_nestloop', 'off', true), set_config('jit', 'off', true)`.execute(
      ctx.db,
    );
    return query.execute(ctx.db);
  });
}

export async function reconcile(ctx: Ctx): Promise<Reconciliation[]> {
  // One statement, so that the ledger and its differences are of the same moment.
  const figures = await scan(
    ctx,
    sql<Figure>`
    select pocket as figure, asset as currency, count(*), sum(amount) as amount
    from journal_lines where pocket in ('bank', 'suspense') group by pocket, asset
    union all
    select 'differences', currency, count(*), sum(amount) from ${DIFFERENCES} d group by currency
  `,
  );
  const balances = await sql<BankBalance>`select * from ${LATEST_BALANCES} b`.execute(ctx.db);

  return CURRENCIES.map((currency) => {
    const figure = (name: Figure['figure']) =>
      figures.rows.find((row) => row.figure === name && row.currency === currency) ?? {
        count: 0,
        amount: '0',
      };
    const accounts = balances.rows.filter((row) => row.currency === currency);
    const bank = accounts.length ? sum(accounts.map(({ amount }) => amount)) : null;
    const ledger = dec(0).minus(figure('bank').amount);
    const differences = figure('differences');
    return {
      currency,
      accounts,
      ledger: cash(ledger),
      suspense: cash(figure('suspense').amount),
      bank: bank && cash(bank),
      differenceCount: differences.count,
      explained: cash(differences.amount),
      unexplained: bank && cash(bank.minus(ledger).minus(differences.amount)),
    };
  });
}

/** The cursor is an offset, since differences are worked out and not stored. */
export async function listDifferences(
  ctx: Ctx,
  { currency, kind, search, cursor = 0, limit }: DifferenceQuery,
): Promise<List<Difference>> {
  const { rows } = await scan(
    ctx,
    sql<Difference>`
    select * from ${DIFFERENCES} d
    where currency = coalesce(${currency ?? null}, currency) and kind = coalesce(${kind ?? null}, kind)
      and ${search ? textOrAmount(search, ['text'], 'amount') : sql`true`}
    order by date desc, id limit ${limit + 1} offset ${cursor}
  `,
  );
  return {
    items: rows.slice(0, limit),
    nextCursor: rows.length > limit ? String(cursor + limit) : null,
  };
}

/** Accounts whose imported lines do not add up to their balance, which needs no pass over the ledger. */
export async function countAccountsWithGaps(ctx: Ctx): Promise<number> {
  const { rows } = await scan(
    ctx,
    sql`
    select from (
      select region, currency, amount from ${LATEST_BALANCES} b
      union all
      select region, currency, -amount from ${COUNTED_LINES} l where date <= balance_date
    ) parts group by region, currency having sum(amount) <> 0
  `,
  );
  return rows.length;
}

/** An opening balance becomes a line of its own, for staff to say whose money it is. */
export function recordBankBalance(
  ctx: Ctx,
  { isOpening, ...balance }: BankBalance & { isOpening?: boolean },
): Promise<void> {
  const { region, currency, date, amount } = balance;
  if (date > regionDay(ctx.clock.now(), region)) {
    throw new Refusal('future_date', 'Choose today or an earlier day.', { field: 'date' });
  }
  return inTransaction(ctx, async (ctx) => {
    await ctx.db.insertInto('bankBalances').values(balance).execute();
    if (!isOpening || dec(amount).eq(0)) return;
    const text = `Opening balance of the ${region} account`;
    const entry = {
      line: 1,
      date,
      amount,
      currency,
      text,
      payer: null,
      bankId: null,
      isReversal: false,
    };
    const statement = { format: 'Typed in', entries: [entry], balances: [], unbookedCount: 0 };
    const { id } = await createPreview(ctx, statement, { fileName: 'Opening balance', region });
    await startImport(ctx, id);
  });
}
