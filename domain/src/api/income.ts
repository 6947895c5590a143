import { z } from 'zod';
import { defineCalls } from './call';
import {
  currency,
  day,
  dayInput,
  decimal,
  decimalInput,
  done,
  id,
  idParams,
  listOf,
  pageQuery,
  symbolInput,
  textInput,
} from './fields';
import { dividend, payoutMode, portfolio } from './portfolios';
import { transaction } from './transactions';

/** `id` is the payout's transaction. */
const payout = transaction.extend({ bankLabel: z.string() });
export type Payout = z.output<typeof payout>;

const incomeTotals = z.object({ gross: decimal, tax: decimal, net: decimal });

const incomeMonth = z.object({
  month: day.meta({ description: 'The first day of the month.' }),
  declared: decimal.meta({ description: 'Received already, or announced by the fund.' }),
  estimated: decimal,
});
export type IncomeMonth = z.output<typeof incomeMonth>;

const income = z.object({
  portfolioId: id,
  name: z.string(),
  status: portfolio.shape.status,
  currency,
  payoutMode,
  payoutBankId: id.nullable(),
  bankLabel: z.string().nullable(),
  netYieldPct: decimal,
  minimumPayout: decimal,
  waiting: decimal,
  onItsWay: decimal,
  totalPaid: decimal,
  totalReinvested: decimal,
  nextPayout: z
    .object({ date: day, amount: decimal, isEstimate: z.boolean() })
    .nullable()
    .meta({ description: 'The first payout day by which the minimum should have gathered.' }),
  failedPayout: payout.nullable().meta({ description: 'One whose money still waits.' }),
  calendar: z.array(incomeMonth),
});
export type Income = z.output<typeof income>;

const taxYearQuery = z.object({
  year: z.coerce.number().int().min(1970).max(2199).optional().meta({
    description: 'The year in which the tax year starts. The default is the current one.',
  }),
});

const taxYear = z.object({ year: z.int(), label: z.string(), from: day, to: day });

const incomeStatement = taxYear.extend({
  years: z.array(taxYear),
  accounts: z.array(
    incomeTotals.extend({
      accountId: id,
      name: z.string(),
      currency,
      funds: z.array(incomeTotals.extend({ fundSymbol: z.string(), name: z.string() })),
    }),
  ),
  totals: z.array(incomeTotals.extend({ currency })),
});
export type IncomeStatement = z.output<typeof incomeStatement>;

const distribution = z.object({
  id,
  symbol: z.string(),
  name: z.string(),
  kind: z.enum(['dividend', 'split']),
  exDate: day,
  payDate: day.nullable(),
  value: decimal,
  currency,
  status: z.enum(['draft', 'announced', 'entitled', 'posted']),
});
export type Distribution = z.output<typeof distribution>;

const distributionPreview = distribution.extend({
  holders: z.int(),
  units: decimal,
  totals: z.array(incomeTotals.extend({ currency, holders: z.int() })),
});
export type DistributionPreview = z.output<typeof distributionPreview>;

export const newDistribution = z.object({
  symbol: symbolInput,
  kind: z.enum(['dividend', 'split'], 'Choose a dividend or a split.'),
  exDate: dayInput,
  payDate: dayInput.optional(),
  value: decimalInput({ places: 8, min: '0.00000001', max: '100000' }),
});

export type NewDistribution = z.output<typeof newDistribution>;

export const incomeCalls = defineCalls({
  getIncomeTerms: {
    method: 'GET',
    path: '/income/terms',
    summary: "The tax on US-listed funds in the caller's region, and the smallest payout",
    access: 'investor',
    reply: z.object({ usTaxPct: decimal, minimumPayout: decimal }),
  },
  getIncome: {
    method: 'GET',
    path: '/portfolios/:id/income',
    summary: "An Income portfolio's next payout, totals and 12-month calendar",
    access: 'investor',
    params: idParams,
    reply: income,
  },
  updatePayoutSettings: {
    method: 'PUT',
    path: '/portfolios/:id/payout',
    summary: 'Reinvest income, or pay it to a verified bank account',
    access: 'investor',
    params: idParams,
    body: z.object({ payoutMode, payoutBankId: id.nullish() }),
    reply: portfolio,
  },
  listPayouts: {
    method: 'GET',
    path: '/portfolios/:id/payouts',
    summary: 'Payouts, newest first',
    access: 'investor',
    params: idParams,
    query: pageQuery,
    reply: listOf(payout),
  },
  getPayout: {
    method: 'GET',
    path: '/payouts/:id',
    summary: 'A payout with the dividends that it is made of',
    access: 'investor',
    params: idParams,
    reply: payout.extend({
      ...incomeTotals.shape,
      dividends: z.array(dividend),
      canResend: z.boolean(),
      canChangeBank: z.boolean(),
    }),
  },
  resendPayout: {
    method: 'POST',
    path: '/payouts/:id/resend',
    summary: "Send a failed payout again, to the portfolio's bank account",
    access: 'approved',
    params: idParams,
    reply: payout,
    idempotencyKey: 'required',
  },
  getIncomeStatement: {
    method: 'GET',
    path: '/income/statement',
    summary: 'Dividends and withholding tax of one tax year, over all accounts',
    access: 'investor',
    query: taxYearQuery,
    reply: incomeStatement,
  },
  downloadIncomeStatement: {
    method: 'GET',
    path: '/income/statement.pdf',
    summary: 'The same statement as a PDF',
    access: 'investor',
    query: taxYearQuery,
    reply: 'file',
  },
  listDistributions: {
    method: 'GET',
    path: '/staff/distributions',
    summary: 'Dividends and splits',
    access: 'console',
    query: pageQuery.extend({
      search: textInput(40, 0).optional(),
      status: distribution.shape.status.optional(),
    }),
    reply: listOf(distribution),
  },
  declareDistribution: {
    method: 'POST',
    path: '/staff/distributions',
    summary: 'Declare a dividend or a split, as a draft to preview and post',
    access: 'console',
    body: newDistribution,
    reply: distribution,
    idempotencyKey: 'optional',
  },
  previewDistribution: {
    method: 'GET',
    path: '/staff/distributions/:id',
    summary: 'Who is entitled, and the gross, tax and net in each currency',
    access: 'console',
    params: idParams,
    reply: distributionPreview,
  },
  discardDistribution: {
    method: 'DELETE',
    path: '/staff/distributions/:id',
    summary: 'Discard a draft',
    access: 'console',
    params: idParams,
    reply: done,
  },
  postDistribution: {
    method: 'POST',
    path: '/staff/distributions/:id/post',
    summary:
      'Post a draft: each entitled holder is credited once, on its date or now if that has passed',
    access: 'console',
    params: idParams,
    reply: distributionPreview,
  },
});
