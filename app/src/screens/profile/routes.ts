import type { Routes } from '../../navigation/types';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { DeleteDataScreen } from './DeleteDataScreen';
import { DevicesScreen } from './DevicesScreen';
import { ProfileScreen } from './ProfileScreen';
import { RegionScreen } from './RegionScreen';
import { RiskProfileScreen } from './RiskProfileScreen';
import { RecoveryCodesScreen, ReplaceAuthenticatorScreen } from './SecondFactorScreens';
import { SupportScreen } from './SupportScreen';

export type ProfileParams = {
  Profile: undefined;
  Devices: undefined;
  ChangePassword: undefined;
  ReplaceAuthenticator: undefined;
  RecoveryCodes: undefined;
  RiskProfile: undefined;
  Region: undefined;
  Support: undefined;
  DeleteData: undefined;
};

export const profileRoutes: Routes<ProfileParams> = {
  Profile: { path: 'profile', access: 'user', screen: ProfileScreen },
  Devices: { path: 'profile/devices', access: 'user', screen: DevicesScreen },
  ChangePassword: { path: 'profile/password', access: 'investor', screen: ChangePasswordScreen },
  ReplaceAuthenticator: {
    path: 'profile/authenticator',
    access: 'investor',
    screen: ReplaceAuthenticatorScreen,
  },
  RecoveryCodes: {
    path: 'profile/recovery-codes',
    access: 'investor',
    screen: RecoveryCodesScreen,
  },
  RiskProfile: { path: 'profile/risk', access: 'investor', screen: RiskProfileScreen },
  Region: { path: 'profile/region', access: 'investor', screen: RegionScreen },
  Support: { path: 'support', access: 'investor', screen: SupportScreen },
  DeleteData: { path: 'profile/delete', access: 'investor', screen: DeleteDataScreen },
};
