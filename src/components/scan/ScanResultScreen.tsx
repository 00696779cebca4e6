import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';

import { deleteScan } from '@/database/scanRepository';
import { ConfirmDialog } from '@/design-system/ConfirmDialog';
import { PillButton } from '@/design-system/PillButton';
import { RoundButton } from '@/design-system/RoundButton';
import { StatusMessage } from '@/design-system/StatusMessage';
import { useLocalMutation } from '@/hooks/localData';
import { formatMessage } from '@/i18n/formatMessage';

import { ScanImage } from './ScanImage';
import { ScanOutcome } from './ScanOutcome';
import { useScan } from './scanQueries';
import { ReadFailure } from '../feedback/ReadFailure';
import { leaveScreen } from '../navigation/BackButton';
import { StackPage } from '../navigation/StackPage';

type ScanResultScreenProps = { scanId: string };

function DeleteScanButton({ scanId }: ScanResultScreenProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: deleteAndLeave } = useLocalMutation(async (database) => {
    setIsConfirming(false);
    await deleteScan(database, scanId);
    leaveScreen();
  });
  return (
    <>
      <RoundButton
        icon="trash-2"
        accessibilityLabel={formatMessage('scan.result.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={formatMessage('scan.result.deleteTitle')}
        message={formatMessage('scan.result.deleteMessage')}
        confirmLabel={formatMessage('common.delete')}
        onConfirm={deleteAndLeave}
        onCancel={() => setIsConfirming(false)}
      />
    </>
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
