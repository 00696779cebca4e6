import { PREMIUM_PRODUCT_ID } from '@/services/billing';

import type {
  PurchaseStatus,
  StoreBillingModule,
  StorePurchase,
} from '../../../modules/store-billing';

export type FakeStore = StoreBillingModule & {
  purchases: StorePurchase[];
  isReachable: boolean;
  /** How the store's purchase dialog ends. */
  purchaseStatus: PurchaseStatus;
  /** Completes a purchase outside the app, or refunds it, and notifies the listeners. */
  setPremium: (isPremium: boolean) => void;
};

function createPurchase(isPending: boolean): StorePurchase {
  return { productId: PREMIUM_PRODUCT_ID, token: 'fake-token', isPending, isAcknowledged: false };
}

/** Stands in for the native billing module and the store behind it. */
export function createFakeStore(): FakeStore {
  const listeners = new Set<() => void>();

  async function handleCall<Result>(getResult: () => Result): Promise<Result> {
    if (!store.isReachable) throw new Error('The fake store has isReachable set to false');
    return getResult();
  }

  const store: FakeStore = {
    purchases: [],
    isReachable: true,
    purchaseStatus: 'purchased',
    setPremium(isPremium) {
      store.purchases = isPremium ? [createPurchase(false)] : [];
      for (const listener of listeners) listener();
    },
    getProducts: (productIds) =>
      handleCall(() => productIds.map((id) => ({ id, price: '€14.99' }))),
    purchaseProduct: () =>
      handleCall(() => {
        if (store.purchaseStatus === 'purchased') store.setPremium(true);
        if (store.purchaseStatus === 'pending') store.purchases = [createPurchase(true)];
        return store.purchaseStatus;
      }),
    getPurchases: () => handleCall(() => store.purchases),
    acknowledgePurchase: (token) =>
      handleCall(() => {
        const purchase = store.purchases.find((candidate) => candidate.token === token);
        if (purchase) purchase.isAcknowledged = true;
      }),
    syncPurchases: () => handleCall(() => true),
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  return store;
}
