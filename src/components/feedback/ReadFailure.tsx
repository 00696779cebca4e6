import type { ReactNode } from 'react';

import { PillButton } from '@/design-system/PillButton';
import { StatusMessage } from '@/design-system/StatusMessage';
import { formatMessage } from '@/i18n/formatMessage';

type ReadFailureProps = { onRetry: () => void };

/** Shown when SQLite cannot be opened or read. */
export function ReadFailure({ onRetry }: ReadFailureProps): ReactNode {
  return (
    <StatusMessage
      icon="hard-drive"
      title={formatMessage('common.failure.read')}
      description={formatMessage('common.failure.readHelp')}
    >
      <PillButton icon="refresh-cw" label={formatMessage('common.retry')} onPress={onRetry} />
    </StatusMessage>
  );
}
