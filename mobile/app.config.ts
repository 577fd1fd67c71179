// Expo compiles this file alone; the hook lets it import other TypeScript.
import 'tsx/cjs';

import { APP_NAME } from '@thataway/contract';
import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: APP_NAME,
  slug: 'thataway',
  scheme: 'thataway',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: ['expo-router'],
};

export default config;
