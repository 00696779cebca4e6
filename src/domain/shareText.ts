import { isolateText, joinDetails } from '@/i18n/bidirectionalText';
import { formatMessage } from '@/i18n/formatMessage';
import type { Position } from '@contract/common';
import type { PlaceSummary } from '@contract/places';

import type { PlannedWalk } from './plannedWalk';
import { createTimeline, formatPlanDate, formatTimeSpan } from './planTimeline';

/** Keeps the text far below the 1 MB that Android allows an intent. */
export const MAX_SHARED_PLACE_COUNT = 200;

/** The recipient's phone is unknown, and this link opens in any browser. */
function createMapUrl({ lat, lng }: Position): string {
  return `https://www.google.com/maps/search/?api=1&query=${lat.toFixed(6)}%2C${lng.toFixed(6)}`;
}

/** Lists the places with a map link each. The user's notes are private, and so left out. */
export function createCollectionText(name: string, places: PlaceSummary[]): string {
  const entries = places
    .slice(0, MAX_SHARED_PLACE_COUNT)
    .map(
      (place, index) =>
        `${index + 1}. ${joinDetails([place.name, place.cityName])}\n${createMapUrl(place)}`,
    );
  const remaining = places.length - entries.length;
  if (remaining > 0) entries.push(formatMessage('plan.share.more', { remaining }));
  return [isolateText(name), ...entries].join('\n\n');
}

/** Lists the visits with their times on the city's clock and a map link each. */
export function createPlanText(plan: PlannedWalk): string {
  const timeline = createTimeline(plan);
  const entries = timeline.stops.map((stop) => {
    const details = [
      formatTimeSpan(stop),
      stop.place.name,
      !stop.hasKnownHours && formatMessage('hours.unknown'),
    ];
    return `${joinDetails(details)}\n${createMapUrl(stop.place)}`;
  });
  const heading = `${plan.walk.title}\n${formatPlanDate(timeline)}`;
  return [heading, ...entries].join('\n\n');
}
