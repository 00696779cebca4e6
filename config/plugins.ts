import type { ExpoConfig } from 'expo/config';

import type { BuildVariables } from './buildVariables';
import { COLORS } from '../src/design-system/tokens';

/** Each `false` removes a permission or a service that a plugin adds and Rawi does not use. */
export function listPlugins(variables: BuildVariables): ExpoConfig['plugins'] {
  return [
    ['expo-router', { sitemap: false }],
    ['expo-dev-client', { addGeneratedScheme: variables.isDevelopment }],
    [
      'expo-splash-screen',
      {
        image: './assets/brand/splash-icon.png',
        imageWidth: 180,
        backgroundColor: COLORS.background,
      },
    ],
    // `supportsRTL` is left out: on iOS it would overwrite the direction that the user chose.
    ['expo-localization', { supportedLocales: ['en', 'ar'] }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-camera',
      { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: variables.GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: variables.GOOGLE_MAPS_IOS_KEY,
      },
    ],
  ];
}
