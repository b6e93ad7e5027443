// dev/ is a second Expo project: the same app, with the development entry point and a web preview.
import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';

const config: ExpoConfig = {
  name: 'Tagdeck',
  slug: 'tagdeck',
  scheme: 'tagdeck',
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
};

export default config;
