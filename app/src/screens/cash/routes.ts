import type { Routes } from '../../navigation/types';
import { CashAccountScreen } from './CashAccountScreen';
import { CashScreen } from './CashScreen';
import { CreateGuaranteedScreen } from './CreateGuaranteedScreen';

export type CashParams = {
  Cash: undefined;
  CreateGuaranteed: undefined;
  CashAccount: { id: string };
};

export const cashRoutes: Routes<CashParams> = {
  Cash: { path: 'cash', access: 'investor', screen: CashScreen },
  CreateGuaranteed: { path: 'cash/new', access: 'investor', screen: CreateGuaranteedScreen },
  CashAccount: { path: 'cash/:id', access: 'investor', screen: CashAccountScreen },
};
