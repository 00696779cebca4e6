import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { FlatRow } from '@/design-system/FlatRow';
import { Section } from '@/design-system/Section';
import { Typography } from '@/design-system/Typography';
import type { PlannedWalk } from '@/domain/plannedWalk';
import { formatMessage } from '@/i18n/formatMessage';
import type { Walk } from '@contract/walks';

import { RouteOverview } from './RouteOverview';
import { StopList } from './StopList';
import { useWalkLegs } from './useWalkLegs';
import { PlanTimeline } from '../plan/PlanTimeline';

type RouteSectionsProps = {
  walk: Walk;
  plan: PlannedWalk | undefined;
  currentIndex: number | undefined;
};

/** The route overview and the ordered stops of Walk detail, which for a plan form a timeline. */
export function RouteSections({ walk, plan, currentIndex }: RouteSectionsProps): ReactNode {
  const legs = useWalkLegs(walk);
  return (
    <>
      <Section title={formatMessage('walk.route')}>
        <RouteOverview stops={walk.stops} legs={legs} currentIndex={currentIndex} />
        <FlatRow
          icon="navigation"
          label={formatMessage('walk.directionsToStart')}
          onPress={() =>
            router.navigate(`/directions/${walk.stops[0].id}?stepFree=${walk.isStepFree}`)
          }
        />
      </Section>
      {plan ? (
        <PlanTimeline plan={plan} currentIndex={currentIndex} />
      ) : (
        <Section title={formatMessage('walk.stops')}>
          <StopList stops={walk.stops} legs={legs} currentIndex={currentIndex} />
        </Section>
      )}
      <Typography variant="caption" color="secondary" className="mt-4">
        {formatMessage('directions.credit')}
      </Typography>
    </>
  );
}
