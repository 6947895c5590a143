import type { ConsolePage } from '../../layout/pages';
import { IdentityChecks } from './IdentityChecks';
import { Outbox } from './Outbox';
import { SupportInbox } from './SupportInbox';
import './identity.css';

export { SessionGate, SignedInStaff } from './Session';

export const identityPages: ConsolePage[] = [
  {
    path: '/identity',
    component: IdentityChecks,
    sidebar: { section: 'Customers', label: 'Identity checks' },
  },
  {
    path: '/support',
    component: SupportInbox,
    sidebar: { section: 'Customers', label: 'Support' },
  },
  { path: '/outbox', component: Outbox, sidebar: { section: 'Admin', label: 'Mail outbox' } },
];
