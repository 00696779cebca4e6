import { formatMessage } from '@/i18n/formatMessage';
import { savedMessages } from '@/i18n/messages/saved';
import type { PlaceCategory, PlaceSummary } from '@contract/places';

export const MAX_COLLECTION_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 200;

/** The ID of the default collection, which the schema creates. */
export const FAVOURITES_ID = '00000000-0000-0000-0000-000000000000';

export type Collection = {
  id: string;
  /** The default collection's name is in the user's language. */
  name: string;
  isDefault: boolean;
  placeCount: number;
  /** The cover is the first place. Both fields are null for an empty collection. */
  coverPhoto: string | null;
  coverCategory: PlaceCategory | null;
};

/** What a collection's row shows of a saved place. */
export type SavedItem = Pick<PlaceSummary, 'name' | 'category' | 'cityName'> & {
  placeId: string;
  photo: string | null;
  note: string;
};

export type NameProblem = 'empty' | 'tooLong' | 'duplicate';

export function normalizeName(typedName: string): string {
  return typedName
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

/**
 * Returns the key by which names are unique: it ignores case in any script, and invisible format
 * characters. Converting case twice equates ẞ, ß and SS; the last step equates İ and i.
 */
export function createNameKey(name: string): string {
  return normalizeName(name.replace(/\p{Cf}/gu, ''))
    .normalize('NFKD')
    .toLowerCase()
    .toUpperCase()
    .replaceAll('I\u0307', 'I');
}

/** Checks a normalized name. The default collection's name is taken in every language. */
export function findNameProblem(name: string): NameProblem | null {
  const nameKey = createNameKey(name);
  if (nameKey === '') return 'empty';
  if (name.length > MAX_COLLECTION_NAME_LENGTH) return 'tooLong';
  const reservedKeys = Object.values(savedMessages).map(({ favourites }) =>
    createNameKey(favourites),
  );
  return reservedKeys.includes(nameKey) ? 'duplicate' : null;
}

export function describeNameProblem(problem: NameProblem): string {
  return formatMessage(`saved.name.problems.${problem}`, { maxLength: MAX_COLLECTION_NAME_LENGTH });
}
