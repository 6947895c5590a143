import type { Routes } from '../../navigation/types';
import { UnbuiltScreen } from '../../navigation/UnbuiltScreen';

export type OnboardingParams = {
  Onboarding: undefined;
};

export const onboardingRoutes: Routes<OnboardingParams> = {
  Onboarding: { path: 'onboarding', access: 'investor', screen: UnbuiltScreen },
};
