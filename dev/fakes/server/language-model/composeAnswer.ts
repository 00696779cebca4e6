import { ANSWER_PHRASES, type AnswerPhrases } from './answerPhrases';
import type { AnswerOutput } from '../../../../server/src/ask/answerOutput';
import type { AnswerInput, EventFacts, WalkFacts } from '../../../../server/src/ask/answerPrompt';
import type { PlaceFacts } from '../../../../server/src/ask/placeFacts';
import { readIntent } from '../../../../server/src/ask/questionIntent';
import { hasTokenIn, tokenizeText } from '../../../../server/src/mentions/tokens';

const MAX_ITEM_COUNT = 3;

type ListItem = { text: string; placeId?: string };

function formatMeters(meters: number, { locale }: AnswerPhrases): string {
  const [value, unit] = meters < 1000 ? [meters, 'meter'] : [meters / 1000, 'kilometer'];
  return value.toLocaleString(locale, { style: 'unit', unit, maximumFractionDigits: 1 });
}

function describeStatus(
  { status, statusChangesAt: change }: PlaceFacts,
  phrases: AnswerPhrases,
): string {
  if (status === 'open') return change ? phrases.formatOpenUntil(change.time) : phrases.open;
  if (status !== 'closed') return phrases.hoursUnknown;
  if (!change) return phrases.closed;
  return phrases.closed + phrases.separator + phrases.formatOpening(change.day, change.time);
}

function describePlace(place: PlaceFacts, phrases: AnswerPhrases): ListItem {
  const meters = place.metersFromSubject ?? place.metersFromUser;
  const details = [describeStatus(place, phrases)];
  if (meters) details.push(phrases.formatDistance(formatMeters(meters, phrases)));
  return { text: `${place.name}: ${details.join(phrases.separator)}.`, placeId: place.id };
}

function describeWalk(walk: WalkFacts, phrases: AnswerPhrases): ListItem {
  const details = phrases.formatWalk(formatMeters(walk.meters, phrases), walk.stops[0]);
  return { text: `${walk.title}: ${details}.`, placeId: walk.startPlaceId };
}

function describeEvent(event: EventFacts, phrases: AnswerPhrases): ListItem {
  const [, date, time] = event.starts.split(' ');
  const day = new Date(date).toLocaleDateString(phrases.locale, {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });
  const details = [day, time, event.venue].filter(Boolean).join(phrases.separator);
  return { text: `${event.title}: ${details}.`, placeId: event.venuePlaceId };
}

function composeList(heading: string, allItems: ListItem[]): AnswerOutput {
  const items = allItems.slice(0, MAX_ITEM_COUNT);
  return {
    text: [heading, ...items.map(({ text }) => `• ${text}`)].join('\n'),
    placeRefs: items.flatMap(({ placeId }) => placeId ?? []),
  };
}

function composeProfile(place: PlaceFacts, phrases: AnswerPhrases): AnswerOutput {
  const amenities = place.amenities?.map((amenity) => phrases.amenities[amenity]);
  const facts = [
    describePlace(place, phrases).text,
    place.fee && `${phrases.admission}: ${place.fee}.`,
    place.bestTime && `${phrases.bestTime}: ${place.bestTime}.`,
    amenities && `${phrases.facilities}: ${amenities.join(phrases.separator)}.`,
  ];
  const paragraphs = [facts, [place.description, place.tips?.[0]]].map((sentences) =>
    sentences.filter(Boolean).join(' '),
  );
  return { text: paragraphs.join('\n\n'), placeRefs: [place.id] };
}

/** Words the first kind of record that retrieval found. */
export function composeAnswer(input: AnswerInput): AnswerOutput {
  const phrases = ANSWER_PHRASES[input.language];
  const matches = input.places.filter(({ relation }) => relation === 'match');
  const lists: [string, ListItem[]][] = [
    [phrases.placesHeading, matches.map((place) => describePlace(place, phrases))],
    [phrases.eventsHeading, input.events.map((event) => describeEvent(event, phrases))],
    [phrases.walksHeading, input.walks.map((walk) => describeWalk(walk, phrases))],
  ];
  const list = lists.find(([, items]) => items.length > 0);
  if (list) return composeList(...list);

  const subject = input.places.find(({ relation }) => relation === 'subject');
  if (subject) return composeProfile(subject, phrases);

  const { adviceWords } = readIntent(tokenizeText(input.question), new Date().getDay());
  const advice = input.advice.find((text) => hasTokenIn(tokenizeText(text), adviceWords));
  return { text: advice ?? phrases.nothingFound, placeRefs: [] };
}
