import { readIsPremium } from '@/database/entitlementRepository';

import { useLocalQuery } from './localData';

/** Undefined until the stored entitlement has been read. */
export function useIsPremium(): boolean | undefined {
  return useLocalQuery(['isPremium'], readIsPremium).data;
}
