import { useEntitlementSync } from '@/hooks/useEntitlementSync';
import { useLocationUpdates } from '@/hooks/useLocationUpdates';
import { useWalkRecovery } from '@/hooks/useWalkRecovery';

/** Runs the hooks that outlive any one screen, where their updates re-render nothing else. */
export function BackgroundWork(): null {
  useEntitlementSync();
  useLocationUpdates();
  useWalkRecovery();
  return null;
}
