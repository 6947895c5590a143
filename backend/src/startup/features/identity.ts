import type { Feature, Wiring } from '../../runtime/feature';

export function identityFeature(_wiring: Wiring): Feature {
  return {};
}
