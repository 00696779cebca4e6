import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type DownloadSummary, listDownloads } from '@/database/downloadRepository';
import { FlatRow } from '@/design-system/FlatRow';
import { Section } from '@/design-system/Section';
import { summarizeDownload } from '@/domain/downloads';
import { useLocalQuery } from '@/hooks/localData';
import { formatMessage } from '@/i18n/formatMessage';

import { RemoveDownloadButton } from './RemoveDownloadButton';
import { useDownload } from './useDownload';
import { Thumbnail } from '../photo/Thumbnail';

type DownloadListRowProps = { summary: DownloadSummary };

function DownloadListRow({ summary }: DownloadListRowProps): ReactNode {
  const { id, kind, title, photo, category } = summary;
  const download = useDownload(summary);
  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-1">
        <FlatRow
          leading={<Thumbnail url={photo} category={category} size={64} />}
          label={title}
          description={download ? summarizeDownload(download) : undefined}
          trailing={null}
          onPress={() => router.navigate(`/${kind}/${id}`)}
        />
      </View>
      <RemoveDownloadButton downloadId={id} title={title} />
    </View>
  );
}

/** Renders nothing while there are no downloads. */
export function DownloadsSection(): ReactNode {
  const { data: summaries = [] } = useLocalQuery(['downloads'], listDownloads);
  if (summaries.length === 0) return null;
  return (
    <Section title={formatMessage('download.section')}>
      {summaries.map((summary) => (
        <DownloadListRow key={summary.id} summary={summary} />
      ))}
    </Section>
  );
}
