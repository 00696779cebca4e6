import { Router } from 'express';

import type { City } from '@contract/cities';
import { idParametersSchema, type Language, languageQuerySchema } from '@contract/common';
import type { PlaceItem } from '@contract/searchItems';

import { createCitySummary } from './cityPresenter';
import { findCityPage, findCitySummaryRows } from './cityRepository';
import type { Database } from '../database/database';
import { createNotFoundError } from '../http/httpError';
import { parseInput } from '../http/parseInput';
import { findPlaceResults } from '../search/results/placeResults';
import { attachPhotos } from '../search/results/searchResults';
import type { SearchPlan } from '../search/searchPlan';

const TOP_SIGHT_COUNT = 8;

async function loadTopSights(
  database: Database,
  cityId: string,
  language: Language,
): Promise<PlaceItem[]> {
  const plan: SearchPlan = {
    area: { kind: 'city', cityId },
    category: 'landmark',
    amenities: [],
    language,
    startedAt: new Date(),
  };
  return attachPhotos(database, await findPlaceResults(database, plan, { limit: TOP_SIGHT_COUNT }));
}

export function createCityRouter({ database }: { database: Database }): Router {
  return Router().get('/cities/:id', async (request, response) => {
    const { id } = parseInput(idParametersSchema, request.params);
    const { lang } = parseInput(languageQuerySchema, request.query);
    const [[row], page, topSights] = await Promise.all([
      findCitySummaryRows(database, [id]),
      findCityPage(database, id, lang),
      loadTopSights(database, id, lang),
    ]);
    if (!row) throw createNotFoundError('id', id, 'city');
    response.json({ ...createCitySummary(row, lang), ...page, topSights } satisfies City);
  });
}
