import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/design-system/ConfirmDialog';
import { formatMessage } from '@/i18n/formatMessage';

type FinishEarlyDialogProps = { isOpen: boolean; onFinish: () => void; onClose: () => void };

export function FinishEarlyDialog({
  isOpen,
  onFinish,
  onClose,
}: FinishEarlyDialogProps): ReactNode {
  return (
    <ConfirmDialog
      isOpen={isOpen}
      title={formatMessage('walk.finishEarly.title')}
      message={formatMessage('walk.finishEarly.message')}
      confirmLabel={formatMessage('walk.finish')}
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        onFinish();
      }}
    />
  );
}
