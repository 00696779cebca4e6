import type { ReactNode } from 'react';

import { RoundButton } from '@/design-system/RoundButton';
import { formatMessage } from '@/i18n/formatMessage';

import { useLeaveScreen } from './useLeaveScreen';

type BackButtonProps = { isOverPhoto?: boolean };

export function BackButton({ isOverPhoto }: BackButtonProps): ReactNode {
  const leaveScreen = useLeaveScreen();
  return (
    <RoundButton
      icon="arrow-left"
      variant={isOverPhoto ? 'overlay' : 'control'}
      accessibilityLabel={formatMessage('common.back')}
      onPress={leaveScreen}
    />
  );
}
