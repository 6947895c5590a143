import type { Feature, Wiring } from '../../runtime/feature';

export function fundingFeature(_wiring: Wiring): Feature {
  return {};
}
