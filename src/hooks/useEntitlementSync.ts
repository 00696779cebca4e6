import { useEffect } from 'react';

import { useServices } from '@/services/servicesContext';

import { useEntitlementMutation } from './useEntitlementMutation';
import { useForegroundEffect } from './useForegroundEffect';

/** Follows the store's receipts at launch, on each return to the foreground and on store events. */
export function useEntitlementSync(): void {
  const { billing } = useServices();
  const { mutate: syncEntitlement } = useEntitlementMutation(() => billing.getEntitlement());
  useForegroundEffect(syncEntitlement);
  useEffect(() => billing.subscribeToChanges(() => syncEntitlement()), [billing, syncEntitlement]);
}
