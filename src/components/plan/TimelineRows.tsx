import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/design-system/Icon';
import { Tappable } from '@/design-system/Tappable';
import { type ColorName, COLORS } from '@/design-system/tokens';
import { Typography } from '@/design-system/Typography';
import { formatClockTime } from '@/domain/dates';
import { formatDistance, formatDuration } from '@/domain/measurements';
import { formatOpeningTime, formatTimeSpan, type TimelineStop } from '@/domain/planTimeline';
import { joinDetails } from '@/i18n/bidirectionalText';
import { formatMessage } from '@/i18n/formatMessage';
import { usePreferenceStore } from '@/store/preferenceStore';

import { Thumbnail } from '../photo/Thumbnail';
import { StopNumber } from '../walk/StopNumber';

type ConnectorProps = PropsWithChildren<{ isFirst?: boolean; isLast?: boolean }>;

/** One row's segment of the vertical line, with `children` as its marker. */
function Connector({ isFirst, isLast, children }: ConnectorProps): ReactNode {
  return (
    <View className="w-7 items-center self-stretch">
      <View className={`w-0.5 flex-1 ${isFirst ? 'bg-transparent' : 'bg-walk/30'}`} />
      {children}
      <View className={`w-0.5 flex-1 ${isLast ? 'bg-transparent' : 'bg-walk/30'}`} />
    </View>
  );
}

type EndpointRowProps = { kind: 'setOff' | 'end'; time: Date };

export function EndpointRow({ kind, time }: EndpointRowProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <Connector isFirst={kind === 'setOff'} isLast={kind === 'end'}>
        <View className="h-3.5 w-3.5 rounded-full border-2 border-walk" />
      </Connector>
      <Typography variant="captionStrong" color="walk" className="flex-1 py-2">
        {joinDetails([formatClockTime(time), formatMessage(`plan.timeline.${kind}`)])}
      </Typography>
    </View>
  );
}

type ApproachRowProps = { stop: TimelineStop };

/** The walk that leads to `stop`. */
export function ApproachRow({ stop }: ApproachRowProps): ReactNode {
  const units = usePreferenceStore((preferences) => preferences.units);
  return (
    <View className="flex-row items-center gap-3">
      <Connector />
      <Typography variant="caption" color="secondary" className="flex-1 py-1">
        {joinDetails([
          formatMessage('plan.timeline.walk', { duration: formatDuration(stop.walkMinutes) }),
          formatDistance(stop.walkMeters, units),
        ])}
      </Typography>
    </View>
  );
}

type VisitNoteProps = { icon: IconName; color: ColorName; text: string };

function VisitNote({ icon, color, text }: VisitNoteProps): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} size={13} color={COLORS[color]} />
      <Typography variant="caption" color={color} className="flex-1">
        {text}
      </Typography>
    </View>
  );
}

type VisitRowProps = {
  stop: TimelineStop;
  stopNumber: number;
  isFirstRow: boolean;
  isCurrent: boolean;
};

export function VisitRow({ stop, stopNumber, isFirstRow, isCurrent }: VisitRowProps): ReactNode {
  const { place } = stop;
  return (
    <Tappable
      className="flex-row items-center gap-3"
      onPress={() => router.navigate(`/place/${place.id}`)}
    >
      <Connector isFirst={isFirstRow}>
        <StopNumber value={stopNumber} isCurrent={isCurrent} />
      </Connector>
      <View className="my-1 flex-1 flex-row items-center gap-3 rounded-card bg-card p-2.5">
        <Thumbnail url={place.cardPhotos[0]} category={place.category} size={56} />
        <View className="flex-1">
          <Typography variant="captionStrong" color="walk">
            {formatTimeSpan(stop)}
          </Typography>
          <Typography variant="bodyStrong">{place.name}</Typography>
          {stop.waitMinutes > 0 && (
            <VisitNote
              icon="clock"
              color="accent"
              text={formatMessage('plan.timeline.wait', {
                duration: formatDuration(stop.waitMinutes),
                time: formatOpeningTime(stop),
              })}
            />
          )}
          {!stop.hasKnownHours && (
            <VisitNote icon="help-circle" color="secondary" text={formatMessage('hours.unknown')} />
          )}
        </View>
      </View>
    </Tappable>
  );
}
