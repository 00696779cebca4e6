import { type DeviceLocale, expoDeviceLocale } from '@/services/deviceLocale';

const STORAGE_KEY = 'layoutDirection';

/** As on a phone, the stored direction is applied at startup, so a change needs a reload. */
export function createBrowserLocale(): DeviceLocale {
  const deviceDirection = expoDeviceLocale.getDeviceLanguage() === 'ar' ? 'rtl' : 'ltr';
  document.documentElement.dir = localStorage.getItem(STORAGE_KEY) ?? deviceDirection;
  return {
    getDeviceLanguage: expoDeviceLocale.getDeviceLanguage,
    isRightToLeft: () => document.documentElement.dir === 'rtl',
    setRightToLeft: (isRightToLeft) =>
      localStorage.setItem(STORAGE_KEY, isRightToLeft ? 'rtl' : 'ltr'),
    reloadApp: async () => window.location.reload(),
  };
}
