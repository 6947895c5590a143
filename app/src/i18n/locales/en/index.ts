import { activity } from './activity';
import { auth } from './auth';
import { brokerage } from './brokerage';
import { cash } from './cash';
import { common } from './common';
import { funding } from './funding';
import { goals } from './goals';
import { home } from './home';
import { income } from './income';
import { markets } from './markets';
import { onboarding } from './onboarding';
import { profile } from './profile';
import { sandbox } from './sandbox';
import { staff } from './staff';

export const en = {
  activity,
  auth,
  brokerage,
  cash,
  common,
  funding,
  goals,
  home,
  income,
  markets,
  onboarding,
  profile,
  sandbox,
  staff,
};
