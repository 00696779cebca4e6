import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Scan } from '@/database/scanRepository';
import { Icon } from '@/design-system/Icon';
import { Tappable } from '@/design-system/Tappable';
import { COLORS } from '@/design-system/tokens';
import { Typography } from '@/design-system/Typography';
import { formatClockTime, formatShortDate } from '@/domain/dates';
import { joinDetails } from '@/i18n/bidirectionalText';
import { formatMessage } from '@/i18n/formatMessage';

import { useScan, useThumbnailUri } from './scanQueries';

const THUMBNAIL_STYLE = {
  width: 56,
  height: 56,
  borderRadius: 14,
  backgroundColor: COLORS.control,
};

/** Bounds what a screen reader speaks for one row. */
const MAX_TITLE_LENGTH = 80;

function getScanTitle({ status, result }: Scan): string {
  if (status === 'failed') return formatMessage('scan.result.failed');
  if (!result) return formatMessage('scan.result.pending');
  if (!result.extractedText) return formatMessage('scan.result.unreadableShort');
  return result.extractedText.replace(/\s+/g, ' ').slice(0, MAX_TITLE_LENGTH);
}

function getScanDetails({ result, createdAt }: Scan): string {
  const date = new Date(createdAt);
  return joinDetails([
    result?.extractedText && formatMessage(`scan.kinds.${result.kind}`),
    formatShortDate(date),
    formatClockTime(date),
  ]);
}

type ScanRowProps = { scanId: string };

export function ScanRow({ scanId }: ScanRowProps): ReactNode {
  const { data: scan } = useScan(scanId);
  const thumbnailUri = useThumbnailUri(scanId);
  return (
    <Tappable
      className="flex-row items-center gap-3 py-2"
      onPress={() => router.navigate(`/scan-result/${scanId}`)}
    >
      <Image
        testID="scan-thumbnail"
        source={thumbnailUri}
        recyclingKey={scanId}
        cachePolicy="none"
        style={THUMBNAIL_STYLE}
      />
      <View className="flex-1">
        <Typography numberOfLines={1} color={scan?.status === 'failed' ? 'danger' : 'primary'}>
          {scan && getScanTitle(scan)}
        </Typography>
        <Typography variant="caption" color="secondary">
          {scan && getScanDetails(scan)}
        </Typography>
      </View>
      <Icon name="chevron-right" size={18} />
    </Tappable>
  );
}
