import type { GuideFile } from './guideFile';
import type { GuidePlace } from './guideSchema';
import type { Database } from '../../database/database';
import { findPlaceRows } from '../../places/placeRepository';
import type { Localized, PlaceText } from '../../places/placeTables';
import { getPosition } from '../../search/geography';
import { countSkipped, type ImportSummary } from '../importSummary';
import { mapLanguages } from '../place-records/mergeTexts';
import type { PlaceRecord } from '../place-records/placeRecord';
import { findRecordsByIds } from '../place-records/placeRecordRepository';
import { replacePlaceRecords } from '../place-records/savePlaceRecords';

/** The IDs that other importers assign. An entry with such an ID may be a correction. */
const IMPORTED_ID_PATTERN = /^(osm-[nwr]\d+|wv-\w+)$/;
const NEW_PLACE_FIELDS = ['name', 'category', 'lat'] as const;

function getOrigin({ sourceKind, city }: GuideFile): string {
  return `${sourceKind}:${city}`;
}

function convertTexts(place: GuidePlace): Localized<PlaceText> | undefined {
  return mapLanguages((language) => {
    const tips = place.tips?.flatMap((tip) => tip[language] ?? []);
    return {
      description: place.description?.[language],
      feeText: place.fee?.[language],
      bestTime: place.bestTime?.[language],
      tips: tips?.length || place.tips?.length === 0 ? tips : undefined,
    };
  });
}

function convertPlace(guide: GuideFile, place: GuidePlace): PlaceRecord {
  return {
    sourceKind: guide.sourceKind,
    id: place.id,
    source: guide.source,
    origin: getOrigin(guide),
    cityId: guide.city,
    position: getPosition(place),
    category: place.category,
    placeType: place.type,
    localName: place.localName,
    names: place.name,
    wikidataId: place.wikidata,
    address: place.address,
    website: place.website,
    phone: place.phone,
    cuisines: place.cuisines,
    diets: place.diets,
    openingHours: place.hours,
    amenities: place.amenities,
    visitMinutes: place.visitMinutes,
    prominence: place.prominence,
    texts: convertTexts(place),
    storySource: place.storySource,
  };
}

async function assertValidIds(database: Database, guide: GuideFile): Promise<void> {
  const ids = guide.places.map(({ id }) => id);
  const otherRecords = (await findRecordsByIds(database, ids)).filter(
    ({ origin, isRetired }) => origin !== getOrigin(guide) && !isRetired,
  );
  const correctableIds = new Set(otherRecords.map(({ id }) => id));
  const otherCityIdByPlaceId = new Map(
    otherRecords
      .filter(({ sourceKind }) => sourceKind === 'guide' || sourceKind === 'modelGuide')
      .filter(({ cityId }) => cityId !== guide.city)
      .map(({ id, cityId }) => [id, cityId]),
  );
  guide.places.forEach((place, index) => {
    const otherCityId = otherCityIdByPlaceId.get(place.id);
    if (otherCityId) {
      const message = `${place.id} is in the guide for city ${otherCityId}`;
      throw guide.createError(['places', index, 'id'], message);
    }
    const missingField = NEW_PLACE_FIELDS.find((field) => place[field] === undefined);
    if (missingField && !IMPORTED_ID_PATTERN.test(place.id) && !correctableIds.has(place.id)) {
      const message = `is required, because ${place.id} is a new place`;
      throw guide.createError(['places', index, missingField], message);
    }
  });
}

export async function saveGuidePlaces(
  database: Database,
  guide: GuideFile,
  summary: ImportSummary,
): Promise<void> {
  await assertValidIds(database, guide);
  const records = guide.places.map((place) => convertPlace(guide, place));
  await replacePlaceRecords(database, { origins: [getOrigin(guide)], records }, summary);

  const ids = records.map(({ id }) => id);
  const placeById = await findPlaceRows(database, ids);
  for (const id of ids.filter((placeId) => !placeById.has(placeId))) {
    countSkipped(summary, `no place has the ID ${id}; the correction applies once one does`);
  }
}
