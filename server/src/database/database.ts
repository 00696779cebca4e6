import { Kysely, PostgresDialect, sql } from 'kysely';
import { Pool, type PoolConfig } from 'pg';

import { enforceCheckoutTimeout } from './checkoutTimeout';
import { enablePreparedStatements } from './preparedStatements';
import type { Tables } from './tables';

/** A connection pool or a transaction. */
export type Database = Kysely<Tables>;

type DatabaseOptions = PoolConfig & { checkoutTimeoutMs?: number };

const CONNECTION_TIMEOUT_MS = 10_000;

/** A broken connection rejects its own queries and leaves the pool; unhandled, its event would end the process. */
function ignoreConnectionError(): void {}

export function createDatabase(
  databaseUrl: string,
  { checkoutTimeoutMs, ...poolConfig }: DatabaseOptions = {},
): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Compiling a query takes longer than any of ours runs.
    options: '-c jit=off',
    ...poolConfig,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  if (checkoutTimeoutMs) enforceCheckoutTimeout(pool, checkoutTimeoutMs);
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: enablePreparedStatements(pool) }),
  });
}

/** Creates a pool and checks it, so that a wrong address fails at startup with one clear line. */
export async function connectDatabase(
  databaseUrl: string,
  options?: DatabaseOptions,
): Promise<Database> {
  const database = createDatabase(databaseUrl, options);
  try {
    await sql`select 1`.execute(database);
    return database;
  } catch (cause) {
    await database.destroy();
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(`Cannot connect to PostgreSQL at DATABASE_URL: ${message || code}`, { cause });
  }
}
