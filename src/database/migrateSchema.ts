import { CORE_SCHEMA } from './migrations/001-core';
import { COLLECTIONS_SCHEMA } from './migrations/002-collections';
import { WALKS_SCHEMA } from './migrations/003-walks';
import { DOWNLOADS_SCHEMA } from './migrations/004-downloads';
import { CHAT_AND_SCANS_SCHEMA } from './migrations/005-chat-and-scans';
import { TELEMETRY_SCHEMA } from './migrations/006-telemetry';
import type { SqlConnection } from './sqlConnection';

/** `PRAGMA user_version` counts the applied migrations. A released one never changes: append. */
const MIGRATIONS = [
  CORE_SCHEMA,
  COLLECTIONS_SCHEMA,
  WALKS_SCHEMA,
  DOWNLOADS_SCHEMA,
  CHAT_AND_SCANS_SCHEMA,
  TELEMETRY_SCHEMA,
];

/** Applies the pending migrations. The caller holds a transaction. */
export async function migrateSchema(connection: SqlConnection): Promise<void> {
  const [{ user_version: appliedCount }] = await connection.getRows<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (appliedCount >= MIGRATIONS.length) return;
  for (const migration of MIGRATIONS.slice(appliedCount)) {
    await connection.runScript(migration);
  }
  await connection.runScript(`PRAGMA user_version = ${MIGRATIONS.length}`);
}
