import { act, screen } from '@testing-library/react-native';

import { readIsPremium } from '@/database/entitlementRepository';
import { FREE_DAILY_LIMITS } from '@/domain/quota';

import { askQuestion, renderAsk } from '../../../dev/testing/app/askActions';
import { consumeQuota } from '../../../dev/testing/app/quotaFixtures';
import {
  advanceTime,
  launchApp,
  pressControl,
  relaunchApp,
  renderApp,
} from '../../../dev/testing/app/renderApp';
import { renderScan, scanPhoto } from '../../../dev/testing/app/scanActions';
import { createTestServices } from '../../../dev/testing/app/testServices';

const BUY_LABEL = 'Buy for €14.99';

async function renderWithUnreachableStore() {
  const services = await createTestServices();
  services.billing.store.isReachable = false;
  await launchApp(services, '/paywall');
  return services;
}

test.each([
  ['story', 'Hear every story'],
  ['questions', 'Keep asking'],
  ['scans', 'Keep scanning'],
  ['owned', 'Hear the whole city'],
])('the reason %s gives the headline %j', async (reason, expectedHeadline) => {
  await renderApp(`/paywall?reason=${reason}`);
  expect(screen.getByRole('header', { name: expectedHeadline })).toBeOnTheScreen();
});

test('a purchase returns to the story that was locked', async () => {
  const services = await renderApp('/place/colosseum');
  await pressControl('Play my free story');
  await relaunchApp(services, '/place/pantheon');
  await pressControl('Unlock this story');
  await pressControl(BUY_LABEL);
  expect(await screen.findByText('Pantheon story, part 1.')).toBeOnTheScreen();
});

test('a purchase returns to the question that met the limit', async () => {
  const { database } = await renderAsk();
  await consumeQuota(database, 'questions', FREE_DAILY_LIMITS.questions);
  await askQuestion('Is the Forum open?');
  await pressControl(BUY_LABEL);
  expect(screen.getByDisplayValue('Is the Forum open?')).toBeOnTheScreen();
});

test('a purchase returns to the photo that met the limit', async () => {
  const { database } = await renderScan();
  await consumeQuota(database, 'scans', FREE_DAILY_LIMITS.scans);
  await scanPhoto();
  await pressControl(BUY_LABEL);
  expect(screen).toHavePathname('/scan-review');
});

test.each([
  [{ purchaseStatus: 'cancelled' }, /^Cancelled/],
  [{ purchaseStatus: 'refused' }, /^The store didn't accept/],
  [{ purchaseStatus: 'pending' }, /^Your payment is pending/],
  [{ isReachable: false }, /^Couldn't reach the store/],
])('a store with %j grants nothing and explains why', async (storeState, expectedMessage) => {
  const { billing, database } = await renderApp('/paywall');
  Object.assign(billing.store, storeState);
  await pressControl(BUY_LABEL);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(await readIsPremium(database)).toBe(false);
});

test('a pending purchase unlocks when the store confirms it', async () => {
  const { billing } = await renderApp('/paywall');
  billing.store.purchaseStatus = 'pending';
  await pressControl(BUY_LABEL);
  act(() => billing.store.setPremium(true));
  await advanceTime();
  expect(screen.getByText('You have Premium')).toBeOnTheScreen();
});

test('a purchase that could not be stored is granted at the next launch', async () => {
  const services = await renderApp('/paywall');
  await services.database.runStatement('PRAGMA query_only = ON');
  await pressControl(BUY_LABEL);
  expect(screen.getByText(/^Couldn't save that/)).toBeOnTheScreen();
  await services.database.runStatement('PRAGMA query_only = OFF');
  await relaunchApp(services);
  expect(await readIsPremium(services.database)).toBe(true);
});

test('Retry loads the price once the store is reachable', async () => {
  const { billing } = await renderWithUnreachableStore();
  billing.store.isReachable = true;
  await pressControl('Retry');
  expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
});

test('Restore grants a purchase that the store holds', async () => {
  const { billing, database } = await renderWithUnreachableStore();
  act(() => billing.store.setPremium(true));
  await advanceTime();
  billing.store.isReachable = true;
  await pressControl('Restore purchases');
  expect(await readIsPremium(database)).toBe(true);
});

test('Restore in Settings says when there is nothing to restore', async () => {
  await renderApp('/settings');
  await pressControl('Restore purchases');
  expect(screen.getByText(/has no completed Rawi purchase/)).toBeOnTheScreen();
});
