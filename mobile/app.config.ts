import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Daycomb',
  slug: 'daycomb',
  scheme: 'daycomb',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  extra: { apiUrl: process.env.API_URL ?? 'http://127.0.0.1:3000' },
};

export default config;
