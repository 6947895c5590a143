import { sql } from 'kysely';
import type { Income } from '@wealth/domain/api/income';
import { addMonths, endOfMonth, startOfMonth } from '@wealth/domain/days';
import {
  estimateDividends,
  firstPayable,
  incomeCalendar,
  nextPayoutDay,
  type DatedIncome,
} from '@wealth/domain/income/calendar';
import { incomeYield } from '@wealth/domain/income/yield';
import { firstBusinessDayOfMonth } from '@wealth/domain/market/calendar';
import { cash, dec, type Decimal } from '@wealth/domain/money';
import {
  afterTrades,
  planPurchase,
  stakeValue,
  type Stake,
} from '@wealth/domain/portfolio/dealing';
import { fundFacts } from '@wealth/domain/portfolio/targets';
import { regionDay } from '@wealth/domain/regions';
import { isAnyOf } from '../../db/queries';
import type { Ctx } from '../../runtime/context';
import { dividendCalculator } from '../distributions/amounts';
import { selectOwed } from '../distributions/dividends';
import { dividendsOf, dividendTotals } from '../distributions/history';
import { labelOf } from '../funding/bankAccounts';
import { amountIn, balancesOf, type Balance } from '../ledger/balances';
import { readGoal } from '../portfolios/goals';
import { readLatestPrices } from '../portfolios/prices';
import { isLeaving, ownPortfolio, type PortfolioRow } from '../portfolios/records';
import { isHeld, positionsOf, priced } from '../portfolios/stakes';
import { readSettings } from '../settings/settings';
import { readPayout } from './history';
import { readPayoutBanks } from './payouts';
import { notIncomeRefusal } from './settings';

/** What will be held once the cash that waits is invested, so that a first deposit has an outlook. */
async function comingStakes(
  ctx: Ctx,
  portfolio: PortfolioRow,
  balances: Balance[],
): Promise<Stake[]> {
  if (isLeaving(portfolio)) return [];
  const positions = positionsOf(portfolio, balances);
  const symbols = positions.map(({ symbol }) => symbol);
  const stakes = priced(positions, portfolio.currency, await readLatestPrices(ctx, symbols));
  if (!stakes) return [];
  const spare = amountIn(balances, portfolio.currency, 'available');
  return afterTrades(stakes, planPurchase(stakes, spare)).filter(isHeld);
}

/** Dividends still to be credited, by pay date: those that funds have announced, and estimates beyond them. */
async function comingDividends(
  ctx: Ctx,
  portfolio: PortfolioRow,
  stakes: Stake[],
  usTaxPct: string,
) {
  const { id, region, currency } = portfolio;
  const now = ctx.clock.now();
  const today = regionDay(now, region);
  const calculate = await dividendCalculator(ctx);
  const owed = await selectOwed(ctx).where('d.accountId', '=', id).execute();
  const actions = await ctx.db
    .selectFrom('corporateActions')
    .select(['symbol', 'value', 'exAt', 'payDate'])
    .where(
      isAnyOf(
        'symbol',
        stakes.map(({ symbol }) => symbol),
      ),
    )
    .where('kind', '=', 'dividend')
    .where((is) => is.between('payDate', addMonths(today, -12), addMonths(today, 13)))
    .orderBy('payDate')
    .execute();

  const declared: DatedIncome[] = owed.map((each) => ({
    date: regionDay(each.payAt, region),
    net: calculate(each).credited.net,
  }));
  const estimated: DatedIncome[] = [];
  for (const stake of stakes) {
    const { symbol, units } = stake;
    const own = actions.filter((action) => action.symbol === symbol);
    for (const { value: perUnit, payDate } of own.filter(({ exAt }) => exAt > now.toISOString())) {
      const holder = { region, accountType: 'portfolio', accountCurrency: currency } as const;
      const { market } = fundFacts(symbol);
      const { credited } = calculate({ ...holder, market, units: units.toFixed(), perUnit });
      declared.push({ date: payDate, net: credited.net });
    }
    const source = { symbol, value: stakeValue(stake), lastPayDate: own.at(-1)?.payDate ?? null };
    estimated.push(...estimateDividends(source, usTaxPct, today));
  }
  return { declared, estimated };
}

