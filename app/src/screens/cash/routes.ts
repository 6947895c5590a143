import type { Routes } from '../../navigation/types';
import { UnbuiltScreen } from '../../navigation/UnbuiltScreen';

export type CashParams = {
  Cash: undefined;
  CashAccount: { id: string };
};

export const cashRoutes: Routes<CashParams> = {
  Cash: { path: 'cash', access: 'investor', screen: UnbuiltScreen },
  CashAccount: { path: 'cash/:id', access: 'investor', screen: UnbuiltScreen },
};
