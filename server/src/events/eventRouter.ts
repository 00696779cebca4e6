import { Router } from 'express';

import { idParametersSchema, languageQuerySchema } from '@contract/common';

import { loadEvent } from './eventPresenter';
import { findEventRow } from './eventRepository';
import type { Database } from '../database/database';
import { createNotFoundError } from '../http/httpError';
import { parseInput } from '../http/parseInput';

export function createEventRouter({ database }: { database: Database }): Router {
  return Router().get('/events/:id', async (request, response) => {
    const { id } = parseInput(idParametersSchema, request.params);
    const { lang } = parseInput(languageQuerySchema, request.query);
    const row = await findEventRow(database, id);
    if (!row) throw createNotFoundError('id', id, 'event');
    response.json(await loadEvent(database, row, lang));
  });
}
