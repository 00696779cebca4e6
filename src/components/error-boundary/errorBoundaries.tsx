import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { ScrollView } from 'react-native';

import { PillButton } from '@/design-system/PillButton';
import { StatusMessage } from '@/design-system/StatusMessage';
import { formatMessage } from '@/i18n/formatMessage';
import { recordUsage } from '@/store/usageStore';

import { StackPage } from '../navigation/StackPage';

/** Replaces the whole navigator after an error outside any screen, such as in a sheet. */
export function RootErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => recordUsage('renderError'), [error]);
  return (
    <ScrollView contentContainerClassName="grow justify-center">
      <StatusMessage
        icon="alert-triangle"
        title={formatMessage('settings.crash.title')}
        description={formatMessage('settings.crash.description')}
      >
        <PillButton icon="refresh-cw" label={formatMessage('common.retry')} onPress={retry} />
      </StatusMessage>
    </ScrollView>
  );
}

/** Replaces one screen. The navigator survives, so Back leads to the screen before it. */
export function ScreenErrorBoundary(props: ErrorBoundaryProps): ReactNode {
  return (
    <StackPage>
      <RootErrorBoundary {...props} />
    </StackPage>
  );
}
