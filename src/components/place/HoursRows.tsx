import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { FlatRow } from '@/design-system/FlatRow';
import { Icon } from '@/design-system/Icon';
import { Typography } from '@/design-system/Typography';
import { formatLongDate, formatWeekday } from '@/domain/dates';
import { describeDayHours, describeNextChange } from '@/domain/openingHours';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { formatMessage } from '@/i18n/formatMessage';
import { getOpenState } from '@contract/openState';
import type { Schedule } from '@contract/places';
import { convertToZonedDate } from '@contract/zonedDate';

type WeekHoursProps = { schedule: Schedule; today: number };

function WeekHours({ schedule, today }: WeekHoursProps): ReactNode {
  const days = Array.from({ length: 7 }, (_, dayOffset) => (today + dayOffset) % 7);
  return (
    <View className="mb-1 gap-1.5 rounded-2xl bg-card px-4 py-3">
      {days.map((day) => {
        const color = day === today ? 'primary' : 'secondary';
        return (
          <View key={day} accessible className="flex-row justify-between gap-3">
            <Typography color={color}>{formatWeekday(day)}</Typography>
            <Typography color={color} align="end" className="shrink">
              {describeDayHours(schedule, day)}
            </Typography>
          </View>
        );
      })}
    </View>
  );
}

type HoursRowsProps = { schedule: Schedule };

/** The open state with its next change; a tap shows the week. */
export function HoursRows({ schedule }: HoursRowsProps): ReactNode {
  const now = useCurrentMinute();
  const [isExpanded, setIsExpanded] = useState(false);
  if (schedule.hours === null)
    return <FlatRow icon="clock" label={formatMessage('hours.unknown')} />;

  const state = getOpenState(schedule, now);
  const label =
    state.status === 'stale'
      ? formatMessage('hours.asOf', { date: formatLongDate(new Date(schedule.fetchedAt)) })
      : formatMessage(`hours.${state.status}`);
  return (
    <>
      <FlatRow
        icon="clock"
        label={label}
        labelColor={state.status === 'open' ? 'open' : undefined}
        value={describeNextChange(state)}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />}
        accessibilityState={{ expanded: isExpanded }}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <WeekHours schedule={schedule} today={convertToZonedDate(now, schedule).getDay()} />
      )}
    </>
  );
}
