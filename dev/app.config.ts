import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';

const config: ExpoConfig = {
  name: 'Doughbook',
  slug: 'doughbook-preview',
  version,
  platforms: ['web'],
  web: { output: 'single', favicon: '../assets/splash-icon.png' },
  experiments: { reactCompiler: true },
};

export default config;
