import type { Routes } from '../../navigation/types';
import { UnbuiltScreen } from '../../navigation/UnbuiltScreen';

export type BrokerageParams = {
  Brokerage: undefined;
  Ticket: { symbol: string; side?: 'buy' | 'sell' };
  Order: { id: string };
};

export const brokerageRoutes: Routes<BrokerageParams> = {
  Brokerage: { path: 'brokerage', access: 'trader', screen: UnbuiltScreen },
  Ticket: { path: 'trade/:symbol', access: 'trader', screen: UnbuiltScreen },
  Order: { path: 'orders/:id', access: 'trader', screen: UnbuiltScreen },
};
