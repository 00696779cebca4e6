import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { PillButton } from '@/design-system/PillButton';
import { StatusMessage } from '@/design-system/StatusMessage';
import { formatMessage } from '@/i18n/formatMessage';

import { StackPage } from './StackPage';

export function MissingRouteScreen(): ReactNode {
  return (
    <StackPage>
      <StatusMessage icon="compass" title={formatMessage('common.missingPage.title')}>
        <PillButton
          label={formatMessage('common.missingPage.action')}
          onPress={() => router.dismissTo('/')}
        />
      </StatusMessage>
    </StackPage>
  );
}
