import type { ConsolePage } from '../../layout/pages';
import { Closures } from './Closures';
import { FeedHealth } from './FeedHealth';
import { HeldCloses } from './HeldCloses';
import { Instruments } from './Instruments';

const section = 'Markets';

export const marketPages: ConsolePage[] = [
  { path: '/feed', component: FeedHealth, sidebar: { section, label: 'Feed health' } },
  { path: '/held-closes', component: HeldCloses, sidebar: { section, label: 'Held closes' } },
  { path: '/instruments', component: Instruments, sidebar: { section, label: 'Instruments' } },
  { path: '/closures', component: Closures, sidebar: { section, label: 'Market closures' } },
];
