import type { Routes } from '../../navigation/types';
import { AutoInvestScreen } from './AutoInvestScreen';
import { BrokerageScreen } from './BrokerageScreen';
import { ConvertScreen } from './ConvertScreen';
import { NewAutoInvestScreen } from './NewAutoInvestScreen';
import { OrderScreen } from './OrderScreen';
import { OrdersScreen } from './OrdersScreen';
import { TicketScreen } from './TicketScreen';

export type BrokerageParams = {
  Brokerage: undefined;
  Ticket: { symbol: string; side?: 'buy' | 'sell' };
  Orders: undefined;
  Order: { id: string };
  Convert: { from?: 'USD' | 'SGD' } | undefined;
  AutoInvest: undefined;
  NewAutoInvest: { symbol: string };
};

export const brokerageRoutes: Routes<BrokerageParams> = {
  Brokerage: { path: 'brokerage', access: 'trader', screen: BrokerageScreen },
  Ticket: { path: 'trade/:symbol', access: 'trader', screen: TicketScreen },
  Orders: { path: 'orders', access: 'trader', screen: OrdersScreen },
  Order: { path: 'orders/:id', access: 'trader', screen: OrderScreen },
  Convert: { path: 'convert', access: 'trader', screen: ConvertScreen },
  AutoInvest: { path: 'auto-invest', access: 'trader', screen: AutoInvestScreen },
  NewAutoInvest: { path: 'auto-invest/:symbol', access: 'trader', screen: NewAutoInvestScreen },
};
