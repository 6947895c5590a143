import { z } from 'zod';
import { ORDER_STATUSES } from '../brokerage/orderState';
import { FREQUENCIES } from '../recurrence';
import { defineCalls } from './call';
import {
  cashInput,
  currency,
  day,
  decimal,
  decimalInput,
  done,
  id,
  idParams,
  instant,
  listOf,
  pageQuery,
  secondFactor,
  symbolInput,
  textInput,
  unitsInput,
} from './fields';
import { conversion } from './funding';

const market = z.enum(['SG', 'US']);
const side = z.enum(['buy', 'sell'], 'Choose buy or sell.');
const orderType = z.enum(['market', 'limit'], 'Choose a market or a limit order.');
const orderStatus = z.enum(ORDER_STATUSES);
const tradingCurrency = z.enum(['USD', 'SGD'], 'Choose USD or SGD.');
export type TradingCurrency = z.output<typeof tradingCurrency>;

const brokerageAccount = z.object({
  id,
  userId: id,
  cashUsd: decimal,
  cashSgd: decimal,
  availableUsd: decimal,
  availableSgd: decimal,
  freeTradesUsedMonth: z.int(),
  freeTradesRemaining: z.int().meta({ description: 'Neither used nor reserved by an open order.' }),
  monthKey: z.string(),
  createdAt: instant,
});
export type BrokerageAccount = z.output<typeof brokerageAccount>;

const brokerageTerms = z.object({
  tradingAvailable: z.boolean(),
  fees: z.object({ freeUsTradesPerMonth: z.int(), usFlatFee: decimal, sgMinimumFee: decimal }),
  entityName: z.string(),
  protectionNotice: z.string(),
});
export type BrokerageTerms = z.output<typeof brokerageTerms>;

export const orderRequest = z.object({
  symbol: symbolInput,
  side,
  type: orderType,
  qty: unitsInput.nullish(),
  notional: cashInput().nullish(),
  limitPrice: decimalInput({ places: 4, min: '0.0001', max: '9999999' }).nullish(),
});
export type OrderRequest = z.output<typeof orderRequest>;

const orderPreview = z.object({
  estimatedQty: decimal,
  fee: decimal,
  freeTradesRemaining: z.int().meta({ description: 'Before this order.' }),
  usesFreeTrade: z.boolean(),
  currency: tradingCurrency,
  price: decimal.meta({ description: 'The limit price, or else the quote.' }),
  amount: decimal.meta({ description: 'Before the fee.' }),
  total: decimal.meta({ description: 'Paid for a buy, received for a sale.' }),
  hold: decimal.meta({ description: 'Cash for a buy, shares for a sale.' }),
  shortfall: decimal.nullable().meta({ description: 'Cash missing. The order would be rejected.' }),
  waitsFor: z.enum(['opening', 'price']).nullable(),
  warning: z.string().nullable(),
});
export type OrderPreview = z.output<typeof orderPreview>;

const order = z.object({
  id,
  accountId: id,
  symbol: z.string(),
  market,
  currency: tradingCurrency,
  side,
  type: orderType,
  qty: decimal.nullable(),
  notional: decimal.nullable(),
  limitPrice: decimal.nullable(),
  fee: decimal.meta({
    description: 'As previewed while the order works; as charged once it ends.',
  }),
  status: orderStatus,
  rejectReason: z.string().nullable().meta({ description: 'Why it was rejected or cancelled.' }),
  filledQty: decimal,
  filledAmount: decimal,
  avgFillPrice: decimal.nullable(),
  feeCharged: decimal,
  held: decimal.meta({ description: 'Cash for a buy, shares for a sale.' }),
  usesFreeTrade: z.boolean(),
  planId: id.nullable(),
  queuedUntil: instant.nullable(),
  expiresAt: instant,
  cancelRequestedAt: instant.nullable(),
  endedAt: instant.nullable(),
  createdAt: instant,
});
export type Order = z.output<typeof order>;

const orderDetail = order.extend({
  name: z.string(),
  fills: z.array(
    z.object({ id: z.string(), qty: decimal, price: decimal, amount: decimal, at: instant }),
  ),
});
export type OrderDetail = z.output<typeof orderDetail>;

const gains = z.object({
  currency,
  cost: decimal.nullable(),
  value: decimal.nullable(),
  unrealisedGain: decimal.nullable(),
  unrealisedPct: decimal.nullable(),
  realisedGain: decimal.nullable(),
});
export type Gains = z.output<typeof gains>;

const position = gains.extend({
  accountId: id,
  symbol: z.string(),
  name: z.string(),
  qty: decimal,
  availableQty: decimal,
  avgCost: decimal,
  price: decimal.nullable(),
  display: gains.meta({ description: "In the display currency, at each trade's own rate." }),
});
export type Position = z.output<typeof position>;

const positions = listOf(position).extend({
  total: gains.meta({ description: 'In the display currency, sold-out positions included.' }),
});
export type Positions = z.output<typeof positions>;

const conversionRequest = z.object({
  from: tradingCurrency,
  amount: cashInput(),
  shownRate: z
    .string()
    .regex(/^\d{1,9}(\.\d{1,40})?$/, 'This is not a rate.')
    .optional(),
});
export type ConversionRequest = z.output<typeof conversionRequest>;

