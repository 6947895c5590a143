import { portfolioRoutes } from '../../routes/portfolios';
import type { Feature } from '../../runtime/feature';
import { registerProduct } from '../../services/accounts/product';
import { splitsJob } from '../../services/distributions/splits';
import { dealingJob } from '../../services/portfolios/dealing';
import { purgeGoals } from '../../services/portfolios/goals';
import { portfolioProduct } from '../../services/portfolios/product';
import { calendarReviewJob, driftJob } from '../../services/portfolios/reviews';

export function portfoliosFeature(): Feature {
  registerProduct('portfolio', portfolioProduct);
  return {
    routes: portfolioRoutes,
    // Splits go first, so that units and prices agree before anything is dealt or weighed.
    jobs: [splitsJob, dealingJob, calendarReviewJob, driftJob],
    purge: purgeGoals,
  };
}
