import { cleanText } from './names';
import type { Tags } from './pbf/primitiveBlock';
import type { PlaceRecord } from '../place-records/placeRecord';

type References = Pick<PlaceRecord, 'wikidataId' | 'wikipediaTitles' | 'imageName'>;

const BARE_DOMAIN_PATTERN = /^[\p{L}\d-]+(\.[\p{L}\d-]+)+(\/|$)/u;

/** Returns the first of the semicolon-separated values of a tag. */
export function readFirstValue(value: string | undefined): string | undefined {
  return cleanText(value?.split(';')[0]);
}

/** Returns an http or https URL. A bare domain gets `https://`; any other scheme is dropped. */
export function readWebUrl(value: string | undefined): string | undefined {
  const text = readFirstValue(value);
  if (!text) return undefined;
  const url = URL.parse(BARE_DOMAIN_PATTERN.test(text) ? `https://${text}` : text);
  return url && /^https?:$/.test(url.protocol) && !url.username ? url.href : undefined;
}

/** A title with `#` names a section of an article about something else, and is left out. */
function readWikipediaTitles(tags: Tags): string[] {
  return Object.keys(tags)
    .filter((key) => key.startsWith('wikipedia'))
    .flatMap((key) => {
      const match = /^wikipedia:([a-z]{2,3}|simple): ?([^#/][^#]*)$/.exec(
        `${key}:${cleanText(tags[key]) ?? ''}`,
      );
      return match ? `${match[1]}:${match[2].replaceAll('_', ' ')}` : [];
    })
    .sort();
}

function readImageName(tags: Tags): string | undefined {
  const fileTitle = [tags.wikimedia_commons, tags.image]
    .map(readFirstValue)
    .find((value) => value?.startsWith('File:'));
  return fileTitle?.slice('File:'.length) ?? readWebUrl(tags.image);
}

export function readReferences(tags: Tags): References {
  const imageName = readImageName(tags);
  // A branch sometimes carries the references of its chain.
  if (tags.wikidata && tags.wikidata === tags['brand:wikidata']) return { imageName };
  const wikipediaTitles = readWikipediaTitles(tags);
  return {
    imageName,
    wikidataId: readFirstValue(tags.wikidata)?.match(/^Q[1-9]\d*$/)?.[0],
    wikipediaTitles: wikipediaTitles.length > 0 ? wikipediaTitles : undefined,
  };
}
