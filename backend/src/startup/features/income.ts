import { incomeRoutes } from '../../routes/income';
import type { Feature, Wiring } from '../../runtime/feature';
import { dividendsJob } from '../../services/distributions/dividends';
import { countDrafts } from '../../services/distributions/staff';
import { bookPayouts } from '../../services/income/outcomes';
import { payoutsJob } from '../../services/income/payouts';
import { owedDividendBlockers } from '../../services/income/statement';
import { registerPaymentHook } from '../../services/payments/payments';

export function incomeFeature({ settle }: Wiring): Feature {
  registerPaymentHook('payout', bookPayouts);
  return {
    routes: incomeRoutes(settle),
    jobs: [dividendsJob, payoutsJob],
    attention: async (ctx) => [
      {
        label: 'Distributions to post',
        count: await countDrafts(ctx),
        path: '/distributions?status=draft',
      },
    ],
    deletionBlockers: owedDividendBlockers,
  };
}
