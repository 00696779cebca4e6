import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { listLocalizedPlans } from '@/database/localizedPlan';
import { deletePlannedWalk } from '@/database/plannedWalkRepository';
import { DeleteButton } from '@/design-system/DeleteButton';
import { FlatRow } from '@/design-system/FlatRow';
import { Section } from '@/design-system/Section';
import { formatClockTime, formatShortDate } from '@/domain/dates';
import type { PlannedWalk } from '@/domain/plannedWalk';
import { createTimeline } from '@/domain/planTimeline';
import { useLocalMutation, useLocalQuery } from '@/hooks/localData';
import { joinDetails } from '@/i18n/bidirectionalText';
import { formatMessage } from '@/i18n/formatMessage';

import { Thumbnail } from '../photo/Thumbnail';

type PlannedWalkRowProps = { plan: PlannedWalk };

function PlannedWalkRow({ plan }: PlannedWalkRowProps): ReactNode {
  const { id, title, cardPhotos } = plan.walk;
  const { mutate: deletePlan } = useLocalMutation(deletePlannedWalk);
  const { start, stops } = createTimeline(plan);
  const date = formatShortDate(start);

  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-1">
        <FlatRow
          leading={<Thumbnail url={cardPhotos[0]} category="walk" size={64} />}
          label={title}
          description={joinDetails([
            date,
            formatClockTime(start),
            formatMessage('common.stopCount', { count: stops.length }),
          ])}
          trailing={null}
          onPress={() => router.navigate(`/walk/${id}`)}
        />
      </View>
      <DeleteButton
        variant="plain"
        accessibilityLabel={formatMessage('plan.list.delete', { title, date })}
        dialogTitle={formatMessage('plan.list.deleteTitle')}
        dialogMessage={formatMessage('plan.list.deleteMessage')}
        onDelete={() => deletePlan(id)}
      />
    </View>
  );
}

/** Renders nothing while there are no planned walks. */
export function PlannedWalksSection(): ReactNode {
  const { data: plans = [] } = useLocalQuery(['plannedWalks'], listLocalizedPlans);
  if (plans.length === 0) return null;
  return (
    <Section title={formatMessage('plan.list.title')}>
      {plans.map((plan) => (
        <PlannedWalkRow key={plan.walk.id} plan={plan} />
      ))}
    </Section>
  );
}
