import { calculateItemDistance, type OptionalPosition } from '@/domain/itemDistance';
import { formatDistance } from '@/domain/measurements';
import { formatMessage } from '@/i18n/formatMessage';
import { useLocationStore } from '@/store/locationStore';
import { usePreferenceStore } from '@/store/preferenceStore';

/** Returns the straight-line distance from the user to `target`, or null when either has no position. */
export function useDistanceText(target: OptionalPosition): string | null {
  const units = usePreferenceStore((preferences) => preferences.units);
  const meters = useLocationStore(
    ({ position }) => position && calculateItemDistance(position, target),
  );
  const isApproximate = useLocationStore(({ permission }) => permission === 'approximate');
  if (meters === null) return null;
  const value = formatDistance(meters, units);
  return isApproximate ? formatMessage('common.units.approximate', { value }) : value;
}
