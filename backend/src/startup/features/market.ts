import { feedRoutes } from '../../routes/feed';
import type { Feature, Wiring } from '../../runtime/feature';
import { saveBundledInstruments } from '../../services/market/instruments';

export function marketFeature({ settle }: Wiring): Feature {
  return { routes: feedRoutes(settle), prepare: saveBundledInstruments };
}
