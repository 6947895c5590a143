import type { Routes } from '../../navigation/types';
import { UnbuiltScreen } from '../../navigation/UnbuiltScreen';

export type ActivityParams = {
  Activity: { targetId?: string } | undefined;
  Records: undefined;
};

export const activityRoutes: Routes<ActivityParams> = {
  Activity: { path: 'activity', access: 'investor', screen: UnbuiltScreen },
  Records: { path: 'records', access: 'investor', screen: UnbuiltScreen },
};
