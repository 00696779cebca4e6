import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

import type { Language } from '@contract/common';

export type DeviceLocale = {
  getDeviceLanguage: () => Language;
  isRightToLeft: () => boolean;
  /** Takes effect after a reload. */
  setRightToLeft: (isRightToLeft: boolean) => void;
  reloadApp: () => Promise<void>;
};

export const expoDeviceLocale: DeviceLocale = {
  getDeviceLanguage() {
    const languageCodes = getLocales().map(({ languageCode }) => languageCode);
    return languageCodes.find((code) => code === 'en' || code === 'ar') ?? 'en';
  },
  isRightToLeft: () => I18nManager.isRTL,
  setRightToLeft(isRightToLeft) {
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
  },
  reloadApp: () => reloadAppAsync(),
};
