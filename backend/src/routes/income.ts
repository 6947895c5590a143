import type { Routes } from '../middleware/route';
import {
  declareDistribution,
  discardDraft,
  listDistributions,
  postDraft,
  previewDistribution,
} from '../services/distributions/staff';
import { getPayout, listPayouts, resendPayout } from '../services/income/history';
import { getIncome } from '../services/income/outlook';
import { updatePayoutSettings } from '../services/income/settings';
import { getIncomeStatement } from '../services/income/statement';
import { downloadIncomeStatement } from '../services/income/statementPdf';
import { readSettings } from '../services/settings/settings';

export function incomeRoutes(settle: () => Promise<void>): Routes {
  return {
    async getIncomeTerms(ctx, { user }) {
      const { usDividendTaxPct, minimumPayout } = await readSettings(ctx);
      return { usTaxPct: usDividendTaxPct[user.region], minimumPayout };
    },
    getIncome: (ctx, { user, params }) => getIncome(ctx, user.id, params.id),
    updatePayoutSettings: (ctx, { user, params, body }) =>
      updatePayoutSettings(ctx, user.id, params.id, body),
    listPayouts: (ctx, { user, params, query }) => listPayouts(ctx, user.id, params.id, query),
    getPayout: (ctx, { user, params }) => getPayout(ctx, user.id, params.id),
    resendPayout: (ctx, { user, params }) => resendPayout(ctx, user.id, params.id),
    getIncomeStatement: (ctx, { user, query }) => getIncomeStatement(ctx, user, query.year),
    downloadIncomeStatement: (ctx, { user, query }) =>
      downloadIncomeStatement(ctx, user, query.year),

    listDistributions: (ctx, { query }) => listDistributions(ctx, query),
    declareDistribution: (ctx, { body }) => declareDistribution(ctx, body),
    previewDistribution: (ctx, { params }) => previewDistribution(ctx, params.id),
    async discardDistribution(ctx, { params }) {
      await discardDraft(ctx, params.id);
      return { ok: true };
    },
    async postDistribution(ctx, { params }) {
      await postDraft(ctx, params.id);
      await settle();
      return previewDistribution(ctx, params.id);
    },
  };
}
