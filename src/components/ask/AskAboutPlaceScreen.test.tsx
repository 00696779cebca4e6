import { screen } from '@testing-library/react-native';

import { CAIRO, EGYPTIAN_MUSEUM, ROME } from '../../../dev/fakes/app/fixedRecords';
import { askQuestion, FAKE_ANSWER_TEXT, typeQuestion } from '../../../dev/testing/app/askActions';
import { deferAiRequests } from '../../../dev/testing/app/deferAiRequests';
import { pressControl, renderApp } from '../../../dev/testing/app/renderApp';

async function openChatFromPlace(placeId) {
  const preferences = { city: ROME, hasAiConsent: true };
  const services = await renderApp(`/place/${placeId}`, { preferences });
  await pressControl('Ask about this place');
  return services;
}

test("a question carries the place and the place's own city", async () => {
  const { guideApi } = await openChatFromPlace(EGYPTIAN_MUSEUM.id);
  jest.spyOn(guideApi, 'askQuestion');
  await askQuestion();
  expect(guideApi.askQuestion).toHaveBeenCalledWith(
    expect.objectContaining({ city: CAIRO.id, placeId: EGYPTIAN_MUSEUM.id }),
  );
});

test('a question resent from the Ask tab still carries its place', async () => {
  const { guideApi } = await openChatFromPlace('pantheon');
  guideApi.isOffline = true;
  await askQuestion();
  await pressControl('Back');
  await pressControl('Back');
  await pressControl('Ask', 'tab');
  jest.spyOn(guideApi, 'askQuestion');
  await pressControl('Retry');
  expect(guideApi.askQuestion.mock.lastCall[0].placeId).toBe('pantheon');
});

test('an answer that arrives after the screen closed is stored', async () => {
  const { guideApi } = await openChatFromPlace('pantheon');
  const resolveRequests = deferAiRequests(guideApi);
  await askQuestion();
  await pressControl('Back');
  await resolveRequests();
  await pressControl('Ask about this place');
  expect(screen.getByText(FAKE_ANSWER_TEXT)).toBeOnTheScreen();
});

test('the draft is kept after the screen closes', async () => {
  await openChatFromPlace('pantheon');
  typeQuestion('Who built');
  await pressControl('Back');
  await pressControl('Ask about this place');
  expect(screen.getByDisplayValue('Who built')).toBeOnTheScreen();
});
