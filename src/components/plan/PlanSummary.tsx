import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tag } from '@/design-system/Tag';
import { Typography } from '@/design-system/Typography';
import { formatDistance } from '@/domain/measurements';
import type { PlannedWalk } from '@/domain/plannedWalk';
import { createTimeline, formatTimeSpan } from '@/domain/planTimeline';
import { formatMessage } from '@/i18n/formatMessage';
import { usePreferenceStore } from '@/store/preferenceStore';

import { AMENITY_ICONS } from '../place/amenityIcons';
import { RouteOverview } from '../walk/RouteOverview';
import { useWalkLegs } from '../walk/useWalkLegs';

type PlanSummaryProps = { plan: PlannedWalk; requestedCount: number };

export function PlanSummary({ plan, requestedCount }: PlanSummaryProps): ReactNode {
  const { walk } = plan;
  const units = usePreferenceStore((preferences) => preferences.units);
  const legs = useWalkLegs(walk);
  const skippedCount = requestedCount - walk.stops.length;
  return (
    <View className="mt-3">
      <Typography accessibilityRole="header" variant="title">
        {walk.title}
      </Typography>
      <View className="mb-4 mt-1 flex-row flex-wrap gap-1.5">
        <Tag color="walk" icon="clock" label={formatTimeSpan(createTimeline(plan))} />
        <Tag
          color="secondary"
          label={formatMessage('common.stopCount', { count: walk.stops.length })}
        />
        <Tag color="secondary" label={formatDistance(walk.totalMeters, units)} />
        {walk.isStepFree && (
          <Tag
            color="secondary"
            icon={AMENITY_ICONS.stepFree}
            label={formatMessage('common.amenities.stepFree')}
          />
        )}
        {skippedCount > 0 && (
          <Tag color="accent" label={formatMessage('plan.skipped.tag', { skippedCount })} />
        )}
      </View>
      <RouteOverview stops={walk.stops} legs={legs} />
    </View>
  );
}
