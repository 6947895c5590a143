import type { ConsolePage } from '../../layout/pages';
import { Deposits } from './Deposits';
import { Withdrawals } from './Withdrawals';

export const fundingPages: ConsolePage[] = [
  { path: '/deposits', component: Deposits, sidebar: { section: 'Money', label: 'Deposits' } },
  {
    path: '/withdrawals',
    component: Withdrawals,
    sidebar: { section: 'Money', label: 'Withdrawals' },
  },
];
