import type { Generated, JSONColumnType, Selectable } from 'kysely';

import type { Localized } from '../places/placeTables';

export type EventTables = {
  /** One row for each occurrence. */
  events: {
    id: string;
    /** Shared by the occurrences of one calendar event. */
    series_id: string;
    /** The calendar file that last listed the event. */
    calendar_id: string | null;
    city_id: string;
    title: JSONColumnType<Localized<string>>;
    /** The search terms of `title`, from `formatTitleTerms`. */
    title_terms: Generated<string>;
    description: JSONColumnType<Localized<string>>;
    starts_at: Date;
    ends_at: Date | null;
    /** When the event leaves search: `ends_at`, else the end of its local day. */
    listed_until: Date;
    is_all_day: boolean;
    /** True once the calendar no longer schedules the occurrence. It then leaves search. */
    is_cancelled: Generated<boolean>;
    time_zone: string;
    /** May be an alias. */
    venue_place_id: string | null;
    location_text: string | null;
    lat: number | null;
    lng: number | null;
    ticket_url: string | null;
  };
};

export type EventRow = Selectable<EventTables['events']>;
