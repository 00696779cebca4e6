import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { RoundButton } from '@/design-system/RoundButton';
import { formatMessage } from '@/i18n/formatMessage';

type HistoryButtonProps = { isOverPhoto?: boolean };

export function HistoryButton({ isOverPhoto }: HistoryButtonProps): ReactNode {
  return (
    <RoundButton
      icon="clock"
      variant={isOverPhoto ? 'overlay' : 'control'}
      accessibilityLabel={formatMessage('scan.history.title')}
      onPress={() => router.navigate('/scan-history')}
    />
  );
}
