import { sql } from 'kysely';

import type { Position } from '@contract/common';

import { cleanText, readArabicName } from './names';
import type { Tags } from './pbf/primitiveBlock';
import type { Database } from '../../database/database';
import { getBoxAround, isInBox } from '../../search/geography';
import { saveArabicCityName } from '../gazetteer/cityNames';

/** How far a city's node, or the part of its boundary in an extract, may be from its center. */
const MAX_LABEL_DISTANCE_METERS = 30_000;
const MUNICIPAL_ADMIN_LEVELS = ['7', '8'];

/** Whether the tags are those of a city's node or boundary, with an Arabic name. */
export function isCityLabel(tags: Tags): boolean {
  const isCity =
    tags.place === 'city' ||
    tags.place === 'town' ||
    (tags.boundary === 'administrative' && MUNICIPAL_ADMIN_LEVELS.includes(tags.admin_level ?? ''));
  return isCity && readArabicName(tags) !== undefined;
}

/** Gives each gazetteer city the Arabic name of the first label nearby that has the city's name. */
export async function saveCityLabels(
  database: Database,
  labels: { tags: Tags; position: Position }[],
): Promise<void> {
  const namedCityIds = new Set<string>();
  for (const { tags, position } of labels) {
    const names = [tags.name, tags['name:en'], tags.int_name].flatMap(
      (name) => cleanText(name) ?? [],
    );
    const city = await database
      .selectFrom('cities')
      .select('id')
      .where(isInBox(sql`point(lng, lat)`, getBoxAround(position, MAX_LABEL_DISTANCE_METERS)))
      .where(sql<boolean>`(name || alternate_names) && ${names}::text[]`)
      .orderBy(sql`name = any(${names})`, 'desc')
      .orderBy('population', 'desc')
      .executeTakeFirst();
    if (!city || namedCityIds.has(city.id)) continue;
    namedCityIds.add(city.id);
    await saveArabicCityName(database, {
      cityId: city.id,
      sourceKind: 'osm',
      name: readArabicName(tags),
    });
  }
}
