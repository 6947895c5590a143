import { Page } from '../../kit';
import type { ConsolePage } from '../../layout/pages';

function Today() {
  return <Page title="Today">{null}</Page>;
}

export const todayPages: ConsolePage[] = [
  { path: '/', component: Today, sidebar: { section: 'Overview', label: 'Today' } },
];
