import type { Routes } from '../../navigation/types';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignUpScreen } from './SignUpScreen';
import { WelcomeScreen } from './WelcomeScreen';

export type AuthParams = {
  Welcome: undefined;
  SignUp: undefined;
  ForgotPassword: undefined;
  ResetPassword: { token?: string } | undefined;
};

export const authRoutes: Routes<AuthParams> = {
  Welcome: { path: 'welcome', access: 'signedOut', screen: WelcomeScreen },
  SignUp: { path: 'sign-up', access: 'signedOut', screen: SignUpScreen },
  ForgotPassword: { path: 'forgot-password', access: 'anyone', screen: ForgotPasswordScreen },
  ResetPassword: { path: 'reset-password', access: 'anyone', screen: ResetPasswordScreen },
};
