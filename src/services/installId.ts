import { randomUUID } from 'expo-crypto';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, type SecureStoreOptions } from 'expo-secure-store';

export type InstallIdStore = {
  getInstallId: () => Promise<string>;
  rotateInstallId: () => Promise<void>;
};

/** The part of expo-secure-store that holds the ID. */
export type SecretStorage = {
  getItemAsync: (key: string) => Promise<string | null>;
  setItemAsync: (key: string, value: string, options: SecureStoreOptions) => Promise<void>;
};

const STORAGE_KEY = 'installId';

export function createInstallIdStore(storage: SecretStorage): InstallIdStore {
  let installIdPromise: Promise<string> | undefined;

  async function storeNewId(): Promise<string> {
    const installId = randomUUID();
    // Walk mode sends requests while the screen is locked.
    await storage.setItemAsync(STORAGE_KEY, installId, {
      keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    return installId;
  }

  /** A failed read is not a missing ID: it rejects, and the next call reads again. */
  async function loadId(): Promise<string> {
    try {
      return (await storage.getItemAsync(STORAGE_KEY)) ?? (await storeNewId());
    } catch (error) {
      installIdPromise = undefined;
      throw error;
    }
  }

  return {
    getInstallId: () => (installIdPromise ??= loadId()),
    async rotateInstallId() {
      installIdPromise = Promise.resolve(await storeNewId());
    },
  };
}
