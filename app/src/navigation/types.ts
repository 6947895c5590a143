import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import type { ActivityParams } from '../screens/activity/routes';
import type { AuthParams } from '../screens/auth/routes';
import type { BrokerageParams } from '../screens/brokerage/routes';
import type { CashParams } from '../screens/cash/routes';
import type { FundingParams } from '../screens/funding/routes';
import type { GoalsParams } from '../screens/goals/routes';
import type { HomeParams } from '../screens/home/routes';
import type { IncomeParams } from '../screens/income/routes';
import type { MarketsParams } from '../screens/markets/routes';
import type { OnboardingParams } from '../screens/onboarding/routes';
import type { ProfileParams } from '../screens/profile/routes';
import type { StaffParams } from '../screens/staff/routes';

export type TabName = 'Home' | 'Goals' | 'Cash' | 'Brokerage' | 'Queues' | 'Profile';

type AreaParams = ActivityParams &
  AuthParams &
  BrokerageParams &
  CashParams &
  FundingParams &
  GoalsParams &
  HomeParams &
  IncomeParams &
  MarketsParams &
  OnboardingParams &
  ProfileParams &
  StaffParams;

/** Tabs are left out, since `openTab` is the way to them. */
export type StackParams = Omit<AreaParams, TabName> & {
  Tabs: NavigatorScreenParams<Record<TabName, undefined>> | undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

/** A `trader` route tells investors in a region without brokerage that it is not available. */
export type Access = 'anyone' | 'signedOut' | 'user' | 'investor' | 'trader' | 'staff';

export interface Route {
  /** The link, with `:name` for a parameter. Other parameters go in the query, as text. */
  path?: string;
  access: Access;
  screen(props: never): ReactNode;
}

export type Routes<Params> = Record<keyof Params, Route>;
