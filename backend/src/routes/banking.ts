import { wholeList } from '../db/queries';
import type { Routes } from '../middleware/route';
import {
  approveBatch,
  cancelBatch,
  createBatch,
  downloadBatch,
  settleBatch,
} from '../services/batches/batches';
import { getBatch, listBatches } from '../services/batches/batchList';
import { listPayments, listReadyPayments } from '../services/batches/paymentQueue';
import {
  listDifferences,
  reconcile,
  recordBankBalance,
} from '../services/reconciliation/reconciliation';
import { getClaimant } from '../services/statements/claimants';
import { confirmExactLines } from '../services/statements/confirm';
import { decideLine } from '../services/statements/decisions';
import { startImport } from '../services/statements/import';
import { countLines, listLines } from '../services/statements/lines';
import {
  discardStatement,
  forgetLayout,
  getStatement,
  listLayouts,
  listStatements,
} from '../services/statements/statements';
import { uploadStatement } from '../services/statements/upload';

const done = () => ({ ok: true }) as const;

export const bankingRoutes: Routes = {
  uploadStatement: (ctx, { file, body }) => uploadStatement(ctx, file, body),
  listStatements: (ctx, { query }) => listStatements(ctx, query),
  getStatement: (ctx, { params }) => getStatement(ctx, params.id),
  importStatement: (ctx, { params }) => startImport(ctx, params.id).then(done),
  discardStatement: (ctx, { params }) => discardStatement(ctx, params.id).then(done),
  listStatementLayouts: listLayouts,
  forgetStatementLayout: (ctx, { params }) => forgetLayout(ctx, params.id).then(done),
  listStatementLines: (ctx, { query }) => listLines(ctx, query),
  countStatementLines: (ctx, { query }) => countLines(ctx, query.statementId),
  confirmExactLines: (ctx, { body }) => confirmExactLines(ctx, body),
  decideStatementLine: (ctx, { params, body }) => decideLine(ctx, params.id, body),
  getClaimant: (ctx, { params }) => getClaimant(ctx, params.reference),

  getReconciliation: (ctx) => reconcile(ctx).then(wholeList),
  listDifferences: (ctx, { query }) => listDifferences(ctx, query),
  recordBankBalance: (ctx, { body }) => recordBankBalance(ctx, body).then(done),

  listPayments: (ctx, { query }) => listPayments(ctx, query),
  listReadyPayments,
  listBatches: (ctx, { user, query }) => listBatches(ctx, user.id, query),
  getBatch: (ctx, { user, params }) => getBatch(ctx, user.id, params.id),
  downloadBatch: (ctx, { params }) => downloadBatch(ctx, params.id),
  createBatch: async (ctx, { user, body }) =>
    getBatch(ctx, user.id, await createBatch(ctx, user.id, body)),
  async approveBatch(ctx, { user, params }) {
    await approveBatch(ctx, user.id, params.id);
    return getBatch(ctx, user.id, params.id);
  },
  async cancelBatch(ctx, { user, params }) {
    await cancelBatch(ctx, params.id);
    return getBatch(ctx, user.id, params.id);
  },
  async settleBatch(ctx, { user, params, body }) {
    await settleBatch(ctx, params.id, body);
    return getBatch(ctx, user.id, params.id);
  },
};
