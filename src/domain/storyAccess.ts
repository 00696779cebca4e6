import type { Place } from '@contract/places';

/** `freeOffer` means that the city's free story is unspent, and only an explicit tap may spend it. */
export type StoryAccess = 'unlocked' | 'freeOffer' | 'locked';

export type StoryRights = {
  isPremium: boolean;
  freeStories: { cityId: string; placeId: string }[];
};

export function getStoryAccess(
  place: Pick<Place, 'id' | 'formerIds' | 'cityId'>,
  { isPremium, freeStories }: StoryRights,
): StoryAccess {
  const placeIds = [place.id, ...place.formerIds];
  if (isPremium || freeStories.some(({ placeId }) => placeIds.includes(placeId))) return 'unlocked';
  return freeStories.some(({ cityId }) => cityId === place.cityId) ? 'locked' : 'freeOffer';
}
