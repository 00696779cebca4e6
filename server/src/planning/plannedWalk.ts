import { randomUUID } from 'node:crypto';

import type { Language } from '@contract/common';
import { MIN_STOP_COUNT } from '@contract/limits';
import type { PlannedVisit, PlanRequest, Walk } from '@contract/walks';

import type { Database } from '../database/database';
import { loadPlaces } from '../places/placePresenter';
import type { PlaceRow } from '../places/placeTables';
import { getVisitMinutes } from '../walks/stops';
import { createWalk } from '../walks/walkPresenter';

const TITLE_PREFIXES: Record<Language, string> = { en: 'A day in', ar: 'يوم في' };

/** Like any walk, it runs from its first stop to its last, and its totals leave out waiting. */
export async function loadPlannedWalk(
  database: Database,
  { places, visits }: { places: PlaceRow[]; visits: PlannedVisit[] },
  { lang, stepFree }: PlanRequest,
): Promise<Walk | null> {
  if (visits.length < MIN_STOP_COUNT) return null;
  const rows = visits.flatMap(({ placeId }) => places.filter((place) => place.id === placeId));
  const stops = await loadPlaces(database, rows, lang, new Date());
  const legs = visits.slice(1);
  const walkMinutes = legs.reduce((total, leg) => total + leg.walkMinutes, 0);
  const fields = {
    id: `plan-${randomUUID()}`,
    title: `${TITLE_PREFIXES[lang]} ${stops[0].cityName}`,
    description: null,
    city: stops[0].cityId,
    totalMeters: legs.reduce((total, leg) => total + leg.walkMeters, 0),
    totalMinutes: rows.reduce((total, row) => total + getVisitMinutes(row), walkMinutes),
    isStepFree: stepFree,
  };
  return createWalk(fields, stops);
}
