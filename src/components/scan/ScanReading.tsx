import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FlatRow } from '@/design-system/FlatRow';
import type { IconName } from '@/design-system/Icon';
import { Section } from '@/design-system/Section';
import { Tag } from '@/design-system/Tag';
import { Typography } from '@/design-system/Typography';
import { formatMessage } from '@/i18n/formatMessage';
import { getTextAlignment } from '@/i18n/textAlignment';
import type { ScanKind, ScanResult } from '@contract/scans';

import { Thumbnail } from '../photo/Thumbnail';
import { ReportButton } from '../report/ReportButton';

const KIND_ICONS: Record<ScanKind, IconName> = {
  plaque: 'award',
  poster: 'image',
  ticket: 'tag',
  other: 'file-text',
};

type ScanReadingProps = { result: ScanResult };

/** An event takes precedence over a place, and its own screen links to its venue. */
function LinkedItemRow({ result }: ScanReadingProps): ReactNode {
  const { linkedEventId, linkedPlaceId, linkedName } = result;
  const linkedId = linkedEventId ?? linkedPlaceId;
  if (!linkedId || !linkedName) return null;
  const kind = linkedEventId ? 'event' : 'place';
  return (
    <View className="mt-3">
      <FlatRow
        leading={<Thumbnail url={null} category={linkedEventId ? 'event' : 'landmark'} />}
        label={linkedName}
        description={formatMessage(`common.kinds.${kind}`)}
        onPress={() => router.navigate(`/${kind}/${linkedId}`)}
      />
    </View>
  );
}

/** The result of a scan that found text. */
export function ScanReading({ result }: ScanReadingProps): ReactNode {
  const { kind, explanation, extractedText, linkedPlaceId } = result;
  return (
    <>
      <LinkedItemRow result={result} />
      <Section
        title={formatMessage('scan.result.explanation')}
        actions={
          <Tag color="accent" icon={KIND_ICONS[kind]} label={formatMessage(`scan.kinds.${kind}`)} />
        }
      >
        <Typography selectable variant="reading" align={getTextAlignment(explanation)}>
          {explanation}
        </Typography>
        <View className="-me-3 flex-row items-center gap-2">
          <Typography variant="caption" color="secondary" className="flex-1">
            {formatMessage('common.writtenByAi')}
          </Typography>
          <ReportButton
            kind="explanation"
            text={explanation}
            placeId={linkedPlaceId ?? undefined}
          />
        </View>
      </Section>
      <Section title={formatMessage('scan.result.text')}>
        <View className="rounded-card bg-card p-4">
          <Typography selectable align={getTextAlignment(extractedText)}>
            {extractedText}
          </Typography>
        </View>
      </Section>
    </>
  );
}
