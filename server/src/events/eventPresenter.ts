import type { Language } from '@contract/common';
import type { CityEvent, EventTime } from '@contract/events';
import { getTimeZoneFields } from '@contract/zonedDate';

import type { EventRow } from './eventTables';
import type { Database } from '../database/database';
import { loadGalleries } from '../photos/galleries';
import { loadPlaceSummaries } from '../places/placePresenter';
import { findPlaceRow } from '../places/placeRepository';
import { getLocalizedValue } from '../text/localizedText';

export function getEventTime(
  row: Pick<EventRow, 'starts_at' | 'ends_at' | 'is_all_day' | 'time_zone'>,
): EventTime {
  return {
    startsAt: row.starts_at.toISOString(),
    endsAt: row.ends_at?.toISOString() ?? null,
    isAllDay: row.is_all_day,
    ...getTimeZoneFields(row.time_zone, row.starts_at),
  };
}

/** An event with no photo of its own shows its venue's. */
export async function loadEvent(
  database: Database,
  row: EventRow,
  language: Language,
): Promise<CityEvent> {
  const venueRow = row.venue_place_id
    ? await findPlaceRow(database, row.venue_place_id)
    : undefined;
  const [venues, [eventGallery, venueGallery]] = await Promise.all([
    loadPlaceSummaries(database, venueRow ? [venueRow] : [], language),
    loadGalleries(database, [
      [row.id, row.series_id],
      venueRow ? [venueRow.id, venueRow.wikidata_id] : [],
    ]),
  ]);
  const venue = venues.at(0) ?? null;
  return {
    kind: 'event',
    id: row.id,
    title: getLocalizedValue(row.title, language) ?? '',
    description: getLocalizedValue(row.description, language) ?? '',
    cityId: row.city_id,
    lat: row.lat,
    lng: row.lng,
    ...getEventTime(row),
    ...(eventGallery.photos.length > 0 ? eventGallery : venueGallery),
    venuePlaceId: venue?.id ?? null,
    venueName: venue?.name ?? row.location_text,
    venue,
    ticketUrl: row.ticket_url,
    isCancelled: row.is_cancelled,
  };
}
