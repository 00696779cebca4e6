import { registerDevMenuItems } from 'expo-dev-client';
import * as SecureStore from 'expo-secure-store';

import type { Billing } from '@/services/billing';

import { createPersistentFakeBilling } from '../fakes/app/fakeBilling';

/** Creates the fake billing, and adds its premium switch to the developer menu. */
export function createPhoneBilling(): Billing {
  const billing = createPersistentFakeBilling(SecureStore);
  void registerDevMenuItems([
    { name: 'Grant Premium', callback: () => billing.store.setPremium(true), shouldCollapse: true },
    {
      name: 'Refund Premium',
      callback: () => billing.store.setPremium(false),
      shouldCollapse: true,
    },
  ]);
  return billing;
}
