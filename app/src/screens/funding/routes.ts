import type { Routes } from '../../navigation/types';
import { BankAccountsScreen } from './BankAccountsScreen';
import { DepositScreen } from './DepositScreen';
import { MoveMoneyScreen } from './MoveMoneyScreen';
import { RecurringDepositsScreen } from './RecurringDepositsScreen';
import { TransactionScreen } from './TransactionScreen';
import { WithdrawScreen } from './WithdrawScreen';

export type FundingParams = {
  Deposit: { accountId?: string; amount?: string } | undefined;
  Withdraw: { accountId?: string; amount?: string; currency?: string } | undefined;
  MoveMoney: { fromId?: string; toId?: string } | undefined;
  RecurringDeposits: { accountId: string };
  Transaction: { id: string };
  BankAccounts: undefined;
};

export const fundingRoutes: Routes<FundingParams> = {
  Deposit: { path: 'deposit', access: 'investor', screen: DepositScreen },
  Withdraw: { path: 'withdraw', access: 'investor', screen: WithdrawScreen },
  MoveMoney: { path: 'move', access: 'investor', screen: MoveMoneyScreen },
  RecurringDeposits: {
    path: 'recurring/:accountId',
    access: 'investor',
    screen: RecurringDepositsScreen,
  },
  Transaction: { path: 'transactions/:id', access: 'investor', screen: TransactionScreen },
  BankAccounts: { path: 'bank-accounts', access: 'investor', screen: BankAccountsScreen },
};
