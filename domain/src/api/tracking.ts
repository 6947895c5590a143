import { z } from 'zod';
import { defineCalls } from './call';
import { currency, day, dayInput, decimal, id, idParams, instant, listOf } from './fields';
import { targetType } from './transactions';

export const RANGES = ['1M', '6M', '1Y', 'All'] as const;
export type Range = (typeof RANGES)[number];

const figure = decimal
  .nullable()
  .meta({ description: 'Null when it is undefined, or a price or rate has never been known.' });

const returns = z.object({
  returnAmount: figure,
  returnPct: figure.meta({ description: 'Of the opening value plus all that was paid in.' }),
  twrPct: figure.meta({ description: 'Time-weighted, over the whole period.' }),
  mwrPct: figure.meta({ description: 'Money-weighted.' }),
  mwrIsYearly: z.boolean().meta({ description: 'Nothing under a year is annualised.' }),
});
export type Returns = z.output<typeof returns>;

const breakdown = z
  .object({
    opening: decimal,
    paidIn: decimal,
    withdrawn: decimal,
    market: decimal,
    currency: decimal,
    dividends: decimal,
    interest: decimal,
    tax: decimal,
    fees: decimal,
    incomePaidOut: decimal,
    closing: decimal,
  })
  .meta({ description: 'Signed, so that the other lines add up to `closing` exactly.' });
export type Breakdown = z.output<typeof breakdown>;

const point = z.object({ date: day, value: decimal, invested: decimal });
export type PerformancePoint = z.output<typeof point>;

const performance = returns.extend({
  range: z.enum(RANGES),
  currency,
  value: figure,
  invested: figure.meta({ description: 'Paid in less withdrawn, since the start.' }),
  points: z.array(point),
  breakdown: breakdown.nullable(),
});
export type Performance = z.output<typeof performance>;

const performanceQuery = z.object({
  range: z.enum(RANGES, 'Choose 1M, 6M, 1Y or All.').default('All'),
  from: dayInput.optional().meta({ description: 'The first day counted, in place of `range`.' }),
  to: dayInput.optional().meta({ description: 'The last day counted; today by default.' }),
  maxPoints: z.coerce
    .number()
    .int()
    .min(2)
    .optional()
    .meta({ description: 'Thins the chart, which otherwise has every day.' }),
});
export type PerformanceQuery = z.output<typeof performanceQuery>;

const product = z.object({
  id,
  type: targetType,
  name: z.string(),
  kind: z.enum(['core', 'income', 'reit', 'thematic', 'custom', 'cash', 'brokerage']),
  currency,
  value: figure,
  incomeWaiting: decimal,
  displayValue: figure.meta({ description: 'With waiting income, in the display currency.' }),
  returnAmount: figure,
  returnPct: figure,
  goal: z.object({ category: z.string(), targetAmount: decimal, targetDate: day }).nullable(),
});
export type HomeProduct = z.output<typeof product>;

const home = z.object({
  netWorth: figure,
  currency,
  asOf: instant,
  pricesAsOf: day.nullable().meta({ description: 'The day of the oldest price used.' }),
  ratesAsOf: day.nullable().meta({ description: 'The day of the oldest exchange rate used.' }),
  products: z.array(product),
});
export type Home = z.output<typeof home>;

const month = z.string().regex(/^(19|2[01])\d\d-(0[1-9]|1[0-2])$/, 'Give a month, like 2027-01.');

export const trackingCalls = defineCalls({
  getHome: {
    method: 'GET',
    path: '/home',
    summary: 'Net worth in the display currency, and each account',
    access: 'investor',
    reply: home,
  },
  getHomePerformance: {
    method: 'GET',
    path: '/home/performance',
    summary: 'The chart, returns and breakdown of all accounts together',
    access: 'investor',
    query: performanceQuery,
    reply: performance,
  },
  getPortfolioPerformance: {
    method: 'GET',
    path: '/portfolios/:id/performance',
    summary: "A portfolio's chart, returns and breakdown",
    access: 'investor',
    params: idParams,
    query: performanceQuery,
    reply: performance,
  },
  listMonthlyStatements: {
    method: 'GET',
    path: '/records/statements',
    summary: 'The months that have a statement, newest first',
    access: 'investor',
    reply: listOf(z.object({ month, isComplete: z.boolean() })),
  },
  getMonthlyStatement: {
    method: 'GET',
    path: '/records/statements/:month',
    summary: "A month's statement of all accounts, as a PDF",
    access: 'investor',
    params: z.object({ month }),
    reply: 'file',
  },
  exportActivity: {
    method: 'GET',
    path: '/records/export',
    summary: 'Every movement of cash and units, as CSV',
    access: 'investor',
    query: z.object({
      targetId: id.optional(),
      from: dayInput.optional(),
      to: dayInput.optional(),
    }),
    reply: 'file',
  },
});
