import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { readIsPremium, writeEntitlement } from '@/database/entitlementRepository';
import type { Entitlement } from '@/domain/entitlement';
import type { Billing } from '@/services/billing';
import { useServices } from '@/services/servicesContext';

import { LOCAL_QUERY_KEY } from './localData';

/**
 * Stores the entitlement that `callStore` resolves to; a rejection stores nothing. The calls share
 * a scope and so run one at a time: a slow query cannot overwrite a later purchase.
 */
export function useEntitlementMutation<Input = void>(
  callStore: (billing: Billing, input: Input) => Promise<Entitlement>,
): UseMutationResult<Entitlement, Error, Input> {
  const { billing, database } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id: 'entitlement' },
    async mutationFn(input: Input) {
      const entitlement = await callStore(billing, input);
      const wasPremium = await readIsPremium(database);
      await writeEntitlement(database, entitlement);
      if (entitlement.premium !== wasPremium) {
        await queryClient.invalidateQueries({ queryKey: LOCAL_QUERY_KEY });
      }
      return entitlement;
    },
  });
}
