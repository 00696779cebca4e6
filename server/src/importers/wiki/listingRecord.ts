import { parseDecimalPosition } from './coordinates';
import { classifyListing, type ListingType } from './listingKind';
import { readListingText } from './listingText';
import { convertToPlainText } from './plainText';
import { hasArabicLetter } from '../../text/localizedText';
import type { PlaceRecord } from '../place-records/placeRecord';

type ListingFields = Omit<PlaceRecord, 'sourceKind' | 'id' | 'source'>;

/** A run of words in a script other than Latin. */
const LOCAL_SCRIPT_PATTERN =
  /(?!\p{Script=Latin})\p{L}(?:[ \d・]*(?!\p{Script=Latin})[\p{L}\p{M}])+/u;

/** `alt` holds the local spelling, other names, or both: `龍安寺 Ryōan-ji`. */
function readNames(
  name: string,
  cityName: string | undefined,
  alt = '',
): Pick<PlaceRecord, 'names' | 'localName'> & { alternateNames: string[] } {
  const localName = LOCAL_SCRIPT_PATTERN.exec(alt)?.[0];
  const otherNames = alt.replace(LOCAL_SCRIPT_PATTERN, ';').split(/[,;()]| or /);
  // Other sources omit a remark or the city's name: `Cooks Monaco` is `Cooks`.
  const shortName = name
    .replace(/ \(.*\)$/, '')
    .replace(/ (\S+)$/, (suffix, word) => (word === cityName ? '' : suffix));
  return {
    names: { en: name, ar: localName && hasArabicLetter(localName) ? localName : undefined },
    localName,
    alternateNames: [shortName, ...otherNames]
      .map((otherName) => otherName.trim())
      .filter((otherName) => otherName !== name && /\p{L}{2}/u.test(otherName)),
  };
}

/** MediaWiki treats underscores as spaces and capitalizes the first letter. A section link is omitted. */
function readWikipediaTitles(title = ''): string[] | undefined {
  if (!title || title.includes('#')) return undefined;
  return [`en:${title[0].toUpperCase()}${title.slice(1).replaceAll('_', ' ')}`];
}

/** Returns what the `parameters` of a listing template say about the place called `name`. */
export function readListingFields(
  type: ListingType,
  name: string,
  parameters: Map<string, string>,
  cityName?: string,
): ListingFields {
  const names = readNames(name, cityName, convertToPlainText(parameters.get('alt')));
  return {
    ...names,
    ...classifyListing(type, [name, ...names.alternateNames]),
    position: parseDecimalPosition(parameters.get('lat'), parameters.get('long')),
    wikidataId: /^Q\d+$/i.exec(parameters.get('wikidata') ?? '')?.[0].toUpperCase(),
    wikipediaTitles: readWikipediaTitles(parameters.get('wikipedia')),
    imageName: parameters.get('image') || undefined,
    address: convertToPlainText(parameters.get('address')),
    website: /^https?:\/\/[^\s{}<>]+/i.exec(parameters.get('url') ?? '')?.[0],
    phone: /^\+?[\d ().-]{5,}\d/.exec(parameters.get('phone') ?? '')?.[0],
    ...readListingText(parameters),
  };
}
