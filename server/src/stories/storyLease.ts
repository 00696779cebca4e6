import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'kysely';

import type { Database } from '../database/database';

/** A killed process blocks its story for at most this long. */
const LEASE_SECONDS = 6;
const RENEWAL_INTERVAL_MS = 2000;
const POLL_INTERVAL_MS = 200;

const expiresAt = sql<Date>`now() + make_interval(secs => ${LEASE_SECONDS})`;

type Lease = { story_key: string; owner_id: string };

async function tryAcquireLease(database: Database, lease: Lease): Promise<boolean> {
  const row = { ...lease, expires_at: expiresAt };
  const acquiredRow = await database
    .insertInto('story_leases')
    .values(row)
    .onConflict((conflict) =>
      conflict
        .column('story_key')
        .doUpdateSet(row)
        .where('story_leases.expires_at', '<', sql<Date>`now()`),
    )
    .returning('owner_id')
    .executeTakeFirst();
  return acquiredRow !== undefined;
}

async function renewLease(database: Database, lease: Lease): Promise<void> {
  await database
    .updateTable('story_leases')
    .set({ expires_at: expiresAt })
    .where((builder) => builder.and(lease))
    .execute();
}

async function releaseLease(database: Database, lease: Lease): Promise<void> {
  await database
    .deleteFrom('story_leases')
    .where((builder) => builder.and(lease))
    .execute();
}

/** A lease that cannot be renewed or released expires, which costs at most one repeated call. */
function ignoreLeaseError(): void {}

/**
 * Runs `action` while no other process runs one for `storyKey`. Unlike an advisory lock, a lease
 * holds no database connection in the meantime.
 */
export async function withStoryLease<Result>(
  database: Database,
  storyKey: string,
  action: () => Promise<Result>,
): Promise<Result> {
  const lease = { story_key: storyKey, owner_id: randomUUID() };
  while (!(await tryAcquireLease(database, lease))) await sleep(POLL_INTERVAL_MS);
  const renewalTimer = setInterval(
    () => renewLease(database, lease).catch(ignoreLeaseError),
    RENEWAL_INTERVAL_MS,
  );
  try {
    return await action();
  } finally {
    clearInterval(renewalTimer);
    await releaseLease(database, lease).catch(ignoreLeaseError);
  }
}
