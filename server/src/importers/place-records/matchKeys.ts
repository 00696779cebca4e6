import type { Position } from '@contract/common';

import { isEatery, type PlaceRecord } from './placeRecord';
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

/** Returns the words that identify `name`, sorted: `Ristorante La Pergola` gives `pergola`. */
function normalizeName(name: string, genericWords: Set<string>): string {
  const words = splitSearchWords(name);
  const specificWords = words.filter(
    (word) => !FUNCTION_WORDS.has(word) && !genericWords.has(word),
  );
  return (specificWords.length > 0 ? specificWords : words).sort().join('');
}

/** Two positions within `MAX_NAME_MATCH_METERS` share the grid cell of their midpoint. */
function listCells(position: Position): string[] {
  const [west, south, east, north] = getBoxAround(position, MAX_NAME_MATCH_METERS / 2).map(
    (degrees) => Math.floor(degrees * CELLS_PER_DEGREE),
  );
  const corners = [`${west},${south}`, `${west},${north}`, `${east},${south}`, `${east},${north}`];
  return [...new Set(corners)];
}

function listNameKeys(record: PlaceRecord): string[] {
  const { position, localName, names, alternateNames = [] } = record;
  if (!position) return [];
  const genericWords = isEatery(record) ? EATERY_WORDS : SIGHT_WORDS;
  const cells = listCells(position);
  return [localName, names?.en, names?.ar, ...alternateNames]
    .map((name) => name && normalizeName(name, genericWords))
    .filter(Boolean)
    .flatMap((name) => cells.map((cell) => `${NAME_PREFIX}${cell}:${name}`));
}

/** Returns the keys under which other records of the same place can find `record`. */
export function listMatchKeys(record: PlaceRecord): string[] {
  const { wikidataId, wikipediaTitles = [] } = record;
  return [
    ...new Set([
      ...(wikidataId ? [WIKIDATA_PREFIX + wikidataId] : []),
      ...wikipediaTitles.map((title) => WIKIPEDIA_PREFIX + title),
      ...listNameKeys(record),
    ]),
  ];
}
