import type { ConsolePage } from '../../layout/pages';
import { Orders } from './Orders';

export const brokeragePages: ConsolePage[] = [
  { path: '/orders', component: Orders, sidebar: { section: 'Markets', label: 'Orders' } },
];
