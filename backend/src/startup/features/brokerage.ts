import type { Feature, Wiring } from '../../runtime/feature';

export function brokerageFeature(_wiring: Wiring): Feature {
  return {};
}
