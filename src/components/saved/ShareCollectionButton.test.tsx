import { FAVOURITES_ID } from '@/domain/collections';
import { createCollectionText } from '@/domain/shareText';

import { COLOSSEUM, FORUM } from '../../../dev/fakes/app/fixedRecords';
import { createServicesWithFavourites } from '../../../dev/testing/app/planFixtures';
import { launchApp, pressControl } from '../../../dev/testing/app/renderApp';

test('Share hands the collection to the share sheet', async () => {
  const services = await createServicesWithFavourites([COLOSSEUM, FORUM]);
  await launchApp(services, `/collection/${FAVOURITES_ID}`);
  await pressControl('Share this collection');
  expect(services.links.shareText).toHaveBeenCalledWith(
    createCollectionText('Favourites', [COLOSSEUM, FORUM]),
  );
});
