import type { Feature, Wiring } from '../../runtime/feature';

export function marketFeature(_wiring: Wiring): Feature {
  return {};
}
