import type { Amenity, Language, Position } from '@contract/common';
import { calculateDistanceMeters } from '@contract/distance';
import { getOpenState, type OpenState } from '@contract/openState';
import type { Schedule } from '@contract/places';

import { MAX_DISTANCE_METERS } from './matchingPlaces';
import type { CandidatePlace } from './retrieval';
import { truncateAtSentence } from '../language-model/sentences';
import { resolveSchedule } from '../opening-hours/schedule';
import { getPlaceName, getPlaceText } from '../places/placePresenter';
import { selectSourceText } from '../stories/storySource';

const WEEKDAY_NAMES = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');

const MAX_FIELD_LENGTH = 240;
const MAX_DESCRIPTION_LENGTH = 500;
const MAX_BACKGROUND_LENGTH = 1200;
const MAX_TIP_COUNT = 3;

/** Exact distances to several known places would give the user's position away. */
const DISTANCE_STEP_METERS = 100;

/** What the model is told about a place. An absent field is unknown. */
export type PlaceFacts = {
  id: string;
  relation: CandidatePlace['relation'];
  name: string;
  type: string;
  status: OpenState['status'];
  /** `day` is `today`, `tomorrow` or one of `WEEKDAY_NAMES`. */
  statusChangesAt?: { day: string; time: string };
  hours?: string;
  metersFromUser?: number;
  metersFromSubject?: number;
  description?: string;
  fee?: string;
  food?: string[];
  amenities?: Amenity[];
  amenitiesNearby?: Amenity[];
  visitMinutes?: number;
  address?: string;
  bestTime?: string;
  tips?: string[];
  background?: string;
};

type FactContext = { language: Language; now: Date; userPosition?: Position; subject?: Position };

export function shortenField(
  text: string | undefined,
  maxLength = MAX_FIELD_LENGTH,
): string | undefined {
  return text ? truncateAtSentence(text, maxLength) : undefined;
}

function omitIfEmpty<Item>(items: Item[]): Item[] | undefined {
  return items.length > 0 ? items : undefined;
}

function calculateRoundedDistance(from: Position | undefined, to: Position): number | undefined {
  if (!from || from === to) return undefined;
  const meters = calculateDistanceMeters(from, to);
  if (meters > MAX_DISTANCE_METERS) return undefined;
  return Math.max(1, Math.round(meters / DISTANCE_STEP_METERS)) * DISTANCE_STEP_METERS;
}

/** Example: `Sun,Sat closed; Mon,Tue,Wed,Thu,Fri 09:00-17:00`. */
function formatWeeklyHours({ hours, hoursUnknownDays }: Schedule): string | undefined {
  if (!hours) return undefined;
  const daysByHours = new Map<string, string[]>();
  for (const [day, dayName] of WEEKDAY_NAMES.entries()) {
    const intervals = hours.filter((interval) => interval.day === day);
    const dayHours =
      intervals.map(({ open, close }) => `${open}-${close}`).join(',') ||
      (hoursUnknownDays.includes(day) ? 'unknown' : 'closed');
    daysByHours.set(dayHours, [...(daysByHours.get(dayHours) ?? []), dayName.slice(0, 3)]);
  }
  return Array.from(daysByHours, ([dayHours, days]) => `${days.join(',')} ${dayHours}`).join('; ');
}

/** A subject of the question is described in more detail than the other candidates. */
export function createPlaceFacts(
  { row, relation }: CandidatePlace,
  { language, now, userPosition, subject }: FactContext,
): PlaceFacts {
  const schedule = resolveSchedule(row, now);
  const openState = getOpenState(schedule, now);
  const change = 'nextChange' in openState ? (openState.nextChange ?? undefined) : undefined;
  const text = getPlaceText(row, language);
  const facts: PlaceFacts = {
    id: row.id,
    relation,
    name: getPlaceName(row, language),
    type: row.place_type,
    status: openState.status,
    statusChangesAt: change && {
      day: ['today', 'tomorrow'][change.dayOffset] ?? WEEKDAY_NAMES[change.day],
      time: change.time,
    },
    hours: formatWeeklyHours(schedule) ?? shortenField(text.hoursText),
    metersFromUser: calculateRoundedDistance(userPosition, row),
    metersFromSubject: calculateRoundedDistance(subject, row),
    description: shortenField(text.description, MAX_DESCRIPTION_LENGTH),
    fee: shortenField(text.feeText),
    food: omitIfEmpty([...row.cuisines, ...row.diets]),
    amenities: omitIfEmpty(row.amenities.filter((name) => !row.nearby_amenities.includes(name))),
    amenitiesNearby: omitIfEmpty(row.nearby_amenities),
    visitMinutes: row.visit_minutes ?? undefined,
  };
  if (relation !== 'subject') return facts;
  return {
    ...facts,
    address: row.address ?? undefined,
    bestTime: shortenField(text.bestTime),
    tips: text.tips?.slice(0, MAX_TIP_COUNT).flatMap((tip) => shortenField(tip) ?? []),
    background: shortenField(selectSourceText(row, language), MAX_BACKGROUND_LENGTH),
  };
}
