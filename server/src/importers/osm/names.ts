import type { Tags } from './pbf/primitiveBlock';
import { hasArabicLetter } from '../../text/localizedText';
import type { PlaceRecord } from '../place-records/placeRecord';

const MAX_NAME_LENGTH = 150;
const MAX_ALTERNATE_NAME_COUNT = 80;

const NAME_KEY_PATTERN =
  /^((alt|short|official|int|loc)_)?name(:[a-z]{2,3}([-_]\w+)?)?$|^old_name(:en|:ar)?$/;
const TRANSLATED_NAME_KEY_PATTERN = /^name:[a-z]{2,3}$/;
const PLACEHOLDER_PATTERN =
  /^(0+|yes|none|n\/a|no ?name|unnamed|unknown|fixme)$|\((permanently )?closed\)/i;

/** Collapses white space and control characters, which PostgreSQL or a speech engine may reject. */
export function cleanText(text: string | undefined): string | undefined {
  return text?.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim() || undefined;
}

function cleanName(text: string | undefined): string | undefined {
  const name = cleanText(text);
  const isUsable =
    name &&
    name.length <= MAX_NAME_LENGTH &&
    /[\p{L}\p{N}]/u.test(name) &&
    !PLACEHOLDER_PATTERN.test(name);
  return isUsable ? name : undefined;
}

/** Persian and Urdu use the Arabic script, with letters that Arabic lacks. */
function isArabicName(name: string): boolean {
  return hasArabicLetter(name) && !/[گکیژےٹڈ]/.test(name);
}

export function readArabicName(tags: Tags): string | undefined {
  const taggedName = cleanName(tags['name:ar']);
  if (taggedName && hasArabicLetter(taggedName)) return taggedName;
  const localName = cleanName(tags.name);
  return localName && isArabicName(localName) ? localName : undefined;
}

function readEnglishName(tags: Tags): string | undefined {
  return [tags['name:en'], tags.int_name]
    .map(cleanName)
    .find((name) => name && /[a-z]/i.test(name));
}

export function countTranslatedNames(tags: Tags): number {
  return Object.keys(tags).filter((key) => TRANSLATED_NAME_KEY_PATTERN.test(key)).length;
}

/** Returns undefined for an object with no usable name. */
export function readNames(
  tags: Tags,
): Pick<PlaceRecord, 'localName' | 'names' | 'alternateNames'> | undefined {
  const en = readEnglishName(tags);
  const ar = readArabicName(tags);
  const localName = cleanName(tags.name?.split(';')[0]) ?? en ?? ar;
  if (!localName) return undefined;
  const allNames = Object.keys(tags)
    .filter((key) => NAME_KEY_PATTERN.test(key))
    .sort()
    .flatMap((key) => tags[key]?.split(';') ?? [])
    .flatMap((name) => cleanName(name) ?? []);
  const alternateNames = [...new Set(allNames)]
    .filter((name) => name !== localName && name !== en && name !== ar)
    .slice(0, MAX_ALTERNATE_NAME_COUNT);
  return { localName, names: { en, ar }, alternateNames };
}
