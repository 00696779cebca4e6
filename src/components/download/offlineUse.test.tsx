import { fireEvent, screen } from '@testing-library/react-native';

import { savePlannedWalk } from '@/database/plannedWalkRepository';
import { MAX_EVICTABLE_RECORD_COUNT, writeCachedRecord } from '@/database/recordCache';
import { FAVOURITES_ID } from '@/domain/collections';

import { COLOSSEUM, ROME_WALK } from '../../../dev/fakes/app/fixedRecords';
import { SchematicMap } from '../../../dev/fakes/app/map/SchematicMap';
import { createServicesWithFavourites, ROME_PLAN } from '../../../dev/testing/app/planFixtures';
import {
  advanceTime,
  launchApp,
  pressControl,
  relaunchApp,
} from '../../../dev/testing/app/renderApp';
import { createTestServices } from '../../../dev/testing/app/testServices';

async function fillEvictableCache({ database }) {
  await advanceTime(1000);
  for (let index = 0; index < MAX_EVICTABLE_RECORD_COUNT; index++) {
    await writeCachedRecord(database, { kind: 'event', id: `event-${index}`, language: 'en' }, {});
  }
}

/** Downloads at `url`, evicts all that can be, and restarts in airplane mode on the Saved tab. */
async function downloadAndOpenOffline(services, url) {
  await launchApp(services, url);
  await pressControl(/^Download for/);
  await fillEvictableCache(services);
  services.guideApi.isOffline = true;
  services.billing.store.isReachable = false;
  await relaunchApp(services, '/saved');
  await pressControl(/, Available offline/);
}

function countRouteLines() {
  const { lines } = screen.UNSAFE_getAllByType(SchematicMap).at(-1).props;
  return lines.filter(({ kind }) => kind === 'route').length;
}

async function failPhotoLoad() {
  fireEvent(screen.getByTestId('photo'), 'error', { nativeEvent: { error: 'offline' } });
  await advanceTime();
}

test.each([
  ['published', ROME_WALK],
  ['planned', ROME_PLAN.walk],
])(
  'a %s walk runs to Finish with its stories, route lines and steps',
  async (_kind, { id, title, stops }) => {
    const services = await createTestServices({ isPremium: true });
    await savePlannedWalk(services.database, ROME_PLAN);
    await downloadAndOpenOffline(services, `/walk/${id}`);
    await pressControl('Start');
    for (const stop of stops) {
      await pressControl('Play story');
      expect(services.speech.queue[0].text).toBe(`${stop.name} story, part 1.`);
      if (stop === stops.at(-1)) break;
      expect(countRouteLines()).toBe(1);
      await pressControl('Step-by-step directions');
      expect(screen.getByText('Start along Via Sacra')).toBeOnTheScreen();
      await pressControl('Close');
      await pressControl('Next');
    }
    await pressControl('Finish');
    expect(screen.getByText(`You finished ${title}.`)).toBeOnTheScreen();
  },
);

test("a walk's stop opens its place", async () => {
  await downloadAndOpenOffline(await createTestServices(), `/walk/${ROME_WALK.id}`);
  await pressControl(/^Colosseum/);
  expect(screen.getByText('Book a timed ticket.')).toBeOnTheScreen();
});

describe('a photo that fails to load', () => {
  const COLLECTION_URL = `/collection/${FAVOURITES_ID}`;

  test('is replaced by its downloaded copy', async () => {
    await downloadAndOpenOffline(await createServicesWithFavourites([COLOSSEUM]), COLLECTION_URL);
    await failPhotoLoad();
    expect(screen.getByTestId('photo').props.source).toMatchObject([
      { uri: 'data:image/webp;base64,AQID' },
    ]);
  });

  test('is removed if no download has it', async () => {
    await launchApp(await createServicesWithFavourites([COLOSSEUM]), COLLECTION_URL);
    await failPhotoLoad();
    expect(screen.queryByTestId('photo')).toBeNull();
  });
});

test('a photo that loads causes no SQLite read', async () => {
  const services = await createServicesWithFavourites([COLOSSEUM]);
  const getRows = jest.spyOn(services.database, 'getRows');
  await launchApp(services, '/saved');
  expect(screen.getByTestId('photo')).toBeOnTheScreen();
  expect(getRows).not.toHaveBeenCalledWith(
    expect.stringContaining('downloaded_photos'),
    expect.anything(),
  );
});
