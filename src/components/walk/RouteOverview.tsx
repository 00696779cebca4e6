import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Place } from '@contract/places';

import type { WalkLeg } from './useWalkLegs';
import { createLegLines, createStopPins } from './walkOverlays';
import { RouteMap } from '../map/RouteMap';

type RouteOverviewProps = { stops: Place[]; legs: WalkLeg[]; currentIndex?: number };

/** A map of the whole walk. It takes no touches, so that a drag over it scrolls the page. */
export function RouteOverview({ stops, legs, currentIndex }: RouteOverviewProps): ReactNode {
  const lines = createLegLines(legs);
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="mb-1 h-60 overflow-hidden rounded-card border border-line"
    >
      <RouteMap
        pins={createStopPins(stops, currentIndex)}
        lines={lines}
        framedPositions={[...stops, ...lines.flatMap((line) => line.positions)]}
      />
    </View>
  );
}
