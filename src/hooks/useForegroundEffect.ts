import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` on mount, and each time the app returns to the foreground. */
export function useForegroundEffect(listener: () => void): void {
  const callListener = useEffectEvent(listener);
  useEffect(() => {
    callListener();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') callListener();
    });
    return () => subscription.remove();
  }, []);
}
