import { screen } from '@testing-library/react-native';

import { createLocalDatabase } from '@/database/localDatabase';

import { openNodeSqlite } from '../../dev/testing/app/nodeSqlite';
import { launchApp, pressControl, relaunchApp, renderApp } from '../../dev/testing/app/renderApp';
import { createTestServices } from '../../dev/testing/app/testServices';

test('Retry starts the app after the database failed to open', async () => {
  const services = await createTestServices();
  services.database = createLocalDatabase(
    jest.fn(async () => openNodeSqlite()).mockRejectedValueOnce(new Error('disk full')),
  );
  await launchApp(services);
  expect(screen.getByText("Couldn't open your data")).toBeOnTheScreen();
  await pressControl('Retry');
  expect(screen.getByRole('tab', { name: 'Discover' })).toBeOnTheScreen();
});

test('a first launch in Arabic needs no reload', async () => {
  const { deviceLocale } = await renderApp('/', { deviceLanguage: 'ar' });
  expect(deviceLocale.reloadCount).toBe(0);
});

test('a direction that a reload does not change causes one reload only', async () => {
  const services = await createTestServices({ preferences: { language: 'ar' } });
  services.deviceLocale.isRightToLeft = () => false;
  await launchApp(services);
  await relaunchApp(services);
  expect(services.deviceLocale.reloadCount).toBe(1);
});
