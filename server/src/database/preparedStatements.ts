import { hash } from 'node:crypto';

import { type PostgresPool, type PostgresPoolClient, sql } from 'kysely';
import type { Pool } from 'pg';

const MARKER = '/* prepared */';

/**
 * End a frequent query with this, as in `query.modifyEnd(PREPARED)`, and each connection parses and
 * plans it once. A connection keeps every distinct text, so pass lists as `= any($1)`, not `in`.
 */
export const PREPARED = sql.raw(MARKER);

/** Adapts `pool` for Kysely, which does not name statements itself. */
export function enablePreparedStatements(pool: Pool): PostgresPool {
  return {
    async connect() {
      const client = await pool.connect();
      function query(text: string, values: unknown[]): Promise<unknown> {
        const name = text.includes(MARKER) ? hash('sha1', text) : undefined;
        return client.query({ name, text, values });
      }
      return { query, release: () => client.release() } as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}
