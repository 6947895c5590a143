import { sql } from 'kysely';
import type { Performance } from '@wealth/domain/api/tracking';
import type { User } from '@wealth/domain/api/user';
import { addDays, type Day } from '@wealth/domain/days';
import { isCurrency, type Currency } from '@wealth/domain/money';
import type { Book } from '@wealth/domain/returns/combine';
import { performanceOf, type Scope } from '@wealth/domain/returns/performance';
import type { Ctx } from '../../runtime/context';
import { startOfDay } from '../tracking/calendar';
import { everyDayOf, readHistories } from '../tracking/history';
import {
  figureOf,
  HELD_COLUMNS,
  partsOf,
  readPricing,
  type AccountAssets,
} from '../tracking/valuation';
import { readMovements, type Movement } from './movements';

export type PeriodFigures = ReturnType<typeof performanceOf> & Pick<Performance, 'currency'>;

export interface StatementHolding {
  symbol: string;
  name: string;
  units: string;
  price: string | null;
  priceCurrency: Currency;
  value: string | null;
}

/** One account in one currency. `figures` is null where a price or a rate is missing. */
export interface AccountStatement {
  name: string;
  type: AccountAssets['type'];
  currency: Currency;
  figures: PeriodFigures | null;
  holdings: StatementHolding[];
  cash: string;
  incomeWaiting: string;
  movements: Movement[];
}

/** Summed from the journal, since balances know only the present. */
function readAssetsAt(ctx: Ctx, userId: string, at: Date, isNow: boolean) {
  return sql<AccountAssets & { id: string; name: string }>`
    select a.id, a.name, a.type, a.currency, (
      select json_agg(json_build_array(asset, amount::text, income::text, cost::text,
        coalesce(quoted.price, closed.close)::text, closed.date) order by asset)
      from (
        select ${HELD_COLUMNS}
        from journal_lines where account_id = a.id and effective_at <= ${at}
        group by asset having sum(amount) <> 0
      ) held
      left join close_as_of(asset, ${at}) closed on true
      left join price_as_of(asset, ${at}) quoted on ${isNow} and a.type = 'brokerage'
    ) as assets
    from accounts a where user_id = ${userId} order by a.type desc, a.created_at
  `.execute(ctx.db);
}

/** Net worth, and each account that held or moved anything, from one day to another. */
export async function readStatementFigures(
  ctx: Ctx,
  user: User,
  { from, to }: { from: Day; to: Day },
): Promise<{ total: PeriodFigures | null; accounts: AccountStatement[] }> {
  const histories = await readHistories(ctx, sql`a.user_id = ${user.id}`);
  const end = new Date(startOfDay(user.region, addDays(to, 1)) - 1);
  const isNow = end >= histories.now;
  const pricing = { ...(await readPricing(ctx)), now: isNow ? histories.now : end };
  const { rows } = await readAssetsAt(ctx, user.id, pricing.now, isNow);
  const movements = await readMovements(ctx, user, { from, to });

  function figuresOf(books: (Book[] | null)[], currency: Currency, scope: Scope) {
    const days = everyDayOf(books, currency, user.region, histories);
    const period = { openingDay: addDays(from, -1), lastDay: to };
    return days && { currency, ...performanceOf(days, period, scope, 2) };
  }

  const accounts = rows.flatMap((account) => {
    const books = histories.accounts.find(({ id }) => id === account.id)?.books ?? null;
    const parts = partsOf(account, pricing).map((part, index) => {
      const [, units = '0', , , price = null] = account.assets?.[index] ?? [];
      return { ...part, units, price };
    });
    return (books ?? [{ currency: account.currency, days: [] }]).map((book): AccountStatement => {
      const { currency } = book;
      const own = parts.filter((part) => part.currency === currency);
      const money = own.find((part) => part.asset === currency);
      const isInBook = ({ cash, holding }: Movement): boolean =>
        account.type !== 'brokerage' ||
        currency === (cash?.currency ?? pricing.instruments.get(holding?.symbol ?? '')?.currency);
      return {
        name: account.name,
        type: account.type,
        currency,
        figures: figuresOf([books && [book]], currency, 'account'),
        holdings: own
          .filter((part) => !isCurrency(part.asset))
          .map(({ asset, units, price, ownCurrency, value }) => ({
            symbol: asset,
            name: pricing.instruments.get(asset)?.name ?? '',
            units,
            price,
            priceCurrency: ownCurrency,
            value: figureOf(value),
          })),
        cash: figureOf(money?.value ?? null) ?? '0.00',
        incomeWaiting: figureOf(money?.income ?? null) ?? '0.00',
        movements: movements.filter((each) => each.accountId === account.id && isInBook(each)),
      };
    });
  });

  const allBooks = histories.accounts.map(({ books }) => books);
  return {
    total: figuresOf(allBooks, user.displayCurrency, 'netWorth'),
    accounts: accounts.filter(
      (each) =>
        each.movements.length + each.holdings.length > 0 ||
        each.cash !== '0.00' ||
        each.incomeWaiting !== '0.00',
    ),
  };
}
