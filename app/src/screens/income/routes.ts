import type { Routes } from '../../navigation/types';
import { IncomeScreen } from './IncomeScreen';
import { IncomeSettingsScreen } from './IncomeSettingsScreen';
import { IncomeStatementScreen } from './IncomeStatementScreen';
import { PayoutScreen } from './PayoutScreen';
import { PayoutsScreen } from './PayoutsScreen';

export type IncomeParams = {
  Income: { id: string };
  IncomeSettings: { id: string };
  Payouts: { id: string };
  Payout: { id: string };
  IncomeStatement: undefined;
};

export const incomeRoutes: Routes<IncomeParams> = {
  Income: { path: 'portfolios/:id/income', access: 'investor', screen: IncomeScreen },
  IncomeSettings: {
    path: 'portfolios/:id/income/settings',
    access: 'investor',
    screen: IncomeSettingsScreen,
  },
  Payouts: { path: 'portfolios/:id/payouts', access: 'investor', screen: PayoutsScreen },
  Payout: { path: 'payouts/:id', access: 'investor', screen: PayoutScreen },
  IncomeStatement: { path: 'income-statement', access: 'investor', screen: IncomeStatementScreen },
};
