import { fundingRoutes } from '../../routes/funding';
import type { Feature, Wiring } from '../../runtime/feature';
import { sandboxBankRoutes } from '../../sandbox/bankRoutes';
import { bookVerifications } from '../../services/funding/bankVerification';
import { purgeFunding, stopFunding } from '../../services/funding/leaving';
import { countQueue } from '../../services/funding/queues';
import { recurringDepositsJob } from '../../services/funding/recurringRuns';
import { bookWithdrawals } from '../../services/funding/withdrawalOutcomes';
import { registerPaymentHook } from '../../services/payments/payments';

export function fundingFeature(wiring: Wiring): Feature {
  registerPaymentHook('withdrawal', bookWithdrawals);
  registerPaymentHook('verification', bookVerifications);
  return {
    routes: { ...fundingRoutes, ...sandboxBankRoutes(wiring) },
    jobs: [recurringDepositsJob],
    attention: async (ctx) => [
      {
        label: 'Deposits awaiting a transfer',
        count: await countQueue(ctx, 'deposit', { state: 'open' }),
        path: '/deposits',
      },
      {
        label: 'Unfinished withdrawals',
        count: await countQueue(ctx, 'withdrawal', { state: 'open' }),
        path: '/withdrawals',
      },
    ],
    onLeave: stopFunding,
    purge: purgeFunding,
  };
}
