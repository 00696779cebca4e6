import type { ReactNode } from 'react';

import { RequestError } from '@/api/requestError';
import { sendScan } from '@/api/sendScan';
import { restartScan, type Scan } from '@/database/scanRepository';
import { Section } from '@/design-system/Section';
import { Skeleton, SkeletonBlock } from '@/design-system/Skeleton';
import { StatusMessage } from '@/design-system/StatusMessage';
import { formatMessage } from '@/i18n/formatMessage';

import { ScanReading } from './ScanReading';
import { ConsentSheet } from '../consent/ConsentSheet';
import { useAiRequest } from '../consent/useAiRequest';
import { RequestFailure } from '../feedback/RequestFailure';

type ScanOutcomeProps = { scan: Scan };

function ScanFailure({ scan }: ScanOutcomeProps): ReactNode {
  const { submitRequest, consentSheetProps } = useAiRequest({
    feature: 'scans',
    startRequest: restartScan,
    sendRequest: sendScan,
  });
  return (
    <>
      <RequestFailure
        error={new RequestError(scan.failureKind ?? 'network')}
        onRetry={() => submitRequest(scan.id)}
      />
      <ConsentSheet {...consentSheetProps} />
    </>
  );
}

function ScanProgress(): ReactNode {
  return (
    <Section title={formatMessage('scan.result.pending')}>
      <Skeleton accessibilityLabel={formatMessage('common.loading')}>
        <SkeletonBlock className="h-4" />
        <SkeletonBlock className="h-4" />
        <SkeletonBlock className="h-4 w-2/3" />
      </Skeleton>
    </Section>
  );
}

export function ScanOutcome({ scan }: ScanOutcomeProps): ReactNode {
  if (scan.status === 'failed') return <ScanFailure scan={scan} />;
  if (!scan.result) return <ScanProgress />;
  if (!scan.result.extractedText) {
    return <StatusMessage icon="sun" title={formatMessage('scan.result.unreadable')} />;
  }
  return <ScanReading result={scan.result} />;
}
