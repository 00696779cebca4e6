import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { listLocalizedPlans } from '@/database/localizedPlan';
import { deletePlannedWalk } from '@/database/plannedWalkRepository';
import { ConfirmDialog } from '@/design-system/ConfirmDialog';
import { FlatRow } from '@/design-system/FlatRow';
import { RoundButton } from '@/design-system/RoundButton';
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
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: deletePlan } = useLocalMutation(deletePlannedWalk);
  const { start, stops } = createTimeline(plan);
  const date = formatShortDate(start);

  function confirmDeletion(): void {
    setIsConfirming(false);
    deletePlan(id);
  }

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
          onPress={() => router.push(`/walk/${id}`)}
        />
      </View>
      <RoundButton
        variant="plain"
        icon="trash-2"
        accessibilityLabel={formatMessage('plan.list.delete', { title, date })}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={formatMessage('plan.list.deleteTitle')}
        message={formatMessage('plan.list.deleteMessage')}
        confirmLabel={formatMessage('common.delete')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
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
