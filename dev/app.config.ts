import { type ExpoConfig, getConfig } from 'expo/config';
import path from 'node:path';

const { name, slug, scheme, orientation, userInterfaceStyle } = getConfig(path.join(__dirname, '..')).exp;

// Icons and config plugins matter only to a native build, which is made from the root project.
const config: ExpoConfig = {
  name,
  slug,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
  experiments: { reactCompiler: true },
};

export default config;
