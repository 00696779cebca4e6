import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/design-system/Skeleton';
import { formatMessage } from '@/i18n/formatMessage';

import { RequestFailure } from './RequestFailure';
import { StackPage } from '../navigation/StackPage';

type PendingRecordPageProps = { error: Error | null; onRetry: () => void };

/** Replaces a detail screen while its record loads, or after the request has failed. */
export function PendingRecordPage({ error, onRetry }: PendingRecordPageProps): ReactNode {
  return (
    <StackPage>
      <ScrollView contentContainerClassName="px-margin">
        {error ? (
          <RequestFailure error={error} onRetry={onRetry} />
        ) : (
          <Skeleton accessibilityLabel={formatMessage('common.loading')}>
            <SkeletonBlock className="h-44" />
            <SkeletonBlock className="h-9 w-2/3" />
            <SkeletonBlock className="h-12" />
            <SkeletonBlock className="h-40" />
          </Skeleton>
        )}
      </ScrollView>
    </StackPage>
  );
}
