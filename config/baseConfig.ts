import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';

export const baseConfig: ExpoConfig = {
  name: 'Rawi',
  slug: 'rawi',
  scheme: 'rawi',
  version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'dark',
  icon: './assets/brand/icon.png',
  extra: { apiUrl: process.env.API_URL },
};
