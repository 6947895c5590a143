import type { Routes } from '../../navigation/types';
import { UnbuiltScreen } from '../../navigation/UnbuiltScreen';

export type AuthParams = {
  Welcome: undefined;
};

export const authRoutes: Routes<AuthParams> = {
  Welcome: { path: 'welcome', access: 'signedOut', screen: UnbuiltScreen },
};
