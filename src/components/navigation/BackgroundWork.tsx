import { useLocationUpdates } from '@/hooks/useLocationUpdates';

/** Runs the hooks that outlive any one screen, where their updates re-render nothing else. */
export function BackgroundWork(): null {
  useLocationUpdates();
  return null;
}
