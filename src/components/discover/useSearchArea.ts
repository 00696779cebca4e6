import { useLocationStore } from '@/store/locationStore';
import { usePreferenceStore } from '@/store/preferenceStore';

/** `locating` lasts while it is not yet known whether there is a position to search around. */
export type SearchArea = 'city' | 'nearMe' | 'locating' | 'none';

/** Returns what Discover searches. Without a position, Near me falls back to the last city. */
export function useSearchArea(): SearchArea {
  const hasCity = usePreferenceStore(({ city }) => city !== null);
  const isNearMe = usePreferenceStore((preferences) => preferences.isNearMe);
  const hasPosition = useLocationStore(({ position }) => position !== null);
  const isLocating = useLocationStore(
    (location) => location.permission === null || location.isLocating,
  );
  if (hasCity && !isNearMe) return 'city';
  if (hasPosition) return 'nearMe';
  if (isLocating) return 'locating';
  return hasCity ? 'city' : 'none';
}
