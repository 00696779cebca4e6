import { subDays } from 'date-fns/subDays';

import type { Report } from '@contract/reports';

import type { Database } from '../database/database';

export type StoredReport = Omit<Report, 'placeId'> & { createdAt: Date; placeId: string | null };

export async function saveReport(database: Database, report: Report): Promise<void> {
  const { kind, reason, lang, placeId, text } = report;
  await database
    .insertInto('reports')
    .values({ kind, reason, lang, place_id: placeId, text })
    .execute();
}

/** Returns the reports of the last `dayCount` days, newest first. */
export function listReports(
  database: Database,
  { dayCount, limit }: { dayCount: number; limit: number },
): Promise<StoredReport[]> {
  return database
    .selectFrom('reports')
    .select(['created_at as createdAt', 'kind', 'reason', 'lang', 'place_id as placeId', 'text'])
    .where('created_at', '>', subDays(new Date(), dayCount))
    .orderBy('created_at', 'desc')
    .limit(limit)
    .execute();
}
