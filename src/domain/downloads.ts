import { joinDetails } from '@/i18n/bidirectionalText';
import { formatMessage } from '@/i18n/formatMessage';

const BYTES_PER_MEGABYTE = 1_000_000;

export type DownloadTarget = { kind: 'walk' | 'collection'; id: string };

/** A cached record or a photo. The `id` of a photo is its URL. */
export type DownloadItem = { kind: 'walk' | 'route' | 'place' | 'photo' | 'story'; id: string };

export type DownloadProgress = { doneCount: number; totalCount: number };

export type StoredDownload = DownloadProgress & {
  /** Whether the last run stored every item that was required then. */
  hasCompleted: boolean;
  hasLockedStories: boolean;
  byteCount: number;
};

/** A download becomes `outdated` through a purchase, a change of language or a new place. */
type DownloadStatus = 'running' | 'paused' | 'outdated' | 'complete';

export type Download = StoredDownload & { status: DownloadStatus };

/** `runProgress` is set while the download runs. */
export function resolveDownload(stored: StoredDownload, runProgress?: DownloadProgress): Download {
  if (runProgress) return { ...stored, ...runProgress, status: 'running' };
  if (stored.doneCount === stored.totalCount) return { ...stored, status: 'complete' };
  return { ...stored, status: stored.hasCompleted ? 'outdated' : 'paused' };
}

/** Rounds up to a tenth of a megabyte. */
function formatSize(byteCount: number): string {
  return formatMessage('download.size', {
    value: Math.ceil((10 * byteCount) / BYTES_PER_MEGABYTE) / 10,
  });
}

/** Returns the line under the status: the progress, the missing items or the size. */
export function describeDownload(download: Download): string {
  const { status, doneCount, totalCount, byteCount, hasLockedStories } = download;
  if (status === 'outdated') {
    return formatMessage('download.missingItems', { count: totalCount - doneCount });
  }
  if (status === 'complete') {
    return joinDetails([
      formatSize(byteCount),
      hasLockedStories && formatMessage('download.withoutLockedStories'),
    ]);
  }
  return formatMessage('download.progress', { done: doneCount, total: totalCount });
}

/** Returns a line such as `Available offline · 1.2 MB`. */
export function summarizeDownload(download: Download): string {
  const { status, byteCount } = download;
  const isUnfinished = status === 'running' || status === 'paused';
  return joinDetails([
    formatMessage(`download.statuses.${status}`),
    isUnfinished ? describeDownload(download) : formatSize(byteCount),
  ]);
}
