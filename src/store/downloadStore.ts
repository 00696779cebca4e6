import type { DownloadProgress } from '@/domain/downloads';

import { createResettableStore } from './resettableStore';

type RunState = {
  /** Identifies the active run. A run stops once the store no longer holds its token. */
  token?: symbol;
  progress?: DownloadProgress;
  /** Why the last run failed. */
  error?: unknown;
};

export type DownloadRun = {
  /** False after Pause, Remove, Clear all data, or the start of another run of the same download. */
  isActive: () => boolean;
  reportProgress: (progress: DownloadProgress) => void;
};

/** The runs of this process, by download ID. They outlive the screen that started them. */
export const useDownloadStore = createResettableStore<Record<string, RunState | undefined>>({});

export function createDownloadRun(downloadId: string): DownloadRun {
  const token = Symbol(downloadId);
  useDownloadStore.setState({ [downloadId]: { token } });

  function isActive(): boolean {
    return useDownloadStore.getState()[downloadId]?.token === token;
  }

  return {
    isActive,
    reportProgress(progress) {
      if (isActive()) useDownloadStore.setState({ [downloadId]: { token, progress } });
    },
  };
}

export function endDownloadRun(downloadId: string, error?: unknown): void {
  useDownloadStore.setState({ [downloadId]: { error } });
}
