import { execFileSync } from 'node:child_process';

import { describe, expect, test } from 'vitest';

import { readBuildVariables } from './buildVariables';
import { NATIVE_STRINGS } from './nativeStrings';

const PRODUCTION_VARIABLES = {
  API_URL: 'https://api.example.com',
  PRIVACY_POLICY_URL: 'https://example.com/privacy',
  GOOGLE_MAPS_ANDROID_KEY: 'android-key',
  GOOGLE_MAPS_IOS_KEY: 'ios-key',
};

test.each(Object.keys(PRODUCTION_VARIABLES))('a production build needs %s', (name) => {
  expect(() => readBuildVariables({ ...PRODUCTION_VARIABLES, [name]: undefined })).toThrow(name);
});

test('a production build refuses an http API', () => {
  expect(() =>
    readBuildVariables({ ...PRODUCTION_VARIABLES, API_URL: 'http://api.example.com' }),
  ).toThrow('API_URL must be an https URL');
});

test('a development build needs no other variable', () => {
  expect(readBuildVariables({ APP_VARIANT: 'development' })).toEqual({ isDevelopment: true });
});

describe('after every plugin has run', () => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, ...PRODUCTION_VARIABLES, EXPO_OFFLINE: '1' },
  });
  const { android, ios } = JSON.parse(output)._internal.modResults;

  test('Android requests only the permissions in use', () => {
    const permissions = android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(permissions.toSorted()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  test('iOS runs in the background only for speech and walks', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio', 'location']);
  });

  test('each iOS permission prompt has an Arabic text', () => {
    // expo-dev-client adds the local network prompt, and strips it from a release build.
    const promptKeys = Object.keys(ios.infoPlist).filter((key) =>
      /(?<!LocalNetwork)UsageDescription$/.test(key),
    );
    expect(Object.keys(NATIVE_STRINGS.ar.ios)).toEqual(expect.arrayContaining(promptKeys));
  });
});
