import { useEntitlementMutation } from '@/hooks/useEntitlementMutation';
import { formatMessage } from '@/i18n/formatMessage';
import { BillingError } from '@/services/billingError';
import { showSnackbar } from '@/store/snackbarStore';
import { recordUsage } from '@/store/usageStore';
import { reportWriteFailure } from '@/store/writeFailure';

type PurchaseActions = {
  isBuying: boolean;
  isRestoring: boolean;
  buyProduct: (productId: string) => void;
  restorePurchases: () => void;
};

function reportFailure(error: Error): void {
  if (error instanceof BillingError) showSnackbar(formatMessage(`paywall.failures.${error.kind}`));
  else reportWriteFailure();
}

/** Buy and Restore, each with a message for every outcome. */
export function usePurchaseActions(onUnlocked?: () => void): PurchaseActions {
  const purchase = useEntitlementMutation((billing, productId: string) =>
    billing.purchase(productId),
  );
  const restore = useEntitlementMutation((billing) => billing.restore());
  const isBusy = purchase.isPending || restore.isPending;
  return {
    isBuying: purchase.isPending,
    isRestoring: restore.isPending,
    buyProduct(productId) {
      if (isBusy) return;
      purchase.mutate(productId, {
        onError: reportFailure,
        onSuccess() {
          recordUsage('purchaseCompleted');
          showSnackbar(formatMessage('paywall.purchased'));
          onUnlocked?.();
        },
      });
    },
    restorePurchases() {
      if (isBusy) return;
      restore.mutate(undefined, {
        onError: reportFailure,
        onSuccess({ premium }) {
          showSnackbar(formatMessage(premium ? 'paywall.restored' : 'paywall.nothingToRestore'));
          if (premium) onUnlocked?.();
        },
      });
    },
  };
}
