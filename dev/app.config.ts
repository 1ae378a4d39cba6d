import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import productionConfig from '../app.config';

// Native projects are generated from the repository root, so this root needs no plugins or icons.
const config: ExpoConfig = {
  name: productionConfig.name,
  slug: productionConfig.slug,
  version: productionConfig.version,
  scheme: productionConfig.scheme,
  userInterfaceStyle: productionConfig.userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: productionConfig.ios?.bundleIdentifier },
  android: { package: productionConfig.android?.package },
  web: { bundler: 'metro', output: 'single' },
};

export default config;
