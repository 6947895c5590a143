import type { Routes } from '../../navigation/types';
import { HomeScreen } from './HomeScreen';

export type HomeParams = {
  Home: undefined;
};

export const homeRoutes: Routes<HomeParams> = {
  Home: { path: '', access: 'investor', screen: HomeScreen },
};
