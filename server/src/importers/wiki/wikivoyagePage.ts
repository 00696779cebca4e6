import type { Position } from '@contract/common';
import { calculateDistanceMeters } from '@contract/distance';

import { CITY_RADIUS_METERS, type CityQuery } from './cityMatcher';
import { findPagePosition } from './coordinates';
import { LISTING_TYPES, type ListingType } from './listingKind';
import { calculateListingProminence, createMentionCounter } from './listingProminence';
import { readListingFields } from './listingRecord';
import { convertToPlainText } from './plainText';
import { splitSections } from './sections';
import { findTemplates, type Template } from './templates';
import { getPageSource, type WikiPage } from './wikiPage';
import type { CityRow } from '../../cities/cityTables';
import { foldText } from '../../text/foldText';
import { hashContent } from '../hashContent';
import { countSkipped, type ImportSummary } from '../importSummary';
import type { PlaceRecord } from '../place-records/placeRecord';

type Listing = {
  type: ListingType;
  name: string;
  parameters: Map<string, string>;
  isEvent: boolean;
};

const PAGE_TYPE_PATTERN = /\{\{\s*(?:outline|usable|guide|star|extra) ?([a-z ]+?)\s*[|}]/i;
const EVENT_HEADING_PATTERN = /\b(events|festivals)\b/i;
/** A country's page describes a city only for a city-state, whose center is the city's. */
const CITY_STATE_RADIUS_METERS = 10_000;
/** Farther from its city, a listing's coordinates are mistyped or swapped. */
const MAX_LISTING_DISTANCE_METERS = 300_000;

export function isDistrictPage({ title }: WikiPage): boolean {
  return title.includes('/');
}

export function getListingOrigin({ project, language, title }: WikiPage): string {
  return `${project}:${language}:${title}`;
}

/** Returns the query for the city of a city or district page. Regions, parks and topics have none. */
export function createDestinationCityQuery({ title, wikitext }: WikiPage): CityQuery | undefined {
  const pageType = PAGE_TYPE_PATTERN.exec(wikitext)?.[1].toLowerCase() ?? 'city';
  if (!['city', 'district', 'country'].includes(pageType)) return undefined;
  return {
    title: title.split('/')[0],
    position: findPagePosition(wikitext),
    radiusMeters: pageType === 'country' ? CITY_STATE_RADIUS_METERS : CITY_RADIUS_METERS,
  };
}

/** A generic listing or marker without `type` takes the type of its section. */
function findListingType({ name, parameters }: Template, heading = ''): ListingType | undefined {
  const typeName =
    name === 'listing' || name === 'marker' ? parameters.get('type') || heading : name;
  return LISTING_TYPES.find((type) => type === typeName.toLowerCase());
}

function findListings(pageWikitext: string): Listing[] {
  return splitSections(pageWikitext).flatMap(({ headings, wikitext }) =>
    findTemplates(wikitext).flatMap((template) => {
      const type = findListingType(template, headings[0]);
      const name = type && convertToPlainText(template.parameters.get('name'));
      const isEvent = EVENT_HEADING_PATTERN.test(headings.join(' '));
      return type && name ? { type, name, parameters: template.parameters, isEvent } : [];
    }),
  );
}

/** A listing near the city of its page belongs to that city, even where a suburb is nearer. */
function locateListing(
  position?: Position,
  city?: CityRow,
): Pick<PlaceRecord, 'position' | 'cityId'> {
  if (!position || !city) return { position };
  const distanceMeters = calculateDistanceMeters(position, city);
  return {
    position: distanceMeters <= MAX_LISTING_DISTANCE_METERS ? position : undefined,
    cityId:
      distanceMeters <= CITY_RADIUS_METERS && city.feature_code !== 'PPLX' ? city.id : undefined,
  };
}

/** Returns a record for each sight, activity, shop and eatery that `page` lists. */
export function createListingRecords(
  page: WikiPage,
  city: CityRow | undefined,
  summary: ImportSummary,
): PlaceRecord[] {
  const origin = getListingOrigin(page);
  const source = getPageSource(page);
  const countMentions = createMentionCounter(page.wikitext);
  const countByName = new Map<string, number>();
  const records: PlaceRecord[] = [];
  for (const { type, name, parameters, isEvent } of findListings(page.wikitext)) {
    const foldedName = foldText(name);
    const namesakeIndex = countByName.get(foldedName) ?? 0;
    countByName.set(foldedName, namesakeIndex + 1);
    const id = `wv-${hashContent([origin, foldedName, namesakeIndex].join('\n'))}`;
    const fields = readListingFields(type, name, parameters, city?.name);
    const location = locateListing(fields.position, city);

    if (isEvent) {
      countSkipped(summary, 'listing is an event');
    } else if (!location.position && !fields.wikidataId && !fields.wikipediaTitles) {
      countSkipped(summary, 'listing has no coordinates, Wikidata ID or Wikipedia title');
    } else {
      const prominence = calculateListingProminence(type, parameters, countMentions(name));
      records.push({
        sourceKind: 'wikivoyage',
        id,
        origin,
        source,
        prominence,
        ...fields,
        ...location,
      });
    }
  }
  return records;
}
