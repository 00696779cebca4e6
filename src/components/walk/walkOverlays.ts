import { formatMessage } from '@/i18n/formatMessage';
import type { MapLine, MapPin } from '@/services/mapProps';
import type { Place } from '@contract/places';

import type { WalkLeg } from './useWalkLegs';
import { getStopImage } from '../map/pinImages';
import { createRouteLine } from '../map/routeLine';

export function createStopPins(stops: Place[], currentIndex: number | undefined): MapPin[] {
  return stops.map((stop, stopIndex) => ({
    id: `stop-${stopIndex}`,
    position: stop,
    image: getStopImage(stopIndex, stopIndex === currentIndex),
    accessibilityLabel: formatMessage('walk.numberedStop', {
      number: stopIndex + 1,
      name: stop.name,
    }),
    isOnTop: stopIndex === currentIndex,
  }));
}

/** Returns a line for each loaded leg. With `activeIndex`, all other legs are inactive. */
export function createLegLines(legs: WalkLeg[], activeIndex?: number): MapLine[] {
  return legs.flatMap(({ from, to, route }, legIndex): MapLine[] => {
    if (route === undefined) return [];
    const line = createRouteLine(`leg-${legIndex}`, route, [from, to]);
    const isActive = activeIndex === undefined || legIndex === activeIndex;
    return [isActive ? line : { ...line, kind: 'inactive' }];
  });
}
