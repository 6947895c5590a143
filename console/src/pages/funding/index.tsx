import type { ConsolePage } from '../../layout/pages';
import { Deposits } from './Deposits';
import { HouseAccounts } from './HouseAccounts';
import { Withdrawals } from './Withdrawals';

export const fundingPages: ConsolePage[] = [
  { path: '/deposits', component: Deposits, sidebar: { section: 'Money', label: 'Deposits' } },
  {
    path: '/withdrawals',
    component: Withdrawals,
    sidebar: { section: 'Money', label: 'Withdrawals' },
  },
  {
    path: '/house-accounts',
    component: HouseAccounts,
    sidebar: { section: 'Admin', label: 'Our bank accounts' },
  },
];