const planFields = z.object({
  symbol: symbolInput,
  amount: cashInput('1'),
  frequency: z.enum(FREQUENCIES, 'Choose weekly or monthly.'),
  dayOfRun: z.int('Choose a day.').min(1, 'Choose a day.').max(31, 'Choose a day from 1 to 31.'),
});
export const autoInvestRequest = planFields.refine(
  (plan) => plan.frequency === 'monthly' || plan.dayOfRun <= 7,
  { path: ['dayOfRun'], error: 'Choose a day of the week, from 1 (Monday) to 7.' },
);
export type AutoInvestRequest = z.output<typeof autoInvestRequest>;

const planStatus = z.enum(['active', 'paused'], 'Choose active or paused.');

const autoInvestPlan = z.object({
  id,
  accountId: id,
  symbol: z.string(),
  currency: tradingCurrency,
  amount: decimal,
  frequency: z.enum(FREQUENCIES),
  dayOfRun: z.int(),
  status: planStatus,
  nextRunDate: day,
  lastRun: z
    .object({ date: day, orderId: id.nullable(), skipReason: z.string().nullable() })
    .nullable(),
  createdAt: instant,
});
export type AutoInvestPlan = z.output<typeof autoInvestPlan>;

const orderFilter = pageQuery.extend({
  status: z.enum([...ORDER_STATUSES, 'working']).optional(),
  symbol: symbolInput.optional(),
});
export type OrderFilter = z.output<typeof orderFilter>;

export const brokerageCalls = defineCalls({
  getBrokerageTerms: {
    method: 'GET',
    path: '/brokerage/terms',
    summary: 'Fees, the protection notice, and whether trading is available',
    access: 'trader',
    reply: brokerageTerms,
  },
  openBrokerage: {
    method: 'POST',
    path: '/brokerage',
    summary: 'Open the brokerage account, or return the one that is open',
    access: 'approvedTrader',
    reply: brokerageAccount,
  },
  getBrokerage: {
    method: 'GET',
    path: '/brokerage',
    summary: 'Cash and free trades',
    access: 'trader',
    reply: brokerageAccount,
  },
  getConversionRate: {
    method: 'GET',
    path: '/brokerage/rate',
    summary: 'The rate at which USD and SGD convert now',
    access: 'trader',
    query: z.object({ from: tradingCurrency }),
    reply: conversion.omit({ fromAmount: true, toAmount: true }),
  },
  convertCash: {
    method: 'POST',
    path: '/brokerage/conversions',
    summary: 'Convert between USD and SGD, with no spread',
    access: 'approvedTrader',
    idempotencyKey: 'required',
    body: conversionRequest,
    reply: conversion,
  },
  previewOrder: {
    method: 'POST',
    path: '/orders/preview',
    summary: 'What an order would cost, by the rules that place it',
    access: 'trader',
    body: orderRequest,
    reply: orderPreview,
  },
  placeOrder: {
    method: 'POST',
    path: '/orders',
    summary: 'Place an order. With `expectedFee`, it is refused if the fee differs',
    access: 'approvedTrader',
    idempotencyKey: 'required',
    body: orderRequest.extend({ expectedFee: cashInput('0').optional(), secondFactor }),
    reply: order,
  },
  cancelOrder: {
    method: 'POST',
    path: '/orders/:id/cancel',
    summary: 'Cancel what has not yet filled',
    access: 'trader',
    params: idParams,
    reply: order,
  },
  listOrders: {
    method: 'GET',
    path: '/orders',
    summary: 'Orders, newest first',
    access: 'trader',
    query: orderFilter,
    reply: listOf(order),
  },
  getOrder: {
    method: 'GET',
    path: '/orders/:id',
    summary: 'One order with its fills',
    access: 'trader',
    params: idParams,
    reply: orderDetail,
  },
  getTradeConfirmation: {
    method: 'GET',
    path: '/orders/:id/confirmation',
    summary: 'The trade confirmation of an order that has traded, as a PDF',
    access: 'trader',
    params: idParams,
    reply: 'file',
  },
  listPositions: {
    method: 'GET',
    path: '/positions',
    summary: 'Positions with average cost and gains',
    access: 'trader',
    query: z.object({ include: z.literal('sold').optional() }),
    reply: positions,
  },
  listAutoInvestPlans: {
    method: 'GET',
    path: '/auto-invest',
    summary: 'Recurring buys',
    access: 'trader',
    reply: listOf(autoInvestPlan),
  },
  createAutoInvestPlan: {
    method: 'POST',
    path: '/auto-invest',
    summary: 'Start a recurring buy',
    access: 'approvedTrader',
    idempotencyKey: 'optional',
    body: autoInvestRequest.safeExtend({ secondFactor }),
    reply: autoInvestPlan,
  },
  updateAutoInvestPlan: {
    method: 'PATCH',
    path: '/auto-invest/:id',
    summary: 'Pause or resume a recurring buy',
    access: 'trader',
    params: idParams,
    body: z.object({ status: planStatus }),
    reply: autoInvestPlan,
  },
  deleteAutoInvestPlan: {
    method: 'DELETE',
    path: '/auto-invest/:id',
    summary: 'Delete a recurring buy',
    access: 'trader',
    params: idParams,
    reply: done,
  },
  listAllOrders: {
    method: 'GET',
    path: '/staff/orders',
    summary: "Every investor's orders, newest first",
    access: 'console',
    query: orderFilter.extend({ search: textInput(254).optional() }),
    reply: listOf(order.extend({ email: z.string() })),
  },
});
