import { type Billing, createBilling } from '@/services/billing';

import { createFakeStore, type FakeStore } from './fakeStore';

export type FakeBilling = Billing & { store: FakeStore };

/** The app's own billing logic on a fake store. */
export function createFakeBilling({ isPremium }: { isPremium: boolean }): FakeBilling {
  const store = createFakeStore();
  store.setPremium(isPremium);
  return { ...createBilling(() => store), store };
}

type KeyValueStorage = {
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
};

const STORAGE_KEY = 'fakeStoreHasPremium';

/** Keeps the fake purchase in `storage`, so that it survives a reload as a real one does. */
export function createPersistentFakeBilling(storage: KeyValueStorage): FakeBilling {
  const billing = createFakeBilling({ isPremium: storage.getItem(STORAGE_KEY) === 'true' });
  billing.subscribeToChanges(() =>
    storage.setItem(STORAGE_KEY, String(billing.store.purchases.length > 0)),
  );
  return billing;
}
