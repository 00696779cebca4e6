import type { CityEvent } from '@contract/events';
import type { Place } from '@contract/places';
import type { SearchQuery } from '@contract/search';
import type { EventItem, PlaceItem, SearchItem, WalkItem } from '@contract/searchItems';
import type { Walk } from '@contract/walks';

export function createPlaceItem(place: Place): PlaceItem {
  return { ...place, photo: place.cardPhotos[0] ?? null, hasStory: place.storyId !== null };
}

export function createWalkItem(walk: Walk): WalkItem {
  const [{ lat, lng }] = walk.stops;
  return {
    ...walk,
    name: walk.title,
    cityId: walk.city,
    lat,
    lng,
    photo: walk.cardPhotos[0] ?? null,
    amenities: [],
    stopCount: walk.stops.length,
  };
}

export function createEventItem(event: CityEvent): EventItem {
  return { ...event, name: event.title, photo: event.cardPhotos[0] ?? null, amenities: [] };
}

export function matchesText({ name }: { name: string }, text = ''): boolean {
  return name.toLowerCase().includes(text.toLowerCase());
}

export function matchesQuery(
  item: SearchItem,
  { q, category, amenities = [], bbox }: SearchQuery,
): boolean {
  const { lat, lng } = item;
  const isInBox =
    !bbox ||
    (lat !== null &&
      lng !== null &&
      lng >= bbox[0] &&
      lat >= bbox[1] &&
      lng <= bbox[2] &&
      lat <= bbox[3]);
  const itemCategory = item.kind === 'place' ? item.category : item.kind;
  return (
    isInBox &&
    matchesText(item, q) &&
    (!category || category === itemCategory) &&
    amenities.every((amenity) => item.amenities.includes(amenity))
  );
}
