import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FlatRow } from '@/design-system/FlatRow';
import type { DownloadTarget } from '@/domain/downloads';
import { formatMessage } from '@/i18n/formatMessage';

import { DownloadStatusCard } from './DownloadStatusCard';
import { useDownload } from './useDownload';
import { useStartDownload } from './useStartDownload';

type DownloadRowProps = DownloadTarget & { title: string };

/** Offers to download a walk or a collection, and then shows the state of that download. */
export function DownloadRow({ title, ...target }: DownloadRowProps): ReactNode {
  const download = useDownload(target);
  const startDownload = useStartDownload(target, title);
  // The spacer has the height of the row, so that the page does not shift once the state is read.
  if (download === undefined) return <View className="h-[59px]" />;
  if (download) {
    return (
      <DownloadStatusCard
        downloadId={target.id}
        title={title}
        download={download}
        onResume={startDownload}
      />
    );
  }
  return (
    <FlatRow
      icon="download"
      label={formatMessage('download.start')}
      labelColor="accent"
      description={formatMessage(`download.contents.${target.kind}`)}
      trailing={null}
      onPress={startDownload}
    />
  );
}
