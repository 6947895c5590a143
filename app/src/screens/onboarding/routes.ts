import type { Routes } from '../../navigation/types';
import { OnboardingScreen } from './OnboardingScreen';

export type OnboardingParams = {
  Onboarding: undefined;
};

export const onboardingRoutes: Routes<OnboardingParams> = {
  Onboarding: { path: 'onboarding', access: 'investor', screen: OnboardingScreen },
};
