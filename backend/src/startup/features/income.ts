import type { Feature, Wiring } from '../../runtime/feature';

export function incomeFeature(_wiring: Wiring): Feature {
  return {};
}
