import { millisecondsInMinute } from 'date-fns/constants';
import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const POLL_INTERVAL_MS = 10_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

function getEpochMinute(): number {
  return Math.floor(Date.now() / millisecondsInMinute);
}

/** Returns the start of the current minute, and re-renders when it changes. */
export function useCurrentMinute(): Date {
  const epochMinute = useSyncExternalStore(subscribeToClock, getEpochMinute);
  return useMemo(() => new Date(epochMinute * millisecondsInMinute), [epochMinute]);
}
