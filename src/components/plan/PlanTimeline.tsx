import { Fragment, type ReactNode } from 'react';

import { Section } from '@/design-system/Section';
import { Typography } from '@/design-system/Typography';
import { formatShortDate } from '@/domain/dates';
import type { PlannedWalk } from '@/domain/plannedWalk';
import { createTimeline } from '@/domain/planTimeline';
import { isolateText, joinDetails } from '@/i18n/bidirectionalText';
import { formatMessage } from '@/i18n/formatMessage';

import { ApproachRow, EndpointRow, VisitRow } from './TimelineRows';

type PlanTimelineProps = {
  plan: PlannedWalk;
  /** The stop that Walk mode has reached. */
  currentIndex?: number;
};

export function PlanTimeline({ plan, currentIndex }: PlanTimelineProps): ReactNode {
  const { start, end, stops } = createTimeline(plan);
  const hasStartPoint = stops[0].walkMinutes > 0;
  return (
    <Section title={formatMessage('plan.timeline.title')}>
      <Typography variant="caption" color="secondary" className="-mt-1 mb-2">
        {joinDetails([
          formatShortDate(start),
          formatMessage('plan.options.cityTime', { city: isolateText(stops[0].place.cityName) }),
        ])}
      </Typography>
      {hasStartPoint && <EndpointRow kind="setOff" time={start} />}
      {stops.map((stop, stopIndex) => {
        const isFirstRow = stopIndex === 0 && !hasStartPoint;
        return (
          <Fragment key={stop.placeId}>
            {!isFirstRow && <ApproachRow stop={stop} />}
            <VisitRow
              stop={stop}
              stopNumber={stopIndex + 1}
              isFirstRow={isFirstRow}
              isCurrent={stopIndex === currentIndex}
            />
          </Fragment>
        );
      })}
      <EndpointRow kind="end" time={end} />
    </Section>
  );
}
