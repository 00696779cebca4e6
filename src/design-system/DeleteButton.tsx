import { type ReactNode, useState } from 'react';

import { formatMessage } from '@/i18n/formatMessage';

import { ConfirmDialog } from './ConfirmDialog';
import { RoundButton } from './RoundButton';

type DeleteButtonProps = {
  accessibilityLabel: string;
  dialogTitle: string;
  dialogMessage: string;
  confirmLabel?: string;
  variant?: 'plain';
  onDelete: () => void;
};

/** An icon button that calls `onDelete` once the user has confirmed in a dialog. */
export function DeleteButton({
  accessibilityLabel,
  dialogTitle,
  dialogMessage,
  confirmLabel = formatMessage('common.delete'),
  variant,
  onDelete,
}: DeleteButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    onDelete();
  }

  return (
    <>
      <RoundButton
        variant={variant}
        icon="trash-2"
        accessibilityLabel={accessibilityLabel}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={dialogTitle}
        message={dialogMessage}
        confirmLabel={confirmLabel}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
