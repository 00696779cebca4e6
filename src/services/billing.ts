import type { Entitlement } from '@/domain/entitlement';

import { BillingError } from './billingError';
import {
  loadStoreBillingModule,
  type StoreBillingModule,
  type StoreProduct,
} from '../../modules/store-billing';

/** The one non-consumable product, under the same ID in both stores. */
export const PREMIUM_PRODUCT_ID = 'rawi.premium';

/** A call that fails rejects with a `BillingError`. */
export type Billing = {
  getProducts: () => Promise<StoreProduct[]>;
  purchase: (productId: string) => Promise<Entitlement>;
  /** May ask the user to sign in to the store, so only a tap calls it. */
  restore: () => Promise<Entitlement>;
  /** Reads the store's receipts without any prompt. */
  getEntitlement: () => Promise<Entitlement>;
  /** Reports refunds and purchases that complete later. Returns a function that unsubscribes. */
  subscribeToChanges: (listener: () => void) => () => void;
};

function createEntitlement(isPremium: boolean): Entitlement {
  return {
    premium: isPremium,
    productId: isPremium ? PREMIUM_PRODUCT_ID : null,
    verifiedAt: new Date().toISOString(),
  };
}

function throwUnreachable(cause: unknown): never {
  throw new BillingError('unreachable', { cause });
}

/** `getStore` is called on use, so that importing this file needs no native module. */
export function createBilling(getStore: () => StoreBillingModule): Billing {
  async function getEntitlement(): Promise<Entitlement> {
    const purchases = await getStore().getPurchases().catch(throwUnreachable);
    const purchase = purchases.find(
      ({ productId, isPending }) => productId === PREMIUM_PRODUCT_ID && !isPending,
    );
    if (purchase && !purchase.isAcknowledged) {
      // Play refunds a purchase left unacknowledged for three days. The next query retries a failure.
      getStore()
        .acknowledgePurchase(purchase.token)
        .catch(() => undefined);
    }
    return createEntitlement(purchase !== undefined);
  }

  return {
    getEntitlement,
    getProducts: () => getStore().getProducts([PREMIUM_PRODUCT_ID]).catch(throwUnreachable),
    async purchase(productId) {
      const status = await getStore().purchaseProduct(productId).catch(throwUnreachable);
      if (status !== 'purchased') throw new BillingError(status);
      // This query only acknowledges the purchase: the user has paid, whatever its result.
      await getEntitlement().catch(() => undefined);
      return createEntitlement(true);
    },
    async restore() {
      const isSynced = await getStore().syncPurchases().catch(throwUnreachable);
      if (!isSynced) throw new BillingError('cancelled');
      return getEntitlement();
    },
    subscribeToChanges(listener) {
      const subscription = getStore().addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
  };
}

export const storeBilling = createBilling(loadStoreBillingModule);
