import { type ReactNode, useState } from 'react';

import { clearScans } from '@/database/scanRepository';
import { ConfirmDialog } from '@/design-system/ConfirmDialog';
import { PillButton } from '@/design-system/PillButton';
import { useLocalMutation } from '@/hooks/localData';
import { formatMessage } from '@/i18n/formatMessage';

export function ClearScansButton(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: clearHistory } = useLocalMutation(clearScans);

  function confirmClear(): void {
    setIsConfirming(false);
    clearHistory();
  }

  return (
    <>
      <PillButton
        variant="text"
        label={formatMessage('common.clear')}
        accessibilityLabel={formatMessage('scan.history.clear')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={formatMessage('scan.history.clearTitle')}
        message={formatMessage('scan.history.clearMessage')}
        confirmLabel={formatMessage('common.clear')}
        onConfirm={confirmClear}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
