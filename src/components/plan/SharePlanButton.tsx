import type { ReactNode } from 'react';

import { RoundButton } from '@/design-system/RoundButton';
import type { PlannedWalk } from '@/domain/plannedWalk';
import { createPlanText } from '@/domain/shareText';
import { useLinks } from '@/hooks/useLinks';
import { formatMessage } from '@/i18n/formatMessage';

type SharePlanButtonProps = { plan: PlannedWalk; isOverPhoto?: boolean };

export function SharePlanButton({ plan, isOverPhoto }: SharePlanButtonProps): ReactNode {
  const { shareText } = useLinks();
  return (
    <RoundButton
      icon="share"
      variant={isOverPhoto ? 'overlay' : 'control'}
      accessibilityLabel={formatMessage('plan.share.plan')}
      onPress={() => shareText(createPlanText(plan))}
    />
  );
}
