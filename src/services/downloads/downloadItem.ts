import type { GuideApi } from '@/api/guideApi';
import { LEG_SOURCE } from '@/api/legSource';
import { PLACE_SOURCE, STORY_SOURCE, WALK_SOURCE } from '@/api/recordSources';
import { isNotFoundError } from '@/api/requestError';
import { writeDownloadedPhoto } from '@/database/downloadedPhotoRepository';
import { isItemPinned, markItemUnavailable } from '@/database/downloadItemRepository';
import { replaceRecord } from '@/database/recordCache';
import type { SqlExecutor } from '@/database/sqlConnection';
import type { DownloadItem } from '@/domain/downloads';
import { getLanguage } from '@/i18n/formatMessage';

import type { Services } from '../services';

export type DownloadServices = Pick<Services, 'database' | 'guideApi'>;

type ItemWriter = (transaction: SqlExecutor) => Promise<void>;

const RECORD_SOURCES = {
  walk: WALK_SOURCE,
  route: LEG_SOURCE,
  place: PLACE_SOURCE,
  story: STORY_SOURCE,
};

/** Requests `item`, and returns the function that stores the response. */
async function fetchItem(
  guideApi: GuideApi,
  downloadId: string,
  item: DownloadItem,
): Promise<ItemWriter> {
  const { kind, id } = item;
  try {
    if (kind === 'photo') {
      const webp = await guideApi.downloadPhoto(id);
      return (transaction) => writeDownloadedPhoto(transaction, id, webp);
    }
    const key = { kind, id, language: getLanguage() };
    const value = await RECORD_SOURCES[kind].fetchValue(guideApi, id);
    return (transaction) => replaceRecord(transaction, key, value);
  } catch (error) {
    if (!isNotFoundError(error)) throw error;
    return (transaction) => markItemUnavailable(transaction, downloadId, item);
  }
}

/** Requests and stores `item`. Resolves to false, and stores nothing, if the download was deleted meanwhile. */
export async function downloadItem(
  { database, guideApi }: DownloadServices,
  downloadId: string,
  item: DownloadItem,
): Promise<boolean> {
  const writeItem = await fetchItem(guideApi, downloadId, item);
  return database.runTransaction(async (transaction) => {
    const isPinned = await isItemPinned(transaction, downloadId, item);
    if (isPinned) await writeItem(transaction);
    return isPinned;
  });
}
