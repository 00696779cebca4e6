import { screen } from '@testing-library/react-native';

import { CONCERT } from '../../../dev/fakes/app/fixedRecords';
import { launchApp, pressControl } from '../../../dev/testing/app/renderApp';
import { createTestServices } from '../../../dev/testing/app/testServices';

async function renderEvent(fields) {
  const services = await createTestServices();
  services.guideApi.records.events = [{ ...CONCERT, ...fields }];
  await launchApp(services, '/event/concert');
  await screen.findByRole('header', { name: CONCERT.title });
  return services;
}

test.each([null, 'http://example.com/tickets', 'javascript:alert(1)'])(
  'the ticket link %s gives no button',
  async (ticketUrl) => {
    await renderEvent({ ticketUrl });
    expect(screen.queryByText('Get tickets')).toBeNull();
  },
);

test('Get tickets opens an https link written in capitals', async () => {
  const { links } = await renderEvent({ ticketUrl: 'HTTPS://example.com/Tickets' });
  await pressControl('Get tickets');
  expect(links.openUrl).toHaveBeenCalledWith('https://example.com/Tickets');
});

test('the venue opens its place', async () => {
  await renderEvent();
  await pressControl('Pantheon');
  expect(screen).toHavePathname('/place/pantheon');
});

test("times are in the venue's zone", async () => {
  await renderEvent({ timeZone: 'Asia/Tokyo' });
  expect(screen.getByText('Sunday, 17 January 2027')).toBeOnTheScreen();
  expect(screen.getByText('03:30–05:00 local time')).toBeOnTheScreen();
});

test('an all-day event ends on the day before its exclusive end', async () => {
  await renderEvent({
    isAllDay: true,
    startsAt: '2027-01-15T23:00:00Z',
    endsAt: '2027-01-17T23:00:00Z',
  });
  expect(screen.getByText('16 January 2027 to 17 January 2027')).toBeOnTheScreen();
});

test('an evening that runs past midnight keeps one date', async () => {
  await renderEvent({ endsAt: '2027-01-17T01:00:00Z' });
  expect(screen.getByText('Saturday, 16 January 2027')).toBeOnTheScreen();
});

test('an event that is over says so', async () => {
  await renderEvent({ startsAt: '2027-01-02T18:00:00Z', endsAt: '2027-01-02T20:00:00Z' });
  expect(screen.getByText('Ended')).toBeOnTheScreen();
});

test('a cancelled event says so', async () => {
  await renderEvent({ isCancelled: true });
  expect(screen.getByText('No longer scheduled')).toBeOnTheScreen();
});
