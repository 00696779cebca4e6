import type { Position } from '@contract/common';

import { getMainName, isEatery, type PlaceRecord } from './placeRecord';
import { getBoxAround } from '../../search/geography';
import { splitSearchWords } from '../../text/foldText';

export const WIKIDATA_PREFIX = 'q:';
export const WIKIPEDIA_PREFIX = 'w:';
export const NAME_PREFIX = 'n:';

/** Records that are farther apart never match by name. */
export const MAX_NAME_MATCH_METERS = 250;
const CELLS_PER_DEGREE = 25;

const FUNCTION_WORDS = new Set(
  splitSearchWords(
    'the of and la le les il lo el de du des di del della dei der die das von e et y',
  ),
);

const EATERY_WORDS = new Set(
  splitSearchWords(
    'restaurant ristorante restaurante ravintola trattoria osteria hostaria pizzeria brasserie ' +
      'café caffè bar pub gelateria pasticceria مطعم مقهى كافيه',
  ),
);

/** Words that one source includes in the name of a sight and another omits. */
const SIGHT_WORDS = new Set(splitSearchWords('church basilica chiesa église iglesia temple'));

function listSpecificWords(name: string, genericWords: Set<string>): string[] {
  return splitSearchWords(name).filter(
    (word) => !FUNCTION_WORDS.has(word) && !genericWords.has(word),
  );
}

/** Returns the words that identify `name`, sorted: `Ristorante La Pergola` gives `pergola`. */
function normalizeName(name: string, genericWords: Set<string>): string {
  const specificWords = listSpecificWords(name, genericWords);
  return (specificWords.length > 0 ? specificWords : splitSearchWords(name)).sort().join('');
}

/** Two positions within `MAX_NAME_MATCH_METERS` share the grid cell of their midpoint. */
function listCells(position: Position): string[] {
  const [west, south, east, north] = getBoxAround(position, MAX_NAME_MATCH_METERS / 2).map(
    (degrees) => Math.floor(degrees * CELLS_PER_DEGREE),
  );
  const corners = [`${west},${south}`, `${west},${north}`, `${east},${south}`, `${east},${north}`];
  return [...new Set(corners)];
}

function createNameKeys(record: PlaceRecord, names: (string | undefined)[]): string[] {
  if (!record.position) return [];
  const genericWords = isEatery(record) ? EATERY_WORDS : SIGHT_WORDS;
  const cells = listCells(record.position);
  return names
    .map((name) => name && normalizeName(name, genericWords))
    .filter(Boolean)
    .flatMap((name) => cells.map((cell) => `${NAME_PREFIX}${cell}:${name}`));
}

export function listWholeNameKeys(record: PlaceRecord): string[] {
  const { localName, names, alternateNames = [] } = record;
  return createNameKeys(record, [localName, names?.en, names?.ar, ...alternateNames]);
}

/** A listing often adds a district or a hotel to an eatery's name: `Buddha-Bar Monte-Carlo`. */
function listShortenedNameKeys(record: PlaceRecord): string[] {
  if (record.sourceKind !== 'wikivoyage' || !isEatery(record)) return [];
  const words = getMainName(record)?.split(' ') ?? [];
  const names = words.map((_, wordCount) => words.slice(0, wordCount).join(' '));
  return createNameKeys(
    record,
    names.filter((name) => listSpecificWords(name, EATERY_WORDS).length > 0),
  );
}

/** Returns the keys under which other records of the same place can find `record`. */
export function listMatchKeys(record: PlaceRecord): string[] {
  const { wikidataId, wikipediaTitles = [] } = record;
  return [
    ...new Set([
      ...(wikidataId ? [WIKIDATA_PREFIX + wikidataId] : []),
      ...wikipediaTitles.map((title) => WIKIPEDIA_PREFIX + title),
      ...listWholeNameKeys(record),
      ...listShortenedNameKeys(record),
    ]),
  ];
}
