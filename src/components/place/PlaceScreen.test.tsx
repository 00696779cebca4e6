import { screen } from '@testing-library/react-native';

import { COLOSSEUM } from '../../../dev/fakes/app/fixedRecords';
import { pressControl, relaunchApp, renderApp } from '../../../dev/testing/app/renderApp';

const COLOSSEUM_URL = '/place/colosseum';

test('shows the facts of the record', async () => {
  await renderApp(COLOSSEUM_URL);
  const expectedTexts = [
    'Colosseo',
    '€18',
    '1 h 30 min',
    'Early morning',
    'Parking nearby',
    'Restrooms',
    'Book a timed ticket.',
    'Piazza del Colosseo 1',
    'OpenStreetMap',
  ];
  for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
});

test('the open state expands to the week', async () => {
  await renderApp(COLOSSEUM_URL);
  await pressControl('Open now, Closes 16:30');
  expect(screen.getAllByText('08:30–16:30')).toHaveLength(7);
});

test('a place with only a name shows unknown hours and no other fact', async () => {
  await renderApp('/place/cafe');
  expect(screen.getByText('Hours unknown')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Price|Story|Local tips|Details)$/)).toBeNull();
});

test('the phone row dials the number', async () => {
  const { links } = await renderApp(COLOSSEUM_URL);
  await pressControl(/^Phone/);
  expect(links.openUrl).toHaveBeenCalledWith('tel:+390600000000');
});

test('an opened place is readable after a cold start offline', async () => {
  const services = await renderApp(COLOSSEUM_URL);
  services.guideApi.isOffline = true;
  await relaunchApp(services, COLOSSEUM_URL);
  expect(screen.getByText('€18')).toBeOnTheScreen();
});

test('a cached place renders before it is requested', async () => {
  const services = await renderApp(COLOSSEUM_URL);
  let wasRenderedAtRequest;
  services.guideApi.getPlace = async () => {
    wasRenderedAtRequest = screen.queryByText('€18') !== null;
    return COLOSSEUM;
  };
  await relaunchApp(services, COLOSSEUM_URL);
  expect(wasRenderedAtRequest).toBe(true);
});

test('a cached place is refreshed behind', async () => {
  const services = await renderApp(COLOSSEUM_URL);
  services.guideApi.records.places[0] = { ...COLOSSEUM, feeText: '€20' };
  await relaunchApp(services, COLOSSEUM_URL);
  expect(screen.getByText('€20')).toBeOnTheScreen();
});

test('a copy older than a week shows its date and no open state', async () => {
  const services = await renderApp(COLOSSEUM_URL);
  services.guideApi.isOffline = true;
  jest.setSystemTime(Date.parse('2027-01-21T10:00:00Z'));
  await relaunchApp(services, COLOSSEUM_URL);
  expect(screen.getByText(/^Hours as of 1\d January 2027$/)).toBeOnTheScreen();
  expect(screen.queryByText('Open now')).toBeNull();
});

test('a deep link to an unknown ID names the cause', async () => {
  await renderApp('/place/unknown');
  expect(screen.getByText("Rawi's server couldn't find this.")).toBeOnTheScreen();
});

test('Back from a deep link leads to Discover', async () => {
  await renderApp('/place/unknown');
  await pressControl('Back');
  expect(screen).toHavePathname('/');
});

test('an Arabic phone gets Arabic labels', async () => {
  await renderApp(COLOSSEUM_URL, { deviceLanguage: 'ar' });
  expect(screen.getByRole('button', { name: 'مفتوح الآن, يغلق 16:30' })).toBeOnTheScreen();
});
