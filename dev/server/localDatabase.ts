import { randomUUID } from 'node:crypto';

import { type RawBuilder, sql } from 'kysely';

import { databaseConfigSchema, readConfig } from '../../server/src/config';
import { connectDatabase } from '../../server/src/database/database';

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs `statement` in the `postgres` database of the server that `databaseUrl` names. */
async function executeOnServer(databaseUrl: string, statement: RawBuilder<unknown>): Promise<void> {
  const server = await connectDatabase(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await statement.execute(server);
  } finally {
    await server.destroy();
  }
}

async function createEmptyDatabase(databaseUrl: string): Promise<void> {
  const name = sql.id(getDatabaseName(databaseUrl));
  await executeOnServer(
    databaseUrl,
    sql`create database ${name} template template0 encoding 'UTF8'`,
  );
}

const UNKNOWN_DATABASE_CODE = '3D000';

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await (await connectDatabase(databaseUrl)).destroy();
  } catch (error) {
    const { cause } = error as { cause?: { code?: string } };
    if (cause?.code !== UNKNOWN_DATABASE_CODE) throw error;
    await createEmptyDatabase(databaseUrl);
  }
}

export type ScratchDatabase = { databaseUrl: string; drop: () => Promise<void> };

/** Creates an empty database with a random name on the server that `DATABASE_URL` names. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `rawi_scratch_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = replaceDatabaseName(readConfig(databaseConfigSchema).DATABASE_URL, name);
  await createEmptyDatabase(databaseUrl);
  return {
    databaseUrl,
    drop: () => executeOnServer(databaseUrl, sql`drop database ${sql.id(name)} with (force)`),
  };
}
