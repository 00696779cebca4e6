import { countTranslatedNames } from './names';
import type { Tags } from './pbf/primitiveBlock';
import type { PlaceKind } from './placeKinds';
import { MAX_PROMINENCE } from '../place-records/mergeRecords';
import { isEatery, type PlaceRecord } from '../place-records/placeRecord';

/** A condition and the points that it earns. */
type Signal = [unknown, number];

/** A bilingual city names even minor sights in its two languages and in English. */
const USUAL_LANGUAGE_COUNT = 3;
const POINTS_PER_LANGUAGE_DOUBLING = 115;
const MAX_LANGUAGE_POINTS = 400;

/** Of the objects that refer to one article, the one that has its title is the main one. */
function isArticleSubject({ localName, wikipediaTitles = [] }: PlaceRecord): boolean {
  return wikipediaTitles.some((title) => title.includes(`:${localName}`));
}

function listSightSignals(tags: Tags, record: PlaceRecord): Signal[] {
  // Mappers translate the names of the sights that foreigners know: the best sign of fame in the data.
  const languageRatio = Math.max(1, countTranslatedNames(tags) / USUAL_LANGUAGE_COUNT);
  const languagePoints = POINTS_PER_LANGUAGE_DOUBLING * Math.log2(languageRatio);
  const isDocumented = record.wikidataId ?? record.wikipediaTitles;
  return [
    [true, Math.min(MAX_LANGUAGE_POINTS, languagePoints) * (isDocumented ? 1 : 0.5)],
    [isDocumented, 100],
    [record.wikipediaTitles, 70],
    [tags.tourism === 'attraction' && (isDocumented ?? record.website), 90],
    // A large museum is mapped as its building, and a small one as a node inside another's.
    [tags.tourism === 'museum' && isDocumented && !record.id.startsWith('osm-n'), 50],
    [tags.architect && isDocumented, 40],
    [tags.heritage, 20],
    [tags.heritage === '1' || tags['ref:whc'], 70],
    [tags.building === 'cathedral' || tags.building === 'basilica', 35],
    [tags.landmark && isDocumented, 30],
    [isArticleSubject(record), 10],
    [tags.wikimedia_commons ?? record.imageName, 20],
    [tags.fee, 15],
    [record.website, 20],
    [record.openingHours, 20],
  ];
}

function listEaterySignals(tags: Tags, record: PlaceRecord): Signal[] {
  return [
    [record.wikidataId, 70],
    [record.wikipediaTitles, 70],
    [tags.tourism === 'attraction' || tags.historic, 50],
    [record.openingHours, 30],
    [record.website, 20],
    [record.cuisines, 10],
    [record.phone, 10],
    [record.address, 10],
    [record.diets, 5],
    [record.amenities, 5],
    [tags.brand ?? tags['brand:wikidata'], -50],
  ];
}

/** Scores a place from 0 to 1000 by its kind and by how well mappers have documented it. */
export function calculateProminence(tags: Tags, kind: PlaceKind, record: PlaceRecord): number {
  const signals = isEatery(kind) ? listEaterySignals(tags, record) : listSightSignals(tags, record);
  const score = signals.reduce(
    (total, [isMet, points]) => (isMet ? total + points : total),
    kind.baseProminence,
  );
  return Math.min(MAX_PROMINENCE, Math.round(score));
}
