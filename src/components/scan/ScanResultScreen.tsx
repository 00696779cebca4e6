import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { deleteScan } from '@/database/scanRepository';
import { DeleteButton } from '@/design-system/DeleteButton';
import { PillButton } from '@/design-system/PillButton';
import { StatusMessage } from '@/design-system/StatusMessage';
import { useLocalMutation } from '@/hooks/localData';
import { formatMessage } from '@/i18n/formatMessage';

import { ScanImage } from './ScanImage';
import { ScanOutcome } from './ScanOutcome';
import { useScan } from './scanQueries';
import { ReadFailure } from '../feedback/ReadFailure';
import { StackPage } from '../navigation/StackPage';
import { useLeaveScreen } from '../navigation/useLeaveScreen';

type ScanResultScreenProps = { scanId: string };

function DeleteScanButton({ scanId }: ScanResultScreenProps): ReactNode {
  const leaveScreen = useLeaveScreen();
  const { mutate: deleteAndLeave } = useLocalMutation(async (database) => {
    await deleteScan(database, scanId);
    leaveScreen();
  });
  return (
    <DeleteButton
      accessibilityLabel={formatMessage('scan.result.delete')}
      dialogTitle={formatMessage('scan.result.deleteTitle')}
      dialogMessage={formatMessage('scan.result.deleteMessage')}
      onDelete={deleteAndLeave}
    />
  );
}

export function ScanResultScreen({ scanId }: ScanResultScreenProps): ReactNode {
  const { data: scan, isError, refetch } = useScan(scanId);
  return (
    <StackPage
      title={formatMessage('scan.result.title')}
      actions={scan && <DeleteScanButton scanId={scanId} />}
      footer={
        <PillButton
          variant={scan?.status === 'done' ? 'primary' : 'outlined'}
          icon="camera"
          label={formatMessage('scan.result.scanAnother')}
          onPress={() => router.dismissTo('/scan')}
        />
      }
    >
      <ScrollView contentContainerClassName="px-margin pb-4">
        {isError && <ReadFailure onRetry={refetch} />}
        {scan === null && (
          <StatusMessage icon="camera-off" title={formatMessage('scan.result.missing')} />
        )}
        {scan && (
          <>
            <ScanImage scan={scan} />
            <ScanOutcome scan={scan} />
          </>
        )}
      </ScrollView>
    </StackPage>
  );
}
