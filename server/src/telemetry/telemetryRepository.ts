import { sql } from 'kysely';

import type { TelemetryBatch } from '@contract/telemetry';

import type { Database } from '../database/database';

type DailyTotal = {
  day: string;
  name: string;
  platform: string;
  appVersion: string;
  total: string;
};

const UTC_TODAY = sql<Date>`(now() at time zone 'UTC')::date`;

export async function addToDailyTotals(database: Database, batch: TelemetryBatch): Promise<void> {
  const totalByName = new Map<string, number>();
  for (const { name, count } of batch.counts) {
    totalByName.set(name, (totalByName.get(name) ?? 0) + count);
  }
  // Concurrent batches lock their rows in the same order, so that they cannot deadlock.
  const rows = [...totalByName.keys()].sort().map((name) => ({
    day: UTC_TODAY,
    name,
    platform: batch.platform,
    app_version: batch.appVersion,
    total: String(totalByName.get(name)),
  }));
  await database
    .insertInto('telemetry_totals')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(['day', 'name', 'platform', 'app_version'])
        .doUpdateSet({ total: sql`telemetry_totals.total + excluded.total` }),
    )
    .execute();
}

export function listDailyTotals(database: Database, dayCount: number): Promise<DailyTotal[]> {
  return database
    .selectFrom('telemetry_totals')
    .select([
      sql<string>`to_char(day, 'YYYY-MM-DD')`.as('day'),
      'name',
      'platform',
      'app_version as appVersion',
      'total',
    ])
    .where('day', '>', sql<Date>`${UTC_TODAY} - ${dayCount}::integer`)
    .orderBy('day', 'desc')
    .orderBy('name')
    .execute();
}
