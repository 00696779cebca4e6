import { act, screen, within } from '@testing-library/react-native';

import { RequestError } from '@/api/requestError';

import {
  CAFE,
  createPlace,
  EGYPTIAN_MUSEUM,
  OSLO,
  PANTHEON,
  ROME,
} from '../../../dev/fakes/app/fixedRecords';
import {
  advanceTime,
  changeAppState,
  launchApp,
  pressControl,
  relaunchApp,
  renderApp,
} from '../../../dev/testing/app/renderApp';
import { createTestServices } from '../../../dev/testing/app/testServices';

const IN_ROME = { preferences: { city: ROME } };

function listDisplayedMeters() {
  return screen.getAllByText(/ k?m( away)?$/).map((caption) => {
    const [, value, unit] = /([\d.]+) (k?m)( away)?$/.exec(caption.props.children);
    return Number(value) * (unit === 'km' ? 1000 : 1);
  });
}

function getCard(name) {
  return within(screen.getAllByTestId('item-card').find((card) => within(card).queryByText(name)));
}

describe('without location', () => {
  test('a fresh install shows the empty state and disables Distance', async () => {
    const services = await createTestServices();
    services.location.permission = 'denied';
    await launchApp(services);
    expect(
      screen.getByText("Search a city or allow location to see what's near you."),
    ).toBeOnTheScreen();
    expect(screen.getByText('Turn on location to sort by distance.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Distance' })).toBeDisabled();
  });

  test('launch does not ask for the permission', async () => {
    const { location } = await renderApp();
    expect(location.permission).toBe('undetermined');
  });

  test('Allow location shows the places around the user', async () => {
    const { location } = await renderApp();
    location.position = { lat: ROME.lat, lng: ROME.lng };
    await pressControl('Allow location');
    expect(await screen.findByText('Colosseum')).toBeOnTheScreen();
  });

  test('a refused permission offers system settings', async () => {
    const { location, links } = await renderApp();
    location.promptAnswer = 'blocked';
    await pressControl('Allow location');
    await pressControl('Open Settings');
    expect(links.openSystemSettings).toHaveBeenCalled();
  });

  test('a granted permission with no fix says so', async () => {
    const services = await createTestServices();
    services.location.permission = 'precise';
    await launchApp(services);
    expect(screen.getByText(/Couldn't find your location/)).toBeOnTheScreen();
  });
});

describe('with location', () => {
  test('Distance orders the cards by ascending displayed distance', async () => {
    await renderApp('/', { position: CAFE });
    await pressControl('Distance');
    const displayedMeters = listDisplayedMeters();
    expect(displayedMeters).toHaveLength(7);
    expect(displayedMeters).toEqual(displayedMeters.toSorted((first, second) => first - second));
  });

  test('distances follow the user', async () => {
    const { location } = await renderApp('/', { ...IN_ROME, position: CAFE });
    act(() => location.moveTo({ lat: PANTHEON.lat, lng: PANTHEON.lng }));
    expect(getCard('Pantheon').getByText('Landmark · 10 m')).toBeOnTheScreen();
  });

  test('Near me replaces the remembered city', async () => {
    await renderApp('/', { ...IN_ROME, position: EGYPTIAN_MUSEUM });
    await pressControl('Near me');
    expect(await screen.findByRole('header', { name: 'Cairo' })).toBeOnTheScreen();
    expect(screen.queryByText('Colosseum')).toBeNull();
  });

  test('a permission withdrawn while running leaves the city without distances', async () => {
    const { location } = await renderApp('/', { position: CAFE });
    await pressControl('Distance');
    location.permission = 'blocked';
    await changeAppState('active');
    expect(screen.getByRole('button', { name: 'Distance' })).toBeDisabled();
    expect(getCard('Colosseum').getByText('Landmark')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  test('Parking leaves only the places with parking', async () => {
    await renderApp('/', IN_ROME);
    await pressControl('Filters');
    await pressControl('Parking', 'switch');
    await pressControl('Done');
    await advanceTime(1000);
    expect(screen.getAllByTestId('item-card')).toHaveLength(2);
    expect(screen.getByText('Colosseum')).toBeOnTheScreen();
    expect(screen.getByText('Pantheon')).toBeOnTheScreen();
  });

  test('a chip leaves only its category', async () => {
    await renderApp('/', IN_ROME);
    await pressControl('Cafés');
    expect(screen.getByTestId('item-card')).toHaveTextContent(/Corner Café/);
  });

  test('Show everything leads out of an empty result', async () => {
    await renderApp('/', IN_ROME);
    await pressControl('Markets');
    await pressControl('Show everything');
    expect(screen.getByText('Colosseum')).toBeOnTheScreen();
  });
});

describe('results', () => {
  test.each([
    ['Colosseum', 'Place', 'map-pin'],
    ['Highlights of Rome', 'Walk', 'flag'],
    ['Evening concert', 'Event', 'calendar'],
  ])('the card of %s carries the %s badge and its icon', async (name, badge, icon) => {
    await renderApp('/', IN_ROME);
    expect(getCard(name).getByText(badge)).toBeOnTheScreen();
    expect(
      getCard(name).getByTestId(`icon-${icon}`, { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  test('the open tag changes at closing time', async () => {
    await renderApp('/', IN_ROME);
    expect(getCard('Colosseum').getByText('Open now')).toBeOnTheScreen();
    jest.setSystemTime(Date.parse('2027-01-13T15:30:00Z'));
    await advanceTime(10_000);
    expect(getCard('Colosseum').getByText('Closed')).toBeOnTheScreen();
  });

  test('the next page loads near the end of the list', async () => {
    const services = await createTestServices(IN_ROME);
    const { searchItems } = services.guideApi;
    services.guideApi.searchItems = (query) => searchItems({ ...query, limit: 4 });
    await launchApp(services);
    expect(await screen.findByText('Evening concert')).toBeOnTheScreen();
  });

  test('no further page loads while a deep link covers the list', async () => {
    const services = await createTestServices(IN_ROME);
    const { searchItems } = services.guideApi;
    services.guideApi.searchItems = jest.fn((query) => searchItems({ ...query, limit: 4 }));
    await launchApp(services, '/place/colosseum');
    await advanceTime(1000);
    expect(services.guideApi.searchItems).toHaveBeenCalledTimes(1);
  });

  test('pulling down loads the list again', async () => {
    const { guideApi } = await renderApp('/', IN_ROME);
    guideApi.records.places.unshift(createPlace({ id: 'steps', name: 'Spanish Steps' }));
    await act(() => screen.getByTestId('result-list').props.refreshControl.props.onRefresh());
    expect(await screen.findByText('Spanish Steps')).toBeOnTheScreen();
  });

  test('a city with no content says so', async () => {
    await renderApp('/', { preferences: { city: OSLO } });
    expect(screen.getByText("Rawi doesn't cover Oslo yet")).toBeOnTheScreen();
  });

  test('Retry recovers from being offline', async () => {
    const services = await renderApp('/', IN_ROME);
    services.guideApi.isOffline = true;
    await relaunchApp(services);
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    services.guideApi.isOffline = false;
    await pressControl('Retry');
    expect(screen.getByText('Colosseum')).toBeOnTheScreen();
  });

  test('a server error names its cause', async () => {
    const services = await createTestServices(IN_ROME);
    jest.spyOn(services.guideApi, 'searchItems').mockRejectedValue(new RequestError('server'));
    await launchApp(services);
    expect(screen.getByText("Rawi's server is having trouble.")).toBeOnTheScreen();
  });

  test.each([
    ['a remembered city', { ...IN_ROME, position: CAFE }],
    ['Near me', { position: CAFE }],
  ])('launch with %s takes one request to the first cards', async (_label, phoneState) => {
    const { guideApi } = await renderApp('/', phoneState);
    expect(await screen.findByText('Colosseum')).toBeOnTheScreen();
    expect(guideApi.requestLog).toEqual(['searchItems']);
  });
});
