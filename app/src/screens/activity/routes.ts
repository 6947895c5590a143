import type { Routes } from '../../navigation/types';
import { ActivityScreen } from './ActivityScreen';
import { RecordsScreen } from './RecordsScreen';

export type ActivityParams = {
  Activity: { targetId?: string } | undefined;
  Records: undefined;
};

export const activityRoutes: Routes<ActivityParams> = {
  Activity: { path: 'activity', access: 'investor', screen: ActivityScreen },
  Records: { path: 'records', access: 'investor', screen: RecordsScreen },
};
