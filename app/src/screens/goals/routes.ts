import type { PortfolioType } from '@wealth/domain/portfolio/weights';
import type { Routes } from '../../navigation/types';
import { CreateGoalScreen } from './CreateGoalScreen';
import { EditAllocationScreen } from './EditAllocationScreen';
import { EditGoalScreen } from './EditGoalScreen';
import { GoalsScreen } from './GoalsScreen';
import { PortfolioScreen } from './PortfolioScreen';

export type GoalsParams = {
  Goals: undefined;
  CreateGoal: { type?: PortfolioType } | undefined;
  Portfolio: { id: string };
  EditGoal: { id: string };
  EditAllocation: { id: string };
};

export const goalsRoutes: Routes<GoalsParams> = {
  Goals: { path: 'goals', access: 'investor', screen: GoalsScreen },
  CreateGoal: { path: 'goals/new', access: 'investor', screen: CreateGoalScreen },
  Portfolio: { path: 'portfolios/:id', access: 'investor', screen: PortfolioScreen },
  EditGoal: { path: 'portfolios/:id/goal', access: 'investor', screen: EditGoalScreen },
  EditAllocation: {
    path: 'portfolios/:id/allocation',
    access: 'investor',
    screen: EditAllocationScreen,
  },
};
