import type { CitySummary } from '@contract/cities';
import type { Gallery } from '@contract/common';
import type { CityEvent } from '@contract/events';
import type { Place } from '@contract/places';
import type { Walk } from '@contract/walks';

export const ROME: CitySummary = {
  id: '3169070',
  name: 'Rome',
  countryName: 'Italy',
  lat: 41.892,
  lng: 12.511,
  timeZone: 'Europe/Rome',
  placeCount: 5,
};

export const CAIRO: CitySummary = {
  id: '360630',
  name: 'Cairo',
  countryName: 'Egypt',
  lat: 30.063,
  lng: 31.25,
  timeZone: 'Africa/Cairo',
  placeCount: 1,
};

export const OSLO: CitySummary = {
  id: '3143244',
  name: 'Oslo',
  countryName: 'Norway',
  lat: 59.913,
  lng: 10.746,
  timeZone: 'Europe/Oslo',
  placeCount: 0,
};

/** A Wednesday, at 11:00 in Rome. */
export const FIXED_NOW = '2027-01-13T10:00:00.000Z';

function createGallery(...names: string[]): Gallery {
  return {
    photos: names.map((name) => `/photos/${name}-full.webp`),
    cardPhotos: names.map((name) => `/photos/${name}-card.webp`),
    photoCredits: names.map((name) => ({
      author: `Author of ${name}`,
      licence: 'CC0 1.0',
      sourceUrl: null,
    })),
  };
}

export function createPlace(fields: Pick<Place, 'id' | 'name'> & Partial<Place>): Place {
  return {
    kind: 'place',
    formerIds: [],
    category: 'landmark',
    lat: ROME.lat,
    lng: ROME.lng,
    cityId: ROME.id,
    cityName: ROME.name,
    localName: null,
    address: '',
    description: `About ${fields.name}.`,
    ...createGallery(),
    hours: null,
    hoursUnknownDays: [],
    hoursText: null,
    timeZone: ROME.timeZone,
    utcOffsetMinutes: 60,
    fetchedAt: FIXED_NOW,
    feeText: null,
    visitMinutes: null,
    bestTime: null,
    amenities: [],
    nearbyAmenities: [],
    cuisines: [],
    diets: [],
    website: null,
    phone: null,
    tips: [],
    storyId: `${fields.id}-en`,
    sources: [],
    ...fields,
  };
}

export const COLOSSEUM = createPlace({
  id: 'colosseum',
  name: 'Colosseum',
  localName: 'Colosseo',
  lat: 41.8902,
  lng: 12.4922,
  address: 'Piazza del Colosseo 1',
  ...createGallery('colosseum-day', 'colosseum-dusk', 'colosseum-night'),
  hours: [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open: '08:30', close: '16:30' })),
  feeText: '€18',
  visitMinutes: 90,
  bestTime: 'Early morning',
  amenities: ['parking', 'restroom'],
  nearbyAmenities: ['parking'],
  website: 'https://www.example.com/colosseum',
  phone: '+39 06 0000 0000',
  tips: ['Book a timed ticket.'],
  sources: [
    {
      name: 'OpenStreetMap',
      url: 'https://example.com/source',
      licence: 'ODbL 1.0',
      isModelWritten: false,
    },
  ],
});

export const FORUM = createPlace({ id: 'forum', name: 'Roman Forum', lat: 41.8925, lng: 12.4853 });

export const TREVI = createPlace({
  id: 'trevi',
  name: 'Trevi Fountain',
  lat: 41.9009,
  lng: 12.4833,
});

export const PANTHEON = createPlace({
  id: 'pantheon',
  name: 'Pantheon',
  lat: 41.8986,
  lng: 12.4769,
  amenities: ['parking', 'stepFree'],
});

export const CAFE = createPlace({
  id: 'cafe',
  name: 'Corner Café',
  category: 'cafe',
  cuisines: ['coffee_shop'],
  lat: 41.8947,
  lng: 12.4931,
  description: null,
  storyId: null,
});

export const EGYPTIAN_MUSEUM = createPlace({
  id: 'egyptian-museum',
  name: 'Egyptian Museum',
  lat: 30.0478,
  lng: 31.2336,
  cityId: CAIRO.id,
  cityName: CAIRO.name,
  timeZone: CAIRO.timeZone,
  utcOffsetMinutes: 120,
});

const WALK_STOPS = [COLOSSEUM, FORUM, TREVI, PANTHEON];

export const ROME_WALK: Walk = {
  kind: 'walk',
  id: 'rome-highlights',
  title: 'Highlights of Rome',
  description: 'From the arena to the dome.',
  city: ROME.id,
  ...createGallery('colosseum-day'),
  stopPlaceIds: WALK_STOPS.map(({ id }) => id),
  stops: WALK_STOPS,
  totalMeters: 2600,
  totalMinutes: 150,
  isStepFree: false,
};

export const CONCERT: CityEvent = {
  kind: 'event',
  id: 'concert',
  title: 'Evening concert',
  description: 'Choral music under the dome.',
  cityId: ROME.id,
  lat: PANTHEON.lat,
  lng: PANTHEON.lng,
  startsAt: '2027-01-16T18:30:00.000Z',
  endsAt: '2027-01-16T20:00:00.000Z',
  isAllDay: false,
  timeZone: ROME.timeZone,
  utcOffsetMinutes: 60,
  ...createGallery(),
  venuePlaceId: PANTHEON.id,
  venueName: PANTHEON.name,
  venue: PANTHEON,
  isCancelled: false,
  ticketUrl: null,
};
