import { useEntitlementSync } from '@/hooks/useEntitlementSync';
import { useLocationUpdates } from '@/hooks/useLocationUpdates';

/** Runs the hooks that outlive any one screen, where their updates re-render nothing else. */
export function BackgroundWork(): null {
  useEntitlementSync();
  useLocationUpdates();
  return null;
}
