import type { Routes } from '../../navigation/types';
import { UnbuiltScreen } from '../../navigation/UnbuiltScreen';

export type MarketsParams = {
  Search: undefined;
  Instrument: { symbol: string };
};

export const marketsRoutes: Routes<MarketsParams> = {
  Search: { path: 'search', access: 'trader', screen: UnbuiltScreen },
  Instrument: { path: 'instruments/:symbol', access: 'trader', screen: UnbuiltScreen },
};