/** In payout mode by the month in which income is sent, and else by the month in which it is credited. */
async function calendarOf(
  ctx: Ctx,
  portfolio: PortfolioRow,
  { declared, estimated }: Record<'declared' | 'estimated', DatedIncome[]>,
  waiting: Decimal,
) {
  const { id, region, payoutMode } = portfolio;
  const today = regionDay(ctx.clock.now(), region);
  if (payoutMode === 'payout') {
    const sent = ({ date, net }: DatedIncome): DatedIncome => ({
      date: nextPayoutDay(region, date > today ? date : today),
      net,
    });
    const known = [{ date: today, net: waiting }, ...declared];
    // An estimate's day is a guess, so it does not get to catch its own month's payout.
    const guessed = estimated.map(({ date, net }) => ({ date: endOfMonth(date), net }));
    return incomeCalendar(nextPayoutDay(region, today), known.map(sent), guessed.map(sent));
  }
  const received = await dividendsOf(ctx, id)
    .where('a.payDate', '>=', startOfMonth(today))
    .execute();
  const thisMonth = received.map(({ payDate, net }) => ({ date: payDate, net: dec(net) }));
  return incomeCalendar(today, [...thisMonth, ...declared], estimated);
}

export async function getIncome(ctx: Ctx, userId: string, id: string): Promise<Income> {
  const portfolio = await ownPortfolio(ctx, userId, id);
  const { payoutMode, region, currency, failedPayoutId } = portfolio;
  if (!payoutMode) throw notIncomeRefusal();
  const { usDividendTaxPct, minimumPayout } = await readSettings(ctx);
  const balances = await balancesOf(ctx, id);
  const waiting = amountIn(balances, currency, 'income');
  const stakes = await comingStakes(ctx, portfolio, balances);
  const coming = await comingDividends(ctx, portfolio, stakes, usDividendTaxPct[region]);
  const calendar = await calendarOf(ctx, portfolio, coming, waiting);
  const paysMonthly = payoutMode === 'payout' && !isLeaving(portfolio);
  const next = paysMonthly ? firstPayable(calendar, minimumPayout) : null;
  const bank = payoutMode === 'payout' && (await readPayoutBanks(ctx, [portfolio]))(portfolio);
  const { totalPaid } = await ctx.db
    .selectFrom('transactions')
    .select(sql<string>`coalesce(sum(amount), 0.00)`.as('totalPaid'))
    .where((is) => is.and({ targetId: id, kind: 'payout', status: 'paid' }))
    .executeTakeFirstOrThrow();

  return {
    portfolioId: id,
    name: (await readGoal(ctx, portfolio.goalId)).name,
    status: portfolio.status,
    currency,
    payoutMode,
    payoutBankId: portfolio.payoutBankId,
    bankLabel: bank ? labelOf(bank) : null,
    netYieldPct: cash(incomeYield(usDividendTaxPct[region]).netPct),
    minimumPayout,
    waiting: cash(waiting),
    onItsWay: cash(amountIn(balances, currency, 'income_held')),
    totalPaid,
    totalReinvested: (await dividendTotals(ctx, id)).reinvested,
    nextPayout: next && {
      date: firstBusinessDayOfMonth(region, next.month),
      amount: cash(next.amount),
      isEstimate: next.isEstimate,
    },
    failedPayout: failedPayoutId ? await readPayout(ctx, userId, failedPayoutId) : null,
    calendar: calendar.map(({ month, declared, estimated }) => ({
      month,
      declared: cash(declared),
      estimated: cash(estimated),
    })),
  };
}
