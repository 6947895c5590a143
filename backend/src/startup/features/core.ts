import { platformRoutes } from '../../routes/platform';
import { transactionRoutes } from '../../routes/transactions';
import type { Feature, Wiring } from '../../runtime/feature';
import { housekeepingJob, purgeCoreRecords } from '../../services/accounts/housekeeping';

export function coreFeature({ features }: Wiring): Feature {
  return {
    routes: { ...platformRoutes(features), ...transactionRoutes },
    jobs: [housekeepingJob],
    purge: purgeCoreRecords,
  };
}
