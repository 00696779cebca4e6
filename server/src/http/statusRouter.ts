import { Router } from 'express';
import { sql } from 'kysely';

import { createOpenApiDocument } from './openApiDocument';
import type { Database } from '../database/database';

export function createStatusRouter({ database }: { database: Database }): Router {
  const openApiDocument = createOpenApiDocument();
  return Router()
    .get('/health', async (_request, response) => {
      await sql`select 1`.execute(database);
      response.json({ status: 'ok' });
    })
    .get('/openapi.json', (_request, response) => {
      response.json(openApiDocument);
    });
}
