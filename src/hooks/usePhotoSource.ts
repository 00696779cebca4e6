import { useState } from 'react';

import { readDownloadedPhotoUri } from '@/database/downloadedPhotoRepository';
import { useServices } from '@/services/servicesContext';

type PhotoSource = { source: string | undefined; hasFailed: boolean; onError: () => void };

/**
 * Returns the `source` and `onError` of an image view. The source is `url` on the server and, only
 * after that has failed to load, the downloaded copy of `cardUrl`.
 */
export function usePhotoSource(url: string, cardUrl = url): PhotoSource {
  const { database, guideApi } = useServices();
  // The state names its URL, because a recycled list row keeps its state for another photo.
  const [fallback, setFallback] = useState<{ url: string; dataUri: string | null }>();

  async function loadDownloadedCopy(): Promise<void> {
    const dataUri = await readDownloadedPhotoUri(database, cardUrl).catch(() => null);
    setFallback({ url, dataUri });
  }

  if (fallback?.url !== url) {
    return { source: guideApi.resolvePhotoUrl(url), hasFailed: false, onError: loadDownloadedCopy };
  }
  return {
    source: fallback.dataUri ?? undefined,
    hasFailed: fallback.dataUri === null,
    onError: () => setFallback({ url, dataUri: null }),
  };
}
