import { savePlace } from '@/database/savedItemWrites';
import { FAVOURITES_ID } from '@/domain/collections';
import type { PlannedWalk } from '@/domain/plannedWalk';
import type { Place } from '@contract/places';

import { createTestServices, type PhoneState, type TestServices } from './testServices';
import { COLOSSEUM, FORUM, ROME_WALK } from '../../fakes/app/fixedRecords';

/** Thursday 14 January, from 08:10 to 11:00 in Rome, with a wait and a stop whose hours are unknown. */
export const ROME_PLAN: PlannedWalk = {
  walk: {
    ...ROME_WALK,
    id: 'plan-1',
    title: 'A day in Rome',
    stopPlaceIds: [COLOSSEUM.id, FORUM.id],
    stops: [COLOSSEUM, FORUM],
  },
  visits: [
    {
      placeId: COLOSSEUM.id,
      arrivesAt: '2027-01-14T07:10:00.000Z',
      departsAt: '2027-01-14T09:00:00.000Z',
      walkMinutes: 0,
      walkMeters: 0,
      waitMinutes: 20,
      hasKnownHours: true,
    },
    {
      placeId: FORUM.id,
      arrivesAt: '2027-01-14T09:10:00.000Z',
      departsAt: '2027-01-14T10:00:00.000Z',
      walkMinutes: 10,
      walkMeters: 750,
      waitMinutes: 0,
      hasKnownHours: false,
    },
  ],
  skipped: [],
};

export async function createServicesWithFavourites(
  places: Place[],
  phoneState?: PhoneState,
): Promise<TestServices> {
  const services = await createTestServices(phoneState);
  for (const place of places) {
    await savePlace(services.database, { collectionId: FAVOURITES_ID, place });
  }
  return services;
}
