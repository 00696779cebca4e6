import { type ReactNode, useState } from 'react';

import { deleteDownload } from '@/database/downloadRepository';
import { ConfirmDialog } from '@/design-system/ConfirmDialog';
import { RoundButton } from '@/design-system/RoundButton';
import { useLocalMutation } from '@/hooks/localData';
import { formatMessage } from '@/i18n/formatMessage';
import { endDownloadRun } from '@/store/downloadStore';

type RemoveDownloadButtonProps = { downloadId: string; title: string };

export function RemoveDownloadButton({ downloadId, title }: RemoveDownloadButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: removeDownload } = useLocalMutation(deleteDownload);

  function confirmRemoval(): void {
    setIsConfirming(false);
    endDownloadRun(downloadId);
    removeDownload(downloadId);
  }

  return (
    <>
      <RoundButton
        variant="plain"
        icon="trash-2"
        accessibilityLabel={formatMessage('download.remove', { title })}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={formatMessage('download.removeTitle')}
        message={formatMessage('download.removeMessage')}
        confirmLabel={formatMessage('common.remove')}
        onConfirm={confirmRemoval}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
