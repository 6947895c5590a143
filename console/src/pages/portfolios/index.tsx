import type { ConsolePage } from '../../layout/pages';
import { Inventory } from './Inventory';
import { Portfolios } from './Portfolios';
import { Rebalances } from './Rebalances';

export const portfoliosPages: ConsolePage[] = [
  {
    path: '/portfolios',
    component: Portfolios,
    sidebar: { section: 'Investing', label: 'Portfolios' },
  },
  {
    path: '/rebalances',
    component: Rebalances,
    sidebar: { section: 'Investing', label: 'Rebalances' },
  },
  {
    path: '/inventory',
    component: Inventory,
    sidebar: { section: 'Investing', label: 'Inventory' },
  },
];
