import type { ReactNode } from 'react';

import { RequestError } from '@/api/requestError';
import { PillButton } from '@/design-system/PillButton';
import { StatusMessage } from '@/design-system/StatusMessage';
import { formatMessage } from '@/i18n/formatMessage';

/** Returns the line under "You're offline" that names the cause. */
export function describeRequestFailure(error: unknown): string {
  return formatMessage(`common.failure.${error instanceof RequestError ? error.kind : 'network'}`);
}

type RequestFailureProps = { error: unknown; onRetry: () => void };

export function RequestFailure({ error, onRetry }: RequestFailureProps): ReactNode {
  return (
    <StatusMessage
      icon="wifi-off"
      title={formatMessage('common.failure.offline')}
      description={describeRequestFailure(error)}
    >
      <PillButton icon="refresh-cw" label={formatMessage('common.retry')} onPress={onRetry} />
    </StatusMessage>
  );
}
