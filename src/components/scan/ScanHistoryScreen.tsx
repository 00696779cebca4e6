import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { PillButton } from '@/design-system/PillButton';
import { StatusMessage } from '@/design-system/StatusMessage';
import { SCREEN_MARGIN } from '@/design-system/tokens';
import { formatMessage } from '@/i18n/formatMessage';

import { ClearScansButton } from './ClearScansButton';
import { useScanIds } from './scanQueries';
import { ScanRow } from './ScanRow';
import { ReadFailure } from '../feedback/ReadFailure';
import { StackPage } from '../navigation/StackPage';

function EmptyHistory(): ReactNode {
  return (
    <StatusMessage
      icon="camera"
      title={formatMessage('scan.history.emptyTitle')}
      description={formatMessage('scan.history.empty')}
    >
      <PillButton
        label={formatMessage('scan.camera.takePhoto')}
        onPress={() => router.dismissTo('/scan')}
      />
    </StatusMessage>
  );
}

export function ScanHistoryScreen(): ReactNode {
  const { data: scanIds = [], isSuccess, isError, refetch } = useScanIds();
  return (
    <StackPage
      title={formatMessage('scan.history.title')}
      actions={scanIds.length > 0 && <ClearScansButton />}
    >
      <FlashList
        data={scanIds}
        keyExtractor={(scanId) => scanId}
        renderItem={({ item }) => <ScanRow scanId={item} />}
        ListHeaderComponent={isError ? <ReadFailure onRetry={refetch} /> : null}
        ListEmptyComponent={isSuccess ? EmptyHistory : null}
        contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN }}
      />
    </StackPage>
  );
}
