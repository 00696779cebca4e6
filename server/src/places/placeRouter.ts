import { Router } from 'express';

import { idParametersSchema, languageQuerySchema } from '@contract/common';
import { searchQuerySchema, suggestQuerySchema } from '@contract/search';

import { loadPlaces } from './placePresenter';
import { findPlaceRow } from './placeRepository';
import type { Database } from '../database/database';
import { createNotFoundError } from '../http/httpError';
import { parseInput } from '../http/parseInput';
import { searchItems } from '../search/searchService';
import { findSuggestions } from '../search/suggestService';

export function createPlaceRouter({ database }: { database: Database }): Router {
  const router = Router();

  router.get('/places/suggest', async (request, response) => {
    response.json(await findSuggestions(database, parseInput(suggestQuerySchema, request.query)));
  });

  router.get('/places/search', async (request, response) => {
    response.json(await searchItems(database, parseInput(searchQuerySchema, request.query)));
  });

  router.get('/places/:id', async (request, response) => {
    const { id } = parseInput(idParametersSchema, request.params);
    const { lang } = parseInput(languageQuerySchema, request.query);
    const row = await findPlaceRow(database, id);
    if (!row) throw createNotFoundError('id', id, 'place');
    const [place] = await loadPlaces(database, [row], lang, new Date());
    response.json(place);
  });

  return router;
}
