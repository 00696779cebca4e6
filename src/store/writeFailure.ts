import { formatMessage } from '@/i18n/formatMessage';

import { showSnackbar } from './snackbarStore';
import { recordUsage } from './usageStore';

export function reportWriteFailure(): void {
  recordUsage('writeError');
  showSnackbar(formatMessage('common.failure.write'));
}
