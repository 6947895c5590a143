import type { Feature, Wiring } from '../../runtime/feature';

export function portfoliosFeature(_wiring: Wiring): Feature {
  return {};
}
