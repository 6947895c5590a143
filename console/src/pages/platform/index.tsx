import type { ConsolePage } from '../../layout/pages';
import { AuditLog } from './AuditLog';
import { SettingsPage } from './SettingsPage';

export const platformPages: ConsolePage[] = [
  { path: '/settings', component: SettingsPage, sidebar: { section: 'Admin', label: 'Settings' } },
  { path: '/audit-log', component: AuditLog, sidebar: { section: 'Admin', label: 'Audit log' } },
];
