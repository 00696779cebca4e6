import { TZDate } from '@date-fns/tz';

import type { Position } from '@contract/common';
import { calculateDistanceMeters } from '@contract/distance';

import type { ScanReading } from './scanReader';
import type { CityRow } from '../cities/cityTables';
import type { Database } from '../database/database';
import type { EventRow } from '../events/eventTables';
import { createDistinctiveTokenTest, removeStopWords } from '../mentions/commonWords';
import {
  findNameMatches,
  findPlaceMentions,
  isNotablePlace,
  type PlaceMention,
} from '../mentions/nameMatch';
import { createWordSet, hasTokenIn, type Token, tokenizeText } from '../mentions/tokens';
import { findUpcomingEventRows } from '../mentions/upcomingEvents';
import { findPlaceRow } from '../places/placeRepository';
import type { PlaceRow } from '../places/placeTables';
import { findPlaceRowsByWords } from '../search/placeLookup';

export const NEARBY_RADIUS_METERS = 250;

const LOOKUP_LIMIT = 30;
const MAX_LOOKUP_TOKEN_COUNT = 40;

/** A name that starts within this many tokens is what a sign is about, not a passing mention. */
const HEADING_TOKEN_COUNT = 3;

const MIN_NEARBY_NAME_COVERAGE = 2 / 3;
const MIN_TITLE_COVERAGE = 0.75;

/** Streets, stations and businesses are often named after a sight that is somewhere else. */
const NAMESAKE_WORDS = createWordSet(`street road avenue via viale rue strasse calle station metro
  hotel bar cafe caffe restaurant ristorante pizzeria شارع طريق محطة فندق مطعم مقهى`);

/** Where the photo was sent from. */
export type ScanContext = { city?: CityRow; position?: Position; nearbyPlaces: PlaceRow[] };

type Evidence = ScanContext & {
  tokens: Token[];
  isDistinctive: (token: Token) => boolean;
  /** A ticket or a poster can be far from what it names. */
  isPortable: boolean;
};

function getDistanceMeters({ place }: PlaceMention, { position }: Evidence): number {
  return position ? calculateDistanceMeters(position, place) : Infinity;
}

function isConvincingMention(mention: PlaceMention, evidence: Evidence): boolean {
  const { place, tokens, coverage, startIndex } = mention;
  if (!tokens.some(evidence.isDistinctive)) return false;
  if (getDistanceMeters(mention, evidence) <= NEARBY_RADIUS_METERS) {
    // One word in a long text matches the name of some café by chance.
    const isProminentInText = tokens.length > 1 || startIndex < HEADING_TOKEN_COUNT;
    return coverage >= MIN_NEARBY_NAME_COVERAGE && (isProminentInText || isNotablePlace(place));
  }
  const enclosingTokens = evidence.tokens.filter(
    (_, index) => index === startIndex - 1 || index === startIndex + tokens.length,
  );
  return (
    coverage === 1 &&
    isNotablePlace(place) &&
    !hasTokenIn(enclosingTokens, NAMESAKE_WORDS) &&
    (evidence.isPortable || startIndex < HEADING_TOKEN_COUNT)
  );
}

async function findLinkedPlace(
  database: Database,
  cityId: string,
  evidence: Evidence,
): Promise<PlaceRow | undefined> {
  const words = removeStopWords(evidence.tokens).slice(0, MAX_LOOKUP_TOKEN_COUNT).flat();
  const cityPlaces = await findPlaceRowsByWords(database, { cityId, words, limit: LOOKUP_LIMIT });
  // The sort is stable, so the nearest of two branches of one chain stays first.
  return findPlaceMentions(evidence.tokens, [...evidence.nearbyPlaces, ...cityPlaces])
    .filter((mention) => isConvincingMention(mention, evidence))
    .sort(
      (first, second) =>
        first.startIndex - second.startIndex ||
        second.tokens.length - first.tokens.length ||
        Number(isNotablePlace(second.place)) - Number(isNotablePlace(first.place)) ||
        second.coverage - first.coverage,
    )
    .at(0)?.place;
}

/** A ticket from another year is not for the coming event with the same title. */
function isDatedInAnotherYear(event: EventRow, tokens: Token[]): boolean {
  const years = tokens.map(([word]) => word).filter((word) => /^(19|20)\d\d$/.test(word));
  const eventYears = [event.starts_at, event.listed_until].map((instant) =>
    String(new TZDate(instant, event.time_zone).getFullYear()),
  );
  const expectedText = [...eventYears, ...Object.values(event.title)].join(' ');
  return years.length > 0 && !years.some((year) => expectedText.includes(year));
}

/** Returns how many tokens name `event`, or 0. A one-word title also needs its venue named. */
function scoreEvent(event: EventRow, evidence: Evidence, linkedPlace?: PlaceRow): number {
  const minTokenCount = event.venue_place_id === linkedPlace?.id ? 1 : 2;
  const tokenCounts = findNameMatches(evidence.tokens, Object.values(event.title))
    .filter(({ coverage }) => coverage >= MIN_TITLE_COVERAGE)
    .filter(({ tokens }) => tokens.length >= minTokenCount && tokens.some(evidence.isDistinctive))
    .map(({ tokens }) => tokens.length);
  if (tokenCounts.length === 0 || isDatedInAnotherYear(event, evidence.tokens)) return 0;
  return Math.max(...tokenCounts);
}

/** Returns the place and the event that a scan is about. A position alone never links anything. */
export async function findScanLinks(
  database: Database,
  reading: ScanReading,
  context: ScanContext,
): Promise<{ place?: PlaceRow; event?: EventRow }> {
  if (!context.city || !reading.extractedText) return {};
  const evidence: Evidence = {
    ...context,
    tokens: tokenizeText(reading.extractedText),
    isDistinctive: createDistinctiveTokenTest(context.city),
    isPortable: reading.kind === 'poster' || reading.kind === 'ticket',
  };
  const [place, events] = await Promise.all([
    findLinkedPlace(database, context.city.id, evidence),
    evidence.isPortable
      ? findUpcomingEventRows(database, context.city.id, { from: new Date() })
      : [],
  ]);
  const scores = events.map((event) => scoreEvent(event, evidence, place));
  const bestScore = Math.max(0, ...scores);
  if (bestScore === 0) return { place };
  const event = events[scores.indexOf(bestScore)];
  const venueId = event.venue_place_id;
  return { event, place: venueId ? await findPlaceRow(database, venueId) : place };
}
