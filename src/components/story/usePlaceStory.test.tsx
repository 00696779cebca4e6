import { screen } from '@testing-library/react-native';

import { COLOSSEUM } from '../../../dev/fakes/app/fixedRecords';
import { pressControl, relaunchApp, renderApp } from '../../../dev/testing/app/renderApp';

const COLOSSEUM_URL = '/place/colosseum';
const FREE_STORY_LABEL = 'Play my free story';
const FIRST_PARAGRAPH = 'Colosseum story, part 1.';

async function spendFreeStory() {
  const services = await renderApp(COLOSSEUM_URL);
  await pressControl(FREE_STORY_LABEL);
  services.guideApi.requestLog.length = 0;
  return services;
}

function skipDays(dayCount) {
  jest.setSystemTime(Date.now() + dayCount * 86_400_000);
}

test('opening a place does not request its story for a free user', async () => {
  const { guideApi } = await renderApp(COLOSSEUM_URL);
  expect(guideApi.requestLog).not.toContain('getStory');
});

test('the free story starts playing once it has loaded', async () => {
  const { speech } = await spendFreeStory();
  expect(speech.queue[0].text).toBe(FIRST_PARAGRAPH);
});

test('a second story in the city opens the paywall and sends no request', async () => {
  const services = await spendFreeStory();
  await relaunchApp(services, '/place/pantheon');
  await pressControl('Unlock this story');
  expect(screen).toHavePathname('/paywall');
  expect(services.guideApi.requestLog).not.toContain('getStory');
});

test('another city has a free story of its own', async () => {
  await relaunchApp(await spendFreeStory(), '/place/egyptian-museum');
  expect(screen.getByText(FREE_STORY_LABEL)).toBeOnTheScreen();
});

test('a story that fails to load does not spend the free one', async () => {
  const services = await renderApp(COLOSSEUM_URL);
  services.guideApi.isOffline = true;
  await pressControl(FREE_STORY_LABEL);
  services.guideApi.isOffline = false;
  await relaunchApp(services, '/place/pantheon');
  expect(screen.getByText(FREE_STORY_LABEL)).toBeOnTheScreen();
});

test('the free story stays free after its place gets a new ID', async () => {
  const services = await spendFreeStory();
  services.guideApi.records.places[0] = { ...COLOSSEUM, id: 'merged', formerIds: [COLOSSEUM.id] };
  await relaunchApp(services, '/place/merged');
  expect(screen.getByText(FIRST_PARAGRAPH)).toBeOnTheScreen();
});

test.each([
  [29, false],
  [31, true],
])('a story cached %i days ago is requested again: %s', async (dayCount, isRequestExpected) => {
  const services = await spendFreeStory();
  skipDays(dayCount);
  await relaunchApp(services, COLOSSEUM_URL);
  expect(services.guideApi.requestLog.includes('getStory')).toBe(isRequestExpected);
});

test('an expired story stays readable offline', async () => {
  const services = await spendFreeStory();
  skipDays(31);
  services.guideApi.isOffline = true;
  await relaunchApp(services, COLOSSEUM_URL);
  expect(screen.getByText(FIRST_PARAGRAPH)).toBeOnTheScreen();
});
