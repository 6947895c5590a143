import type { Routes } from '../../navigation/types';
import { CollectionScreen } from './CollectionScreen';
import { InstrumentScreen } from './InstrumentScreen';
import { SearchScreen } from './SearchScreen';
import { WatchlistScreen } from './WatchlistScreen';

export type MarketsParams = {
  Search: undefined;
  Watchlist: undefined;
  Collection: { key: string };
  Instrument: { symbol: string };
};

export const marketsRoutes: Routes<MarketsParams> = {
  Search: { path: 'search', access: 'trader', screen: SearchScreen },
  Watchlist: { path: 'watchlist', access: 'trader', screen: WatchlistScreen },
  Collection: { path: 'collections/:key', access: 'trader', screen: CollectionScreen },
  Instrument: { path: 'instruments/:symbol', access: 'trader', screen: InstrumentScreen },
};
