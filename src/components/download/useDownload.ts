import { readDownload } from '@/database/downloadRepository';
import { type Download, type DownloadTarget, resolveDownload } from '@/domain/downloads';
import { useLocalQuery } from '@/hooks/localData';
import { useDownloadStore } from '@/store/downloadStore';

/** Returns null if `target` has no download, and undefined until that has been read. */
export function useDownload(target: DownloadTarget): Download | null | undefined {
  const { data: stored } = useLocalQuery(['download', target.id], (database) =>
    readDownload(database, target),
  );
  const runProgress = useDownloadStore((runs) => runs[target.id]?.progress);
  return stored && resolveDownload(stored, runProgress);
}
