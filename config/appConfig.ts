import type { ExpoConfig } from 'expo/config';
import { withInfoPlist } from 'expo/config-plugins';

import { type EnvironmentVariables, readBuildVariables } from './buildVariables';
import { NATIVE_STRINGS } from './nativeStrings';
import { listPlugins } from './plugins';
import { PRIVACY_MANIFEST } from './privacyManifest';
import { version } from '../package.json';
import { COLORS } from '../src/design-system/tokens';

/** expo-task-manager persists its job, which crashes without `RECEIVE_BOOT_COMPLETED`. */
const ADDED_PERMISSIONS = ['VIBRATE', 'RECEIVE_BOOT_COMPLETED'];

const BLOCKED_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WRITE_EXTERNAL_STORAGE',
];

function qualifyPermission(name: string): string {
  return `android.permission.${name}`;
}

/** Replaces the list that plugins build, to which expo-task-manager adds the unused `fetch` mode. */
function setBackgroundModes(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.UIBackgroundModes = ['audio', 'location'];
    return plistConfig;
  });
}

export function createAppConfig(environment: EnvironmentVariables): ExpoConfig {
  const variables = readBuildVariables(environment);
  const { APP_ID: appId = 'app.rawi.guide', BUILD_NUMBER: buildNumber = 1 } = variables;
  return setBackgroundModes({
    name: 'Rawi',
    slug: 'rawi',
    scheme: 'rawi',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: COLORS.background,
    icon: './assets/brand/icon.png',
    locales: NATIVE_STRINGS,
    ios: {
      bundleIdentifier: appId,
      buildNumber: String(buildNumber),
      config: { usesNonExemptEncryption: false },
      infoPlist: { ...NATIVE_STRINGS.en.ios, CFBundleAllowMixedLocalizations: true },
      privacyManifests: PRIVACY_MANIFEST,
    },
    android: {
      package: appId,
      versionCode: buildNumber,
      // Personal records stay on the phone.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/brand/adaptive-icon.png',
        monochromeImage: './assets/brand/monochrome-icon.png',
        backgroundColor: COLORS.background,
      },
      permissions: ADDED_PERMISSIONS.map(qualifyPermission),
      blockedPermissions: BLOCKED_PERMISSIONS.map(qualifyPermission),
    },
    plugins: listPlugins(variables),
    extra: {
      apiUrl: variables.API_URL,
      privacyPolicyUrl: variables.PRIVACY_POLICY_URL,
      aiProviderName: variables.AI_PROVIDER_NAME,
    },
  });
}
