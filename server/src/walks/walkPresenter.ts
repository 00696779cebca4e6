import type { Place } from '@contract/places';
import type { Walk } from '@contract/walks';

type WalkFields = Pick<
  Walk,
  'id' | 'title' | 'description' | 'city' | 'totalMeters' | 'totalMinutes' | 'isStepFree'
>;

/** The gallery of a walk is the first photo of each stop that has one. */
export function createWalk(fields: WalkFields, stops: Place[]): Walk {
  return {
    kind: 'walk',
    ...fields,
    photos: stops.flatMap((stop) => stop.photos.slice(0, 1)),
    cardPhotos: stops.flatMap((stop) => stop.cardPhotos.slice(0, 1)),
    photoCredits: stops.flatMap((stop) => stop.photoCredits.slice(0, 1)),
    stopPlaceIds: stops.map((stop) => stop.id),
    stops,
  };
}
