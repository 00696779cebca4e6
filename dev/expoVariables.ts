/** Runs Expo's commands for development, without its hosted services and without opening windows. */
export const EXPO_VARIABLES = {
  // NativeWind reads the root app configuration, whichever project is being bundled.
  APP_VARIANT: 'development',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};
