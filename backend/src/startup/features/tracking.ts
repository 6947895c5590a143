import { trackingRoutes } from '../../routes/tracking';
import type { Feature } from '../../runtime/feature';
import { dailyValuesJob } from '../../services/tracking/dailyValues';

export function trackingFeature(): Feature {
  return { routes: trackingRoutes, jobs: [dailyValuesJob] };
}
