import { readIsPremium } from '@/database/entitlementRepository';

import {
  advanceTime,
  changeAppState,
  launchApp,
  pressControl,
  relaunchApp,
  renderApp,
} from '../../dev/testing/app/renderApp';
import { createTestServices } from '../../dev/testing/app/testServices';

test('a purchase completed while the app was closed is granted at launch', async () => {
  const services = await createTestServices();
  services.billing.store.setPremium(true);
  await launchApp(services);
  expect(await readIsPremium(services.database)).toBe(true);
});

test('a refund is applied on return to the foreground', async () => {
  const { billing, database } = await renderApp('/', { isPremium: true });
  billing.store.purchases = [];
  await changeAppState('active');
  expect(await readIsPremium(database)).toBe(false);
});

test('an unreachable store revokes nothing', async () => {
  const services = await renderApp('/', { isPremium: true });
  services.billing.store.isReachable = false;
  await relaunchApp(services);
  expect(await readIsPremium(services.database)).toBe(true);
});

test('a slow query does not overwrite a later purchase', async () => {
  const { billing, database } = await renderApp('/paywall');
  jest
    .spyOn(billing.store, 'getPurchases')
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 5000, [])));
  await changeAppState('active');
  await pressControl(/^Buy/);
  await advanceTime(5000);
  expect(await readIsPremium(database)).toBe(true);
});
