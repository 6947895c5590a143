import type { Routes } from '../../navigation/types';
import { UnbuiltScreen } from '../../navigation/UnbuiltScreen';

export type IncomeParams = {
  Income: { id: string };
  Payout: { id: string };
};

export const incomeRoutes: Routes<IncomeParams> = {
  Income: { path: 'portfolios/:id/income', access: 'investor', screen: UnbuiltScreen },
  Payout: { path: 'payouts/:id', access: 'investor', screen: UnbuiltScreen },
};
