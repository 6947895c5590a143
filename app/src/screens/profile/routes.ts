import type { Routes } from '../../navigation/types';
import { UnbuiltScreen } from '../../navigation/UnbuiltScreen';

export type ProfileParams = {
  Profile: undefined;
};

export const profileRoutes: Routes<ProfileParams> = {
  Profile: { path: 'profile', access: 'user', screen: UnbuiltScreen },
};
