import { fundingRoutes } from '../../routes/funding';
import type { Feature, Wiring } from '../../runtime/feature';
import { sandboxBankRoutes } from '../../sandbox/bankRoutes';
import { bookVerifications } from '../../services/funding/bankVerification';
import { bookWithdrawals } from '../../services/funding/withdrawalOutcomes';
import { registerPaymentHook } from '../../services/payments/payments';

export function fundingFeature(wiring: Wiring): Feature {
  registerPaymentHook('withdrawal', bookWithdrawals);
  registerPaymentHook('verification', bookVerifications);
  return {
    routes: { ...fundingRoutes, ...sandboxBankRoutes(wiring) },
  };
}
