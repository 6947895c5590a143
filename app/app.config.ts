import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Wealth',
  slug: 'wealth',
  scheme: 'wealth',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
};

export default config;
