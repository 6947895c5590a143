import type { AttentionItem } from '@wealth/domain/api/platform';
import { bankingRoutes } from '../../routes/banking';
import type { Ctx } from '../../runtime/context';
import type { Feature } from '../../runtime/feature';
import { sampleStatementRoutes } from '../../sandbox/sampleStatement';
import { countUnfinishedBatches } from '../../services/batches/batchList';
import { listReadyPayments } from '../../services/batches/paymentQueue';
import { countAccountsWithGaps } from '../../services/reconciliation/reconciliation';
import { statementImportJob } from '../../services/statements/import';
import { countLines, purgeLines } from '../../services/statements/lines';
import { countPreviews } from '../../services/statements/statements';

async function attention(ctx: Ctx): Promise<AttentionItem[]> {
  const lines = await countLines(ctx);
  const ready = await listReadyPayments(ctx);
  const batches = await countUnfinishedBatches(ctx);
  const batchesAt = (stage: string) => ({
    count: batches.get(stage) ?? 0,
    path: `/batches?status=${stage}`,
  });
  return [
    { label: 'Statements to import', count: await countPreviews(ctx), path: '/statements' },
    { label: 'Exact matches to confirm', count: lines.exact, path: '/matching?finding=exact' },
    {
      label: 'Transfers that need a decision',
      count: lines.needDecision,
      path: '/matching?finding=needs_decision',
      urgent: true,
    },
    { label: 'Transfers in suspense', count: lines.inSuspense, path: '/matching?status=suspense' },
    {
      label: 'Payments to batch',
      count: ready.items.reduce((total, { count }) => total + count, 0),
      path: '/payments',
    },
    { label: 'Batches to approve', ...batchesAt('needs_approval'), urgent: true },
    { label: 'Batches to take to the bank', ...batchesAt('approved') },
    { label: 'Batches waiting for their outcome', ...batchesAt('at_bank') },
    {
      label: 'Bank balances that do not agree',
      count: await countAccountsWithGaps(ctx),
      path: '/reconciliation',
      urgent: true,
    },
  ];
}

export function bankingFeature(): Feature {
  return {
    routes: { ...bankingRoutes, ...sampleStatementRoutes },
    jobs: [statementImportJob()],
    attention,
    purge: purgeLines,
  };
}
