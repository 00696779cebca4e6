import { Router } from 'express';

import { idParametersSchema, type Language, languageQuerySchema } from '@contract/common';
import type { Walk } from '@contract/walks';

import { isStepFree } from './stops';
import { createWalk } from './walkPresenter';
import { findWalkRow } from './walkRepository';
import type { WalkRow } from './walkTables';
import type { Database } from '../database/database';
import { createNotFoundError } from '../http/httpError';
import { parseInput } from '../http/parseInput';
import { loadPlaces } from '../places/placePresenter';
import { findPlaceRows } from '../places/placeRepository';
import { getLocalizedValue } from '../text/localizedText';

async function loadWalk(database: Database, row: WalkRow, language: Language): Promise<Walk> {
  const placeById = await findPlaceRows(database, row.stop_place_ids);
  const stops = row.stop_place_ids
    .flatMap((placeId) => placeById.get(placeId) ?? [])
    // Two consecutive stops may since have been merged into one place.
    .filter((stop, index, allStops) => stop.id !== allStops[index - 1]?.id);
  const fields = {
    id: row.id,
    title: getLocalizedValue(row.title, language) ?? '',
    description: getLocalizedValue(row.description, language) ?? null,
    city: row.city_id,
    totalMeters: row.total_meters,
    totalMinutes: row.total_minutes,
    isStepFree: row.has_step_free_legs && stops.every(isStepFree),
  };
  return createWalk(fields, await loadPlaces(database, stops, language, new Date()));
}

export function createWalkRouter({ database }: { database: Database }): Router {
  return Router().get('/walks/:id', async (request, response) => {
    const { id } = parseInput(idParametersSchema, request.params);
    const { lang } = parseInput(languageQuerySchema, request.query);
    const row = await findWalkRow(database, id);
    if (!row) throw createNotFoundError('id', id, 'walk');
    response.json(await loadWalk(database, row, lang));
  });
}
