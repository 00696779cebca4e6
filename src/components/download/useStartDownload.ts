import { useQueryClient } from '@tanstack/react-query';

import { markDownloadStarted } from '@/database/downloadRepository';
import type { DownloadTarget } from '@/domain/downloads';
import { LOCAL_QUERY_KEY, useLocalMutation } from '@/hooks/localData';
import { isolateText } from '@/i18n/bidirectionalText';
import { formatMessage } from '@/i18n/formatMessage';
import { runDownload } from '@/services/downloads/runDownload';
import { useServices } from '@/services/servicesContext';
import { createDownloadRun, endDownloadRun } from '@/store/downloadStore';
import { showSnackbar } from '@/store/snackbarStore';
import { recordUsage } from '@/store/usageStore';

/** Returns a function that starts or resumes the download. Its outcome shows on whichever screen is open. */
export function useStartDownload(target: DownloadTarget, title: string): () => void {
  const services = useServices();
  const queryClient = useQueryClient();

  async function runAndReport(): Promise<void> {
    const run = createDownloadRun(target.id);
    const { isCompleted, error } = await runDownload(services, target, run);
    // The stored counts are read before the run ends, so that the row never shows earlier ones.
    await queryClient.invalidateQueries({ queryKey: LOCAL_QUERY_KEY });
    if (!run.isActive()) return;
    endDownloadRun(target.id, error);
    if (isCompleted) {
      recordUsage('downloadCompleted');
      showSnackbar(formatMessage('download.completed', { title: isolateText(title) }));
    } else if (error) {
      showSnackbar(formatMessage('download.interrupted', { title: isolateText(title) }));
    }
  }

  const { mutate: startDownload } = useLocalMutation(async (database) => {
    await markDownloadStarted(database, target);
    void runAndReport();
  });
  return startDownload;
}
