import type { Feature, Wiring } from '../../runtime/feature';

export function trackingFeature(_wiring: Wiring): Feature {
  return {};
}
