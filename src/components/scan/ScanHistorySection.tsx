import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { FlatRow } from '@/design-system/FlatRow';
import { Section } from '@/design-system/Section';
import { Typography } from '@/design-system/Typography';
import { formatMessage } from '@/i18n/formatMessage';

import { ClearScansButton } from './ClearScansButton';
import { useScanIds } from './scanQueries';
import { ScanRow } from './ScanRow';
import { ReadFailure } from '../feedback/ReadFailure';

const MAX_ROW_COUNT = 4;

/** The latest scans, with a link to the rest. */
export function ScanHistorySection(): ReactNode {
  const { data: scanIds = [], isSuccess, isError, refetch } = useScanIds();
  return (
    <Section
      title={formatMessage('scan.history.title')}
      actions={scanIds.length > 0 && <ClearScansButton />}
    >
      {isError && <ReadFailure onRetry={refetch} />}
      {isSuccess && scanIds.length === 0 && (
        <Typography color="secondary">{formatMessage('scan.history.empty')}</Typography>
      )}
      {scanIds.slice(0, MAX_ROW_COUNT).map((scanId) => (
        <ScanRow key={scanId} scanId={scanId} />
      ))}
      {scanIds.length > MAX_ROW_COUNT && (
        <FlatRow
          label={formatMessage('scan.history.showAll', { total: scanIds.length })}
          onPress={() => router.navigate('/scan-history')}
        />
      )}
    </Section>
  );
}
