import { readRemainingCount } from '@/database/quotaRepository';
import { getQuotaDate, type QuotaFeature } from '@/domain/quota';
import { formatMessage } from '@/i18n/formatMessage';

import { useLocalQuery } from './localData';
import { useCurrentMinute } from './useCurrentMinute';

const MESSAGE_NAMESPACES = { questions: 'ask', scans: 'scan' } as const;

/** Returns a line such as `4 free questions left today`, which follows local midnight. Null while it loads. */
export function useQuotaText(feature: QuotaFeature): string | null {
  const now = useCurrentMinute();
  const { data: count } = useLocalQuery(
    ['remainingCount', feature, getQuotaDate(now)],
    (database) => readRemainingCount(database, feature, now),
  );
  if (count === undefined) return null;
  const namespace = MESSAGE_NAMESPACES[feature];
  if (count === Infinity) return formatMessage(`${namespace}.unlimited`);
  if (count === 0) return formatMessage(`${namespace}.noneRemaining`);
  return formatMessage(`${namespace}.remaining`, { count });
}
