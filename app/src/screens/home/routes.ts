import type { Routes } from '../../navigation/types';
import { UnbuiltScreen } from '../../navigation/UnbuiltScreen';

export type HomeParams = {
  Home: undefined;
};

export const homeRoutes: Routes<HomeParams> = {
  Home: { path: '', access: 'investor', screen: UnbuiltScreen },
};
