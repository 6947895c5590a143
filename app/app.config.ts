import 'tsx/cjs';
import { BRAND, PALETTES } from '@wealth/domain/brand';
import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID ?? 'com.example.wealth';

const config: ExpoConfig = {
  name: BRAND.shortName,
  slug: 'wealth',
  scheme: 'wealth',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    // The cache holds balances, which should not be copied to a cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PALETTES.dark.actionFill,
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/splash.png' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 96,
        backgroundColor: PALETTES.light.canvas,
        dark: { image: './assets/splash.png', backgroundColor: PALETTES.dark.canvas },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Take a photo of your ID, so that we can verify your identity.',
        photosPermission: 'Choose a photo of your ID, so that we can verify your identity.',
        microphonePermission: false,
      },
    ],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Approve orders and withdrawals without typing a code.' },
    ],
    './plugins/hideFromRecents',
  ],
};

export default config;
