import type { Routes } from '../../navigation/types';
import { UnbuiltScreen } from '../../navigation/UnbuiltScreen';

export type GoalsParams = {
  Goals: undefined;
  CreateGoal: { type?: 'core' | 'income' | 'reit' | 'thematic' | 'custom' } | undefined;
  Portfolio: { id: string };
};

export const goalsRoutes: Routes<GoalsParams> = {
  Goals: { path: 'goals', access: 'investor', screen: UnbuiltScreen },
  CreateGoal: { path: 'goals/new', access: 'investor', screen: UnbuiltScreen },
  Portfolio: { path: 'portfolios/:id', access: 'investor', screen: UnbuiltScreen },
};
