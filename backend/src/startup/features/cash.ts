import type { Feature, Wiring } from '../../runtime/feature';

export function cashFeature(_wiring: Wiring): Feature {
  return {};
}
