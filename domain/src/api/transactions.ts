import { z } from 'zod';
import { ACCOUNT_TYPES } from '../ledger';
import { defineCalls } from './call';
import { currency, day, decimal, id, idParams, instant, listOf, pageQuery } from './fields';

export const targetType = z.enum(ACCOUNT_TYPES, 'Choose a portfolio, cash or brokerage account.');

export const transactionKind = z.enum([
  'deposit',
  'withdrawal',
  'dividend',
  'payout',
  'fee',
  'rebalance',
  'interest',
  'trade',
  'conversion',
]);

export const transactionStatus = z.enum([
  'pending',
  'matched',
  'invested',
  'requested',
  'processing',
  'paid',
  'failed',
  'cancelled',
  'posted',
]);

export const transaction = z.object({
  id,
  userId: id,
  targetType,
  targetId: id,
  kind: transactionKind,
  amount: decimal.meta({ description: 'Never negative; the kind gives the direction.' }),
  currency,
  reference: z.string(),
  status: transactionStatus,
  description: z.string().nullable().meta({ description: 'Such as "Bought 2 AAPL".' }),
  reason: z.string().nullable().meta({ description: 'Why it failed or was cancelled.' }),
  relatedId: id.nullable().meta({ description: 'The order, rebalance or other record behind it.' }),
  expectedOn: day.nullable(),
  timeline: z.array(z.object({ status: transactionStatus, at: instant })),
  createdAt: instant,
});
export type Transaction = z.output<typeof transaction>;

export const transactionCalls = defineCalls({
  listTransactions: {
    method: 'GET',
    path: '/transactions',
    summary: 'Activity, newest first',
    access: 'investor',
    query: pageQuery.extend({ targetId: id.optional(), kind: transactionKind.optional() }),
    reply: listOf(transaction),
  },
  getTransaction: {
    method: 'GET',
    path: '/transactions/:id',
    summary: 'One transaction with its timeline',
    access: 'investor',
    params: idParams,
    reply: transaction,
  },
});
