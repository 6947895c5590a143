import type { ConsolePage } from '../../layout/pages';
import { CashRates } from './CashRates';

export const cashPages: ConsolePage[] = [
  {
    path: '/cash-rates',
    component: CashRates,
    sidebar: { section: 'Investing', label: 'Cash rates' },
  },
];
