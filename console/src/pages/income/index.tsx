import type { ConsolePage } from '../../layout/pages';
import { DistributionPage } from './DistributionPage';
import { Distributions } from './Distributions';

export const incomePages: ConsolePage[] = [
  {
    path: '/distributions',
    component: Distributions,
    sidebar: { section: 'Investing', label: 'Distributions' },
  },
  { path: '/distributions/:id', component: DistributionPage },
];
