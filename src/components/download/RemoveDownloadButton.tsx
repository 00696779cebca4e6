import type { ReactNode } from 'react';

import { deleteDownload } from '@/database/downloadRepository';
import { DeleteButton } from '@/design-system/DeleteButton';
import { useLocalMutation } from '@/hooks/localData';
import { formatMessage } from '@/i18n/formatMessage';
import { endDownloadRun } from '@/store/downloadStore';

type RemoveDownloadButtonProps = { downloadId: string; title: string };

export function RemoveDownloadButton({ downloadId, title }: RemoveDownloadButtonProps): ReactNode {
  const { mutate: removeDownload } = useLocalMutation(deleteDownload);

  function cancelAndRemoveDownload(): void {
    endDownloadRun(downloadId);
    removeDownload(downloadId);
  }

  return (
    <DeleteButton
      variant="plain"
      accessibilityLabel={formatMessage('download.remove', { title })}
      dialogTitle={formatMessage('download.removeTitle')}
      dialogMessage={formatMessage('download.removeMessage')}
      confirmLabel={formatMessage('common.remove')}
      onDelete={cancelAndRemoveDownload}
    />
  );
}
