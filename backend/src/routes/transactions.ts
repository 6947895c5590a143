import type { Routes } from '../middleware/route';
import { getTransaction, listTransactions } from '../services/transactions/transactions';

export const transactionRoutes: Routes = {
  listTransactions: (ctx, { user, query }) => listTransactions(ctx, user.id, query),
  getTransaction: (ctx, { user, params }) => getTransaction(ctx, user.id, params.id),
};
