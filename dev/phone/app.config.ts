import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from '../../config/appConfig';

const { name, slug, scheme, version, platforms, userInterfaceStyle, extra } = createAppConfig({
  ...process.env,
  APP_VARIANT: 'development',
});

const hasMapKey = {
  android: Boolean(process.env.GOOGLE_MAPS_ANDROID_KEY),
  ios: Boolean(process.env.GOOGLE_MAPS_IOS_KEY),
};

/** Only what the bundler serves: the native side of a development build comes from the root project. */
const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  platforms,
  userInterfaceStyle,
  extra: { ...extra, hasMapKey },
};

export default config;
