import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FlatRow } from '@/design-system/FlatRow';
import { Icon, type IconName } from '@/design-system/Icon';
import { COLORS } from '@/design-system/tokens';
import { Typography } from '@/design-system/Typography';
import { formatDistance } from '@/domain/measurements';
import { describeStep } from '@/domain/routes';
import { formatMessage } from '@/i18n/formatMessage';
import { usePreferenceStore } from '@/store/preferenceStore';
import type { Maneuver, RouteStep } from '@contract/routes';

const MANEUVER_ICONS: Record<Maneuver, IconName> = {
  depart: 'navigation-2',
  continue: 'arrow-up',
  slightLeft: 'arrow-up-left',
  left: 'corner-up-left',
  sharpLeft: 'arrow-down-left',
  slightRight: 'arrow-up-right',
  right: 'corner-up-right',
  sharpRight: 'arrow-down-right',
  uTurn: 'rotate-ccw',
  roundabout: 'refresh-ccw',
  steps: 'bar-chart',
  elevator: 'chevrons-up',
  escalator: 'trending-up',
  ferry: 'anchor',
  arrive: 'map-pin',
};

type StepListProps = { steps: RouteStep[] };

export function StepList({ steps }: StepListProps): ReactNode {
  const units = usePreferenceStore((preferences) => preferences.units);
  return (
    <>
      {steps.map((step, stepIndex) => (
        <FlatRow
          key={stepIndex}
          label={describeStep(step)}
          value={step.distanceMeters > 0 ? formatDistance(step.distanceMeters, units) : undefined}
          leading={
            <View className="h-9 w-9 items-center justify-center rounded-full bg-control">
              <Icon name={MANEUVER_ICONS[step.maneuver]} size={18} color={COLORS.walk} />
            </View>
          }
        />
      ))}
      <Typography variant="caption" color="secondary" className="mt-2">
        {formatMessage('directions.credit')}
      </Typography>
    </>
  );
}
