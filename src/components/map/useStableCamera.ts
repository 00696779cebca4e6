import { useMemo } from 'react';

import type { MapCamera } from '@/domain/mapCamera';

/** Returns the same object while the values of the camera are unchanged, so that the map does not move. */
export function useStableCamera({ center: { lat, lng }, zoom }: MapCamera): MapCamera {
  return useMemo(() => ({ center: { lat, lng }, zoom }), [lat, lng, zoom]);
}
