import { completeScan, failScan, readScanUpload } from '@/database/scanRepository';
import { getLanguage } from '@/i18n/formatMessage';
import type { Services } from '@/services/services';
import { recordUsage } from '@/store/usageStore';

import { EVENT_SOURCE, loadRecord, PLACE_SOURCE } from './recordSources';
import { RequestError } from './requestError';

/** Uploads a pending scan and stores its result or its failure. Rejects only if SQLite fails. */
export async function sendScan(services: Services, scanId: string): Promise<void> {
  const { database, guideApi } = services;
  try {
    const upload = await readScanUpload(database, scanId);
    if (!upload) return;
    const result = await guideApi.scanImage({ ...upload, lang: getLanguage() });
    if (!(await completeScan(database, scanId, result))) return;
    recordUsage('scanCompleted');
    // Caches the linked records so that they open offline. One that fails loads when it is opened.
    void Promise.allSettled([
      result.linkedPlaceId && loadRecord(services, PLACE_SOURCE, result.linkedPlaceId),
      result.linkedEventId && loadRecord(services, EVENT_SOURCE, result.linkedEventId),
    ]);
  } catch (error) {
    const failureKind = error instanceof RequestError ? error.kind : null;
    await failScan(database, scanId, failureKind);
    if (!failureKind) throw error;
  }
}
