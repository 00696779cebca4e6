import type { ReactNode } from 'react';

import { PillButton } from '@/design-system/PillButton';
import { Skeleton, SkeletonBlock } from '@/design-system/Skeleton';
import { describeStraightLine } from '@/domain/routes';
import { formatMessage } from '@/i18n/formatMessage';
import { usePreferenceStore } from '@/store/preferenceStore';
import type { Position } from '@contract/common';

import { RouteProblem } from './RouteProblem';
import { StepList } from './StepList';
import type { Directions } from './useDirections';
import { describeRequestFailure } from '../feedback/RequestFailure';

type DirectionsBodyProps = {
  directions: Directions;
  destination: Position;
  isStepFree: boolean;
  onLocate: () => void;
};

/** The steps, or the reason that there are none. */
export function DirectionsBody({
  directions,
  destination,
  isStepFree,
  onLocate,
}: DirectionsBodyProps): ReactNode {
  const units = usePreferenceStore((preferences) => preferences.units);
  switch (directions.status) {
    case 'found':
      return <StepList steps={directions.route.steps} />;
    case 'loading':
      return (
        <Skeleton accessibilityLabel={formatMessage('common.loading')}>
          <SkeletonBlock className="mt-2 h-11" />
          <SkeletonBlock className="h-11" />
          <SkeletonBlock className="h-11" />
        </Skeleton>
      );
    case 'noPosition':
      return (
        <RouteProblem
          icon="crosshair"
          title={formatMessage('directions.noPosition.title')}
          details={[formatMessage('directions.noPosition.description')]}
        >
          <PillButton
            icon="navigation"
            label={formatMessage('directions.noPosition.action')}
            onPress={onLocate}
          />
        </RouteProblem>
      );
    case 'failed':
      return (
        <RouteProblem
          icon="wifi-off"
          title={formatMessage('common.failure.offline')}
          details={[describeRequestFailure(directions.error)]}
        >
          <PillButton
            icon="refresh-cw"
            label={formatMessage('common.retry')}
            onPress={directions.retry}
          />
        </RouteProblem>
      );
    case 'tooFar':
    case 'noRoute': {
      const details = [describeStraightLine(directions.origin, destination, units)];
      if (directions.status === 'tooFar') details.push(formatMessage('directions.tooFar'));
      else if (isStepFree) details.push(formatMessage('directions.noStepFreeRoute'));
      return (
        <RouteProblem
          icon="slash"
          title={formatMessage('directions.unavailable')}
          details={details}
        />
      );
    }
  }
}
