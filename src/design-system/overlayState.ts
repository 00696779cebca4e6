import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';

const useVisibleOverlayCount = create(() => 0);

/**
 * Returns whether a sheet or dialog should be visible. Its portal renders above every screen, so it
 * hides while the screen that owns it is not focused.
 */
export function useOverlayVisibility(isOpen: boolean): boolean {
  const isVisible = useIsFocused() && isOpen;
  useEffect(() => {
    if (!isVisible) return;
    useVisibleOverlayCount.setState((count) => count + 1);
    return () => useVisibleOverlayCount.setState((count) => count - 1);
  }, [isVisible]);
  return isVisible;
}

export function useHasVisibleOverlay(): boolean {
  return useVisibleOverlayCount((count) => count > 0);
}
