import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { RoundButton } from '@/design-system/RoundButton';
import { SwitchRow } from '@/design-system/SwitchRow';
import { Typography } from '@/design-system/Typography';
import { describeRouteTotals } from '@/domain/routes';
import { useRequestPosition } from '@/hooks/useRequestPosition';
import { formatMessage } from '@/i18n/formatMessage';
import type { MapLine } from '@/services/mapProps';
import { useLocationStore } from '@/store/locationStore';
import { usePreferenceStore } from '@/store/preferenceStore';
import type { Place } from '@contract/places';

import { DirectionsBody } from './DirectionsBody';
import { SystemMapsButton } from './SystemMapsButton';
import { type Directions, useDirections } from './useDirections';
import { getCategoryImage } from '../map/pinImages';
import { createRouteLine } from '../map/routeLine';
import { RoutePage } from '../map/RoutePage';
import { BackButton } from '../navigation/BackButton';
import { AMENITY_ICONS } from '../place/amenityIcons';
import { StoryBar } from '../story/StoryBar';

function createLines(directions: Directions, place: Place): MapLine[] {
  if (directions.status !== 'found' && directions.status !== 'noRoute') return [];
  const route = directions.status === 'found' ? directions.route : null;
  return [createRouteLine(place.id, route, [directions.origin, place])];
}

type PlaceDirectionsProps = { place: Place; isInitiallyStepFree: boolean };

export function PlaceDirections({ place, isInitiallyStepFree }: PlaceDirectionsProps): ReactNode {
  const units = usePreferenceStore((preferences) => preferences.units);
  const position = useLocationStore((location) => location.position);
  const requestPosition = useRequestPosition();
  const [isStepFree, setIsStepFree] = useState(isInitiallyStepFree);
  // The route keeps its origin as the user walks, so that losing the connection does not lose it.
  const [origin, setOrigin] = useState(position);
  if (position && !origin) setOrigin(position);
  const directions = useDirections(origin, place, isStepFree);

  async function updateOrigin(): Promise<void> {
    setOrigin((await requestPosition()) ?? origin);
  }

  const lines = createLines(directions, place);
  const image = getCategoryImage(place.category, true);
  return (
    <RoutePage
      map={{
        lines,
        pins: [{ id: place.id, position: place, image, accessibilityLabel: place.name }],
        framedPositions: [place, ...lines.flatMap((line) => line.positions)],
      }}
      topBar={
        <>
          <BackButton />
          {origin && (
            <RoundButton
              icon="crosshair"
              accessibilityLabel={formatMessage('directions.reroute')}
              onPress={updateOrigin}
            />
          )}
        </>
      }
      footer={<SystemMapsButton destination={place} />}
    >
      <ScrollView className="mt-4" contentContainerClassName="px-margin pb-2">
        <View accessible accessibilityRole="header" className="pb-1">
          <Typography variant="captionStrong" color="walk">
            {directions.status === 'found'
              ? describeRouteTotals(directions.route, units)
              : formatMessage('directions.heading')}
          </Typography>
          <Typography variant="section">{place.name}</Typography>
        </View>
        {origin && directions.status !== 'tooFar' && (
          <SwitchRow
            icon={AMENITY_ICONS.stepFree}
            label={formatMessage('directions.stepFree')}
            isOn={isStepFree}
            onChange={setIsStepFree}
          />
        )}
        <DirectionsBody
          directions={directions}
          destination={place}
          isStepFree={isStepFree}
          onLocate={updateOrigin}
        />
      </ScrollView>
      <StoryBar />
    </RoutePage>
  );
}
