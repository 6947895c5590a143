import type { Routes } from '../../navigation/types';
import { QueuesScreen } from './QueuesScreen';

export type StaffParams = {
  Queues: undefined;
};

export const staffRoutes: Routes<StaffParams> = {
  Queues: { path: 'queues', access: 'staff', screen: QueuesScreen },
};
