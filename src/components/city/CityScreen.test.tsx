import { screen } from '@testing-library/react-native';

import { ROME } from '../../../dev/fakes/app/fixedRecords';
import {
  launchApp,
  pressControl,
  relaunchApp,
  renderApp,
} from '../../../dev/testing/app/renderApp';
import { createTestServices } from '../../../dev/testing/app/testServices';

const ROME_URL = `/city/${ROME.id}`;

async function renderCityWithSections(sections) {
  const services = await createTestServices();
  services.guideApi.getCity = async () => ({ ...ROME, sections, topSights: [], sources: [] });
  await launchApp(services, ROME_URL);
}

test('Discover leads to the page of its city', async () => {
  await renderApp('/', { preferences: { city: ROME } });
  await pressControl('About Rome');
  expect(screen.getByText('The city grew on a river.')).toBeOnTheScreen();
});

test('a top sight opens its place', async () => {
  await renderApp(ROME_URL);
  await pressControl(/^Pantheon/);
  expect(screen).toHavePathname('/place/pantheon');
});

test('an opened page is readable after a cold start offline', async () => {
  const services = await renderApp(ROME_URL);
  services.guideApi.isOffline = true;
  await relaunchApp(services, ROME_URL);
  expect(screen.getByText('The city grew on a river.')).toBeOnTheScreen();
});

test('Read more shows the rest of a long section', async () => {
  await renderCityWithSections([
    { kind: 'history', title: 'History', paragraphs: ['Long ago. '.repeat(80), 'And today.'] },
  ]);
  expect(screen.queryByText('And today.')).toBeNull();
  await pressControl('Read more');
  expect(screen.getByText('And today.')).toBeOnTheScreen();
});

test('a city with no content says so', async () => {
  await renderCityWithSections([]);
  expect(screen.getByText("Rawi doesn't cover Rome yet")).toBeOnTheScreen();
});
