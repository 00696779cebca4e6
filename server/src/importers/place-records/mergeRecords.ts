import type { Source } from '@contract/common';

import { mergeStorySource, mergeTexts } from './mergeTexts';
import {
  type CompleteRecord,
  isCompleteRecord,
  isEatery,
  type PlaceRecord,
  type StoredRecord,
} from './placeRecord';
import type { PlaceRow } from '../../places/placeTables';
import type { SourceKind } from '../../sourceKinds';

/** A `places` row without the columns that follow from its position. */
export type MergedPlace = Omit<PlaceRow, 'city_id' | 'time_zone' | 'country_code'> & {
  city_id?: string;
};

type NameColumns = Pick<PlaceRow, 'local_name' | 'name_en' | 'name_ar' | 'alternate_names'>;

export const MAX_PROMINENCE = 1000;
const DEFAULT_PROMINENCE = { eatery: 250, sight: 400 };

/** Added for each source that covers a place, besides the source of its base prominence. */
const COVERAGE_BONUSES: Partial<Record<SourceKind, number>> = {
  osm: 80,
  wikivoyage: 80,
  wikipedia: 50,
};

function findValue<Field extends keyof PlaceRecord>(
  records: PlaceRecord[],
  field: Field,
): PlaceRecord[Field] | undefined {
  return records.find((record) => record[field] !== undefined)?.[field];
}

/** An OpenStreetMap ID stays the ID of a place until another OpenStreetMap object replaces it. */
function selectPlaceId(completeRecords: CompleteRecord[], mainRecord: CompleteRecord): string {
  const osmRecords = completeRecords.filter(({ id }) => id.startsWith('osm-'));
  const currentRecord = osmRecords.find(
    ({ sourceKind, isRetired }) => sourceKind === 'osm' && !isRetired,
  );
  return (currentRecord ?? osmRecords.at(0) ?? mainRecord).id;
}

function mergeNames(records: PlaceRecord[]): NameColumns {
  const name_en = records.find(({ names }) => names?.en)?.names?.en ?? null;
  const name_ar = records.find(({ names }) => names?.ar)?.names?.ar ?? null;
  const local_name = findValue(records, 'localName') ?? name_en ?? name_ar ?? '';
  const allNames = records.flatMap(({ localName, names, alternateNames = [] }) =>
    [localName, names?.en, names?.ar, ...alternateNames].flatMap((name) => name || []),
  );
  const alternate_names = [...new Set(allNames)].filter(
    (name) => name !== local_name && name !== name_en && name !== name_ar,
  );
  return { local_name, name_en, name_ar, alternate_names };
}

function mergeProminence(records: PlaceRecord[], mainRecord: CompleteRecord): number {
  const scoredRecords = records
    .flatMap(({ sourceKind, prominence }) =>
      prominence === undefined ? [] : { sourceKind, prominence },
    )
    .sort((first, second) => second.prominence - first.prominence);
  const guideRecord = scoredRecords.find(({ sourceKind }) => sourceKind === 'guide');
  if (guideRecord) return guideRecord.prominence;

  const base = scoredRecords.at(0) ?? {
    sourceKind: mainRecord.sourceKind,
    prominence: DEFAULT_PROMINENCE[isEatery(mainRecord) ? 'eatery' : 'sight'],
  };
  const bonus = [...new Set(records.map(({ sourceKind }) => sourceKind))]
    .filter((sourceKind) => sourceKind !== base.sourceKind)
    .reduce((total, sourceKind) => total + (COVERAGE_BONUSES[sourceKind] ?? 0), 0);
  // The bonus shrinks towards the top of the scale, so that famous sights keep their order.
  const headroom = MAX_PROMINENCE - base.prominence;
  return Math.round(base.prominence + bonus * Math.min(1, (2 * headroom) / MAX_PROMINENCE));
}

/** Duplicates in one source are credited once; each wiki page is credited, as its licence requires. */
function mergeSources(records: PlaceRecord[]): Source[] {
  const sourceByKey = new Map<string, Source>();
  for (const { sourceKind, source } of records) {
    const key = sourceKind === 'osm' ? sourceKind : `${sourceKind} ${source.name} ${source.url}`;
    if (!sourceByKey.has(key)) sourceByKey.set(key, source);
  }
  return [...sourceByKey.values()];
}

/**
 * Merges the records of one place, given in order of precedence. Retired records count only once no
 * current record is complete, and the place is then unlisted. Without a complete record there is no
 * place.
 */
export function mergeRecords(cluster: StoredRecord[]): MergedPlace | undefined {
  const completeRecords = cluster.filter(isCompleteRecord);
  const mainRecord = completeRecords.find(({ isRetired }) => !isRetired) ?? completeRecords.at(0);
  if (!mainRecord) return undefined;
  const records = mainRecord.isRetired ? cluster : cluster.filter(({ isRetired }) => !isRetired);
  const category = findValue(records, 'category') ?? mainRecord.category;
  const { lat, lng } = findValue(records, 'position') ?? mainRecord.position;
  const amenities = findValue(records, 'amenities') ?? [];
  const nearbyAmenities = (findValue(records, 'nearbyAmenities') ?? []).filter(
    (amenity) => !amenities.includes(amenity),
  );
  return {
    id: selectPlaceId(completeRecords, mainRecord),
    city_id: findValue(records, 'cityId'),
    category,
    place_type: findValue(records, 'placeType') ?? category,
    lat,
    lng,
    address: findValue(records, 'address') ?? null,
    website: findValue(records, 'website') ?? null,
    phone: findValue(records, 'phone') ?? null,
    cuisines: findValue(records, 'cuisines') ?? [],
    diets: findValue(records, 'diets') ?? [],
    opening_hours: findValue(records, 'openingHours') ?? null,
    amenities: [...amenities, ...nearbyAmenities].sort(),
    nearby_amenities: nearbyAmenities,
    visit_minutes: findValue(records, 'visitMinutes') ?? null,
    wikidata_id: findValue(records, 'wikidataId') ?? null,
    image_name: findValue(records, 'imageName') ?? null,
    prominence: mergeProminence(records, mainRecord),
    is_listed: !mainRecord.isRetired,
    texts: mergeTexts(records),
    story_source: mergeStorySource(records) ?? null,
    sources: mergeSources(records),
    ...mergeNames(records),
  };
}
