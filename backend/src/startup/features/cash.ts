import { cashRoutes } from '../../routes/cash';
import type { Feature, Wiring } from '../../runtime/feature';
import { seedCashRates } from '../../sandbox/cashRates';
import { registerProduct } from '../../services/accounts/product';
import { cashJob } from '../../services/cash/lifecycle';
import { cashProduct } from '../../services/cash/product';

export function cashFeature(_wiring: Wiring): Feature {
  registerProduct('cash', cashProduct);
  return {
    routes: cashRoutes,
    jobs: [cashJob],
    async prepare(ctx) {
      if (ctx.config.MODE === 'sandbox') await seedCashRates(ctx);
    },
  };
}
