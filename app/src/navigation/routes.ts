import type { User } from '@wealth/domain/api/user';
import { REGIONS } from '@wealth/domain/regions';
import { activityRoutes } from '../screens/activity/routes';
import { authRoutes } from '../screens/auth/routes';
import { brokerageRoutes } from '../screens/brokerage/routes';
import { cashRoutes } from '../screens/cash/routes';
import { fundingRoutes } from '../screens/funding/routes';
import { goalsRoutes } from '../screens/goals/routes';
import { homeRoutes } from '../screens/home/routes';
import { incomeRoutes } from '../screens/income/routes';
import { marketsRoutes } from '../screens/markets/routes';
import { onboardingRoutes } from '../screens/onboarding/routes';
import { profileRoutes } from '../screens/profile/routes';
import { staffRoutes } from '../screens/staff/routes';
import { NotInRegionScreen } from './NotInRegionScreen';
import type { Access, Route } from './types';

const ROUTES: Record<string, Route> = {
  ...activityRoutes,
  ...authRoutes,
  ...brokerageRoutes,
  ...cashRoutes,
  ...fundingRoutes,
  ...goalsRoutes,
  ...homeRoutes,
  ...incomeRoutes,
  ...marketsRoutes,
  ...onboardingRoutes,
  ...profileRoutes,
  ...staffRoutes,
};

export type Audience = 'signedOut' | 'investor' | 'trader' | 'staff';

const OPEN_TO: Record<Audience, Access[]> = {
  signedOut: ['anyone', 'signedOut'],
  investor: ['anyone', 'user', 'investor'],
  trader: ['anyone', 'user', 'investor', 'trader'],
  staff: ['anyone', 'user', 'staff'],
};

/** In the bar's order, each with its icon. */
export const TABS = {
  Home: 'home',
  Goals: 'flag',
  Cash: 'wallet',
  Brokerage: 'stats-chart',
  Queues: 'file-tray-full',
  Profile: 'person',
} as const;

export interface NamedRoute extends Route {
  name: string;
}

export function audienceOf(user: User | null): Audience {
  if (!user) return 'signedOut';
  if (user.role === 'staff') return 'staff';
  return REGIONS[user.region].hasBrokerage ? 'trader' : 'investor';
}

export function routesFor(audience: Audience): { tabs: NamedRoute[]; stack: NamedRoute[] } {
  const all = Object.entries(ROUTES).map(([name, route]) => ({ name, ...route }));
  const open = all.filter(({ access }) => OPEN_TO[audience].includes(access));
  const outOfRegion = all
    .filter(({ access }) => access === 'trader' && audience === 'investor')
    .map((route) => ({ ...route, screen: NotInRegionScreen }));
  return {
    tabs: Object.keys(TABS).flatMap((tab) => open.filter(({ name }) => name === tab)),
    stack: [...open.filter(({ name }) => !(name in TABS)), ...outOfRegion],
  };
}
