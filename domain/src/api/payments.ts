import { z } from 'zod';
import { MAX_BATCH_PAYMENTS } from '../banking/limits';
import { defineCalls } from './call';
import {
  currency,
  decimal,
  id,
  idParams,
  instant,
  listOf,
  pageQuery,
  region,
  textInput,
} from './fields';

const paymentKind = z.enum(['withdrawal', 'payout', 'verification']);
const paymentStatus = z.enum(['ready', 'sent', 'paid', 'failed', 'returned', 'cancelled']);

const queuedPayment = z.object({
  id,
  kind: paymentKind,
  status: paymentStatus,
  region,
  amount: decimal,
  currency,
  reference: z.string(),
  holderName: z.string(),
  bankAccount: z.string(),
  batchId: id.nullable(),
  reason: z.string().nullable(),
  createdAt: instant,
});
export type QueuedPayment = z.output<typeof queuedPayment>;

const batchStatus = z.enum(['needs_approval', 'approved', 'at_bank', 'finished', 'cancelled']);

const batch = z.object({
  id,
  name: z.string().meta({ description: "Also the file's message id, such as SG-SGD-000012." }),
  region,
  currency,
  format: z.enum(['pain.001', 'ABA']),
  status: batchStatus,
  paymentCount: z.int(),
  total: decimal,
  paidCount: z.int(),
  failedCount: z.int(),
  createdBy: z.string(),
  approvedBy: z.string().nullable(),
  isMine: z.boolean(),
  createdAt: instant,
  downloadedAt: instant.nullable(),
});
export type PaymentBatch = z.output<typeof batch>;

const search = textInput(120, 0).optional();
const paymentIds = z.array(id).min(1, 'Choose a payment.').max(MAX_BATCH_PAYMENTS).optional();

const paymentQuery = pageQuery.extend({
  search,
  batchId: id.optional(),
  status: paymentStatus.optional(),
  kind: paymentKind.optional(),
  currency: currency.optional(),
});
export type PaymentQuery = z.output<typeof paymentQuery>;

const batchQuery = pageQuery.extend({ search, status: batchStatus.optional() });
export type BatchQuery = z.output<typeof batchQuery>;

const newBatch = z.object({ region, currency, paymentIds });
export type NewBatch = z.output<typeof newBatch>;

const outcome = z.discriminatedUnion(
  'outcome',
  [
    z.object({ outcome: z.literal('paid'), paymentIds }),
    z.object({ outcome: z.literal('failed'), paymentIds, reason: textInput(200) }),
  ],
  'Choose paid or failed.',
);
export type BatchOutcome = z.output<typeof outcome>;

export const paymentCalls = defineCalls({
  listPayments: {
    method: 'GET',
    path: '/staff/payments',
    summary: 'Withdrawals, payouts and bank verifications',
    access: 'console',
    query: paymentQuery,
    reply: listOf(queuedPayment),
  },
  listReadyPayments: {
    method: 'GET',
    path: '/staff/payments/ready',
    summary: 'What waits for a batch, for each of our bank accounts',
    access: 'console',
    reply: listOf(z.object({ region, currency, count: z.int(), total: decimal })),
  },
  createBatch: {
    method: 'POST',
    path: '/staff/batches',
    summary: 'Put ready payments into a batch',
    access: 'console',
    idempotencyKey: 'required',
    body: newBatch,
    reply: batch,
  },
  listBatches: {
    method: 'GET',
    path: '/staff/batches',
    summary: 'Payment batches, newest first',
    access: 'console',
    query: batchQuery,
    reply: listOf(batch),
  },
  getBatch: {
    method: 'GET',
    path: '/staff/batches/:id',
    summary: 'A payment batch',
    access: 'console',
    params: idParams,
    reply: batch,
  },
  approveBatch: {
    method: 'POST',
    path: '/staff/batches/:id/approve',
    summary: "Approve a colleague's payment batch",
    access: 'console',
    params: idParams,
    reply: batch,
  },
  cancelBatch: {
    method: 'POST',
    path: '/staff/batches/:id/cancel',
    summary: 'Cancel a payment batch that was never downloaded',
    access: 'console',
    params: idParams,
    reply: batch,
  },
  downloadBatch: {
    method: 'POST',
    path: '/staff/batches/:id/file',
    summary: "Download a payment batch's file for the bank",
    access: 'console',
    params: idParams,
    reply: 'file',
  },
  settleBatch: {
    method: 'POST',
    path: '/staff/batches/:id/outcome',
    summary: "Mark a batch's payments paid or failed",
    access: 'console',
    idempotencyKey: 'required',
    params: idParams,
    body: outcome,
    reply: batch,
  },
});
