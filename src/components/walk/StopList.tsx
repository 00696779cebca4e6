import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { FlatRow } from '@/design-system/FlatRow';
import { Typography } from '@/design-system/Typography';
import { formatDuration } from '@/domain/measurements';
import { describeRouteTotals, describeStraightLine } from '@/domain/routes';
import { joinDetails } from '@/i18n/bidirectionalText';
import { formatMessage } from '@/i18n/formatMessage';
import { usePreferenceStore } from '@/store/preferenceStore';
import type { Place } from '@contract/places';

import { StopNumber } from './StopNumber';
import type { WalkLeg } from './useWalkLegs';
import { Thumbnail } from '../photo/Thumbnail';

type StopRowProps = { stop: Place; stopNumber: number; isCurrent: boolean };

function StopRow({ stop, stopNumber, isCurrent }: StopRowProps): ReactNode {
  return (
    <FlatRow
      label={stop.name}
      description={joinDetails([
        formatMessage(`common.categories.${stop.category}`),
        stop.visitMinutes !== null && formatDuration(stop.visitMinutes),
      ])}
      leading={
        <>
          <StopNumber value={stopNumber} isCurrent={isCurrent} />
          <Thumbnail url={stop.cardPhotos[0]} category={stop.category} />
        </>
      }
      onPress={() => router.navigate(`/place/${stop.id}`)}
    />
  );
}

type LegRowProps = { leg: WalkLeg };

function LegRow({ leg: { from, to, route } }: LegRowProps): ReactNode {
  const units = usePreferenceStore((preferences) => preferences.units);
  return (
    <View className="min-h-6 flex-row items-center gap-3">
      <View className="-my-3.5 w-7 items-center self-stretch">
        <View className="w-0.5 flex-1 rounded-full bg-walk/30" />
      </View>
      <View className="flex-1 flex-row flex-wrap gap-x-1">
        {route === null && (
          <Typography variant="caption" color="secondary">
            {formatMessage('directions.unavailable')}
          </Typography>
        )}
        {route !== undefined && (
          <Typography variant="caption" color="secondary">
            {route ? describeRouteTotals(route, units) : describeStraightLine(from, to, units)}
          </Typography>
        )}
      </View>
    </View>
  );
}

type StopListProps = { stops: Place[]; legs: WalkLeg[]; currentIndex: number | undefined };

export function StopList({ stops, legs, currentIndex }: StopListProps): ReactNode {
  return stops.map((stop, stopIndex) => (
    <Fragment key={stopIndex}>
      <StopRow stop={stop} stopNumber={stopIndex + 1} isCurrent={stopIndex === currentIndex} />
      {stopIndex < legs.length && <LegRow leg={legs[stopIndex]} />}
    </Fragment>
  ));
}
