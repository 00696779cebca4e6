import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RequestError } from '@/api/requestError';
import { sendScan } from '@/api/sendScan';
import { restartScan, type Scan } from '@/database/scanRepository';
import { Skeleton, SkeletonBlock } from '@/design-system/Skeleton';
import { StatusMessage } from '@/design-system/StatusMessage';
import { Typography } from '@/design-system/Typography';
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
  const label = formatMessage('scan.result.pending');
  return (
    <View className="mt-7">
      <Skeleton accessibilityLabel={label}>
        <Typography variant="section" color="accent">
          {label}
        </Typography>
        <SkeletonBlock className="h-4" />
        <SkeletonBlock className="h-4" />
        <SkeletonBlock className="h-4 w-2/3" />
      </Skeleton>
    </View>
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
