import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RequestError } from '@/api/requestError';
import { FlatRow } from '@/design-system/FlatRow';
import { PillButton } from '@/design-system/PillButton';
import { RoundButton } from '@/design-system/RoundButton';
import { Typography } from '@/design-system/Typography';
import { describeDownload, type Download, type DownloadProgress } from '@/domain/downloads';
import { LOCAL_QUERY_KEY } from '@/hooks/localData';
import { formatMessage } from '@/i18n/formatMessage';
import { endDownloadRun, useDownloadStore } from '@/store/downloadStore';

import { RemoveDownloadButton } from './RemoveDownloadButton';
import { describeRequestFailure } from '../feedback/RequestFailure';

const STATUS_STYLES = {
  running: { icon: 'download', labelColor: 'primary' },
  paused: { icon: 'pause-circle', labelColor: 'accent' },
  outdated: { icon: 'alert-circle', labelColor: 'accent' },
  complete: { icon: 'check-circle', labelColor: 'open' },
} as const;

function describeFailure(error: unknown): string {
  return error instanceof RequestError
    ? describeRequestFailure(error)
    : formatMessage('common.failure.write');
}

function ProgressBar({ doneCount, totalCount }: DownloadProgress): ReactNode {
  return (
    <View aria-hidden className="mb-3 me-3 h-1 flex-row overflow-hidden rounded-full bg-raised">
      <View className="bg-accent" style={{ flex: doneCount }} />
      <View style={{ flex: totalCount - doneCount }} />
    </View>
  );
}

type DownloadStatusCardProps = {
  downloadId: string;
  title: string;
  download: Download;
  onResume: () => void;
};

export function DownloadStatusCard({
  downloadId,
  title,
  download,
  onResume,
}: DownloadStatusCardProps): ReactNode {
  const { status } = download;
  const error = useDownloadStore((runs) => runs[downloadId]?.error);
  const queryClient = useQueryClient();

  async function pauseDownload(): Promise<void> {
    await queryClient.invalidateQueries({ queryKey: LOCAL_QUERY_KEY });
    endDownloadRun(downloadId);
  }

  return (
    <View className="my-1 rounded-card bg-card py-1 pe-1 ps-4">
      <View className="flex-row items-center">
        <View className="flex-1">
          <FlatRow
            {...STATUS_STYLES[status]}
            label={formatMessage(`download.statuses.${status}`)}
            description={describeDownload(download)}
          />
        </View>
        {status === 'running' ? (
          <RoundButton
            variant="plain"
            icon="pause"
            accessibilityLabel={formatMessage('download.pause')}
            onPress={pauseDownload}
          />
        ) : (
          <RemoveDownloadButton downloadId={downloadId} title={title} />
        )}
      </View>
      {status === 'running' && <ProgressBar {...download} />}
      {(status === 'paused' || status === 'outdated') && (
        <View className="mb-3 me-3 gap-2">
          {error !== undefined && (
            <Typography accessibilityRole="alert" variant="caption" color="danger">
              {describeFailure(error)}
            </Typography>
          )}
          <PillButton
            variant="outlined"
            icon="download"
            label={formatMessage(status === 'paused' ? 'download.resume' : 'download.update')}
            onPress={onResume}
          />
        </View>
      )}
    </View>
  );
}
