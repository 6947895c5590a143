import type { ConsolePage } from '../../layout/pages';
import { Batch } from './Batch';
import { Batches } from './Batches';
import { Matching } from './Matching';
import { Payments } from './Payments';
import { Reconciliation } from './Reconciliation';
import { Statement } from './Statement';
import { Statements } from './Statements';

const section = 'Money';

export const bankingPages: ConsolePage[] = [
  { path: '/statements', component: Statements, sidebar: { section, label: 'Statements' } },
  { path: '/statements/:id', component: Statement },
  { path: '/matching', component: Matching, sidebar: { section, label: 'Matching' } },
  { path: '/payments', component: Payments, sidebar: { section, label: 'Payments' } },
  { path: '/batches', component: Batches, sidebar: { section, label: 'Batches' } },
  { path: '/batches/:id', component: Batch },
  {
    path: '/reconciliation',
    component: Reconciliation,
    sidebar: { section, label: 'Reconciliation' },
  },
];
