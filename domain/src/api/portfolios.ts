import { z } from 'zod';
import { isCoreAsset, PORTFOLIO_TYPES } from '../portfolio/weights';
import { defineCalls } from './call';
import {
  currency,
  day,
  decimal,
  id,
  idParams,
  instant,
  listOf,
  pageQuery,
  secondFactor,
  textInput,
} from './fields';
import { transaction } from './transactions';

export const GOAL_CATEGORIES = ['house', 'education', 'retirement', 'wealth', 'other'] as const;
export type GoalCategory = (typeof GOAL_CATEGORIES)[number];

export const goal = z.object({
  id,
  userId: id,
  name: z.string(),
  category: z.enum(GOAL_CATEGORIES),
  targetAmount: decimal,
  targetDate: day,
  monthlyContribution: decimal,
  glidePath: z.boolean().meta({ description: 'Core only: lower equity as the date nears.' }),
});
export type Goal = z.output<typeof goal>;

export const portfolioType = z.enum(PORTFOLIO_TYPES, 'Choose a type of portfolio.');
export const payoutMode = z.enum(['reinvest', 'payout'], 'Choose to reinvest or to pay out.');
export type PayoutMode = z.output<typeof payoutMode>;

const allocationTarget = z.object({ assetKey: z.string(), weightPct: z.int() });

export const allocationInput = z
  .array(
    z.object({
      assetKey: textInput(16).transform((key) =>
        isCoreAsset(key.toLowerCase()) ? key.toLowerCase() : key.toUpperCase(),
      ),
      weightPct: z.number('Weights must be whole numbers from 0 to 100.'),
    }),
    'Give a list of assets with their weights.',
  )
  .max(100, 'There are too many assets in this list.');

export const portfolio = z.object({
  id,
  userId: id,
  goalId: id,
  type: portfolioType,
  currency,
  status: z.enum(['draft', 'active', 'closing', 'closed']),
  payoutMode: payoutMode.nullable(),
  payoutBankId: id.nullable(),
  allocation: z.array(allocationTarget).meta({ description: 'The targets in force.' }),
  chosenAllocation: z
    .array(allocationTarget)
    .meta({ description: "The user's own weights, which a glide path may have lowered since." }),
  themes: z.array(z.string()),
  createdAt: instant,
});
export type Portfolio = z.output<typeof portfolio>;

export const rebalanceReason = z.enum(['drift', 'quarter', 'edit', 'glide_path', 'staff']);
export type RebalanceReason = z.output<typeof rebalanceReason>;

const assetShift = z.object({
  assetKey: z.string(),
  targetPct: z.int(),
  beforePct: decimal,
  afterPct: decimal,
});
export type AssetShift = z.output<typeof assetShift>;

const fundTrade = z.object({
  fundSymbol: z.string(),
  side: z.enum(['buy', 'sell']),
  units: decimal,
  amount: decimal.meta({ description: "In the portfolio's currency." }),
});
export type FundTrade = z.output<typeof fundTrade>;

/** Worked out at the latest prices. The real trades book at the next close. */
export const rebalancePreview = z.object({
  weights: z.array(assetShift),
  trades: z.array(fundTrade),
});
export type RebalancePreview = z.output<typeof rebalancePreview>;

export const rebalance = rebalancePreview.extend({
  id,
  portfolioId: id,
  reason: rebalanceReason,
  createdAt: instant,
});
export type Rebalance = z.output<typeof rebalance>;

/** Null where a price or an exchange rate has never been known. */
const figure = decimal.nullable();

const holding = z.object({
  portfolioId: id,
  fundSymbol: z.string(),
  name: z.string(),
  assetKey: z.string(),
  units: decimal,
  costBasis: decimal,
  value: figure,
  weightPct: figure,
  targetPct: decimal,
});
export type Holding = z.output<typeof holding>;

export const dividend = z.object({
  id,
  fundSymbol: z.string(),
  name: z.string(),
  exDate: day,
  payDate: day,
  units: decimal,
  perUnit: decimal,
  fundCurrency: currency.meta({
    description: 'Of `perUnit`. The other amounts are in `currency`.',
  }),
  exchangeRate: decimal,
  currency,
  gross: decimal,
  taxPct: decimal,
  tax: decimal,
  net: decimal,
  reinvested: z.boolean(),
});
export type Dividend = z.output<typeof dividend>;

