import type { Routes } from '../../navigation/types';
import { UnbuiltScreen } from '../../navigation/UnbuiltScreen';

export type FundingParams = {
  Deposit: { accountId?: string; amount?: string } | undefined;
  Withdraw: { accountId?: string } | undefined;
  MoveMoney: { fromId?: string; toId?: string } | undefined;
  RecurringDeposits: { accountId: string };
  Transaction: { id: string };
  BankAccounts: undefined;
};

export const fundingRoutes: Routes<FundingParams> = {
  Deposit: { path: 'deposit', access: 'investor', screen: UnbuiltScreen },
  Withdraw: { path: 'withdraw', access: 'investor', screen: UnbuiltScreen },
  MoveMoney: { path: 'move', access: 'investor', screen: UnbuiltScreen },
  RecurringDeposits: { path: 'recurring/:accountId', access: 'investor', screen: UnbuiltScreen },
  Transaction: { path: 'transactions/:id', access: 'investor', screen: UnbuiltScreen },
  BankAccounts: { path: 'bank-accounts', access: 'investor', screen: UnbuiltScreen },
};
