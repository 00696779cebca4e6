import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { savePlannedWalk } from '@/database/plannedWalkRepository';
import { PillButton } from '@/design-system/PillButton';
import type { PlannedWalk } from '@/domain/plannedWalk';
import { useLocalMutation } from '@/hooks/localData';
import { formatMessage } from '@/i18n/formatMessage';
import { showSnackbar } from '@/store/snackbarStore';

type SavePlanButtonProps = { plan: PlannedWalk };

/** Stores the plan, and replaces the planner with its Walk detail. */
export function SavePlanButton({ plan }: SavePlanButtonProps): ReactNode {
  const { mutate: savePlan, isPending } = useLocalMutation(savePlannedWalk);

  function openSavedPlan(): void {
    showSnackbar(formatMessage('plan.saved'));
    router.replace(`/walk/${plan.walk.id}`);
  }

  return (
    <PillButton
      icon="flag"
      label={formatMessage('plan.save')}
      isLoading={isPending}
      onPress={() => savePlan(plan, { onSuccess: openSavedPlan })}
    />
  );
}
