import type { Feature, Wiring } from '../../runtime/feature';

export function bankingFeature(_wiring: Wiring): Feature {
  return {};
}
