import type { DeviceLocale } from '@/services/deviceLocale';
import type { Language } from '@contract/common';

export type FakeDeviceLocale = DeviceLocale & { reloadCount: number };

export function createFakeDeviceLocale(deviceLanguage: Language): FakeDeviceLocale {
  let isRightToLeft = deviceLanguage === 'ar';
  let isRightToLeftAfterReload = isRightToLeft;
  const deviceLocale: FakeDeviceLocale = {
    reloadCount: 0,
    getDeviceLanguage: () => deviceLanguage,
    isRightToLeft: () => isRightToLeft,
    setRightToLeft(value) {
      isRightToLeftAfterReload = value;
    },
    async reloadApp() {
      deviceLocale.reloadCount += 1;
      isRightToLeft = isRightToLeftAfterReload;
    },
  };
  return deviceLocale;
}
