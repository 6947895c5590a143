import type { Routes } from '../../navigation/types';
import { UnbuiltScreen } from '../../navigation/UnbuiltScreen';

export type StaffParams = {
  Queues: undefined;
};

export const staffRoutes: Routes<StaffParams> = {
  Queues: { path: 'queues', access: 'staff', screen: UnbuiltScreen },
};