export const portfolioDetail = portfolio.extend({
  goal,
  value: figure,
  invested: figure,
  returnAmount: figure,
  returnPct: figure,
  twrPct: figure,
  mwrPct: figure,
  mwrIsYearly: z.boolean(),
  holdings: z.array(holding),
  assets: z
    .array(z.object({ assetKey: z.string(), targetPct: z.int(), weightPct: figure }))
    .meta({ description: 'Holdings against targets, by the keys of `allocation`.' }),
  cash: decimal.meta({ description: 'All that is not in funds or held for a withdrawal.' }),
  cashAwaitingInvestment: decimal,
  withdrawing: decimal.meta({ description: 'Promised to withdrawals that are not yet paid.' }),
  incomeWaiting: decimal.meta({ description: 'Gathered for payout, and not part of `value`.' }),
  yearlyFundCost: figure,
  expenseRatioPct: decimal,
  pendingRebalance: rebalanceReason.nullable(),
  lastRebalance: rebalance.nullable(),
  dividendsTotal: decimal.meta({ description: 'After tax, since the start.' }),
  dividends: z.array(dividend).meta({ description: 'The latest few.' }),
  pendingTransactions: z.array(transaction),
});
export type PortfolioDetail = z.output<typeof portfolioDetail>;

const allocationBody = z.object({ allocation: allocationInput });

const staffPortfolio = z.object({
  id,
  email: z.string(),
  name: z.string(),
  type: portfolioType,
  currency,
  value: figure,
  driftPct: figure.meta({ description: 'The largest distance of an asset from its target.' }),
  pendingRebalance: rebalanceReason.nullable(),
  lastRebalancedAt: instant.nullable(),
});

export const portfolioCalls = defineCalls({
  getPortfolio: {
    method: 'GET',
    path: '/portfolios/:id',
    summary: 'A portfolio with its goal, returns and holdings',
    access: 'investor',
    params: idParams,
    reply: portfolioDetail,
  },
  previewAllocation: {
    method: 'POST',
    path: '/portfolios/:id/allocation/preview',
    summary: 'The trades that new weights would lead to',
    access: 'investor',
    params: idParams,
    body: allocationBody,
    reply: rebalancePreview,
  },
  updateAllocation: {
    method: 'PUT',
    path: '/portfolios/:id/allocation',
    summary: 'Change the weights of a Core or Custom portfolio; it rebalances at the next close',
    access: 'investor',
    params: idParams,
    body: allocationBody,
    reply: portfolio,
    idempotencyKey: 'optional',
  },
  listRebalances: {
    method: 'GET',
    path: '/portfolios/:id/rebalances',
    summary: 'Rebalances with their reasons, newest first',
    access: 'investor',
    params: idParams,
    query: pageQuery,
    reply: listOf(rebalance),
  },
  listDividends: {
    method: 'GET',
    path: '/portfolios/:id/dividends',
    summary: 'Dividends received, newest first',
    access: 'investor',
    params: idParams,
    query: pageQuery,
    reply: listOf(dividend),
  },
  closePortfolio: {
    method: 'POST',
    path: '/portfolios/:id/close',
    summary: 'Sell everything and pay the proceeds to a bank account',
    access: 'approved',
    params: idParams,
    body: z.object({ bankAccountId: id, secondFactor }),
    reply: portfolio,
    idempotencyKey: 'required',
  },
  listStaffPortfolios: {
    method: 'GET',
    path: '/staff/portfolios',
    summary: 'Active portfolios with their drift',
    access: 'console',
    query: pageQuery.extend({
      search: textInput(120, 0).optional(),
      type: portfolioType.optional(),
    }),
    reply: listOf(staffPortfolio),
  },
  previewStaffRebalance: {
    method: 'GET',
    path: '/staff/portfolios/:id/rebalance',
    summary: 'The trades that a rebalance would make',
    access: 'console',
    params: idParams,
    reply: rebalancePreview,
  },
  postStaffRebalance: {
    method: 'POST',
    path: '/staff/rebalances',
    summary: 'Rebalance portfolios at the next close',
    access: 'console',
    body: z.object({ portfolioIds: z.array(id).min(1, 'Choose a portfolio.').max(500) }),
    reply: z.object({ queued: z.int() }),
    idempotencyKey: 'optional',
  },
  listStaffRebalances: {
    method: 'GET',
    path: '/staff/rebalances',
    summary: 'Booked rebalances, newest first',
    access: 'console',
    query: pageQuery.extend({ reason: rebalanceReason.optional() }),
    reply: listOf(rebalance.extend({ email: z.string(), name: z.string(), currency })),
  },
  getInventory: {
    method: 'GET',
    path: '/staff/inventory',
    summary: "The inventory account's net position in each fund and currency",
    access: 'console',
    reply: z.object({
      funds: z.array(
        z.object({ symbol: z.string(), name: z.string(), units: decimal, currency, value: figure }),
      ),
      cash: z.array(z.object({ currency, amount: decimal })),
    }),
  },
});
