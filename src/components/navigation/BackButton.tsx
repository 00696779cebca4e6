import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { RoundButton } from '@/design-system/RoundButton';
import { formatMessage } from '@/i18n/formatMessage';

/** A screen that a deep link opened may have nothing behind it. */
export function leaveScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

type BackButtonProps = { isOverPhoto?: boolean };

export function BackButton({ isOverPhoto }: BackButtonProps): ReactNode {
  return (
    <RoundButton
      icon="arrow-left"
      variant={isOverPhoto ? 'overlay' : 'control'}
      accessibilityLabel={formatMessage('common.back')}
      onPress={leaveScreen}
    />
  );
}
