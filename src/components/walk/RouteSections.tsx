import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FlatRow } from '@/design-system/FlatRow';
import { Section } from '@/design-system/Section';
import { Typography } from '@/design-system/Typography';
import { formatMessage } from '@/i18n/formatMessage';
import type { Walk } from '@contract/walks';

import { StopList } from './StopList';
import { useWalkLegs } from './useWalkLegs';
import { createLegLines, createStopPins } from './walkOverlays';
import { RouteMap } from '../map/RouteMap';

type RouteSectionsProps = { walk: Walk; currentIndex: number | undefined };

/** The route overview and the ordered stops of Walk detail. */
export function RouteSections({ walk, currentIndex }: RouteSectionsProps): ReactNode {
  const legs = useWalkLegs(walk);
  const lines = createLegLines(legs);
  return (
    <>
      <Section title={formatMessage('walk.route')}>
        {/* The overview takes no touches, so that a drag over it scrolls the page. */}
        <View
          aria-hidden
          pointerEvents="none"
          className="mb-1 h-60 overflow-hidden rounded-card border border-line"
        >
          <RouteMap
            pins={createStopPins(walk.stops, currentIndex)}
            lines={lines}
            framedPositions={[...walk.stops, ...lines.flatMap((line) => line.positions)]}
          />
        </View>
        <FlatRow
          icon="navigation"
          label={formatMessage('walk.directionsToStart')}
          onPress={() => router.push(`/directions/${walk.stops[0].id}?stepFree=${walk.isStepFree}`)}
        />
      </Section>
      <Section title={formatMessage('walk.stops')}>
        <StopList stops={walk.stops} legs={legs} currentIndex={currentIndex} />
      </Section>
      <Typography variant="caption" color="secondary" className="mt-4">
        {formatMessage('directions.credit')}
      </Typography>
    </>
  );
}
