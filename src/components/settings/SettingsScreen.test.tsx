import { screen } from '@testing-library/react-native';

import { readPreferences } from '@/database/preferenceRepository';

import { PANTHEON } from '../../../dev/fakes/app/fixedRecords';
import {
  changeAppState,
  launchApp,
  pressControl,
  relaunchApp,
  renderApp,
} from '../../../dev/testing/app/renderApp';
import { createTestServices } from '../../../dev/testing/app/testServices';

async function switchToArabic(services) {
  await pressControl('Language, English');
  await pressControl('العربية', 'radio');
  await relaunchApp(services, '/settings');
}

test('choosing Arabic reloads once, into a right-to-left Arabic app', async () => {
  const services = await renderApp('/settings');
  await switchToArabic(services);
  expect(screen.getByRole('header', { name: 'الإعدادات' })).toBeOnTheScreen();
  expect(services.deviceLocale.isRightToLeft()).toBe(true);
  expect(services.deviceLocale.reloadCount).toBe(1);
});

test('a reload that keeps the old direction leads to a restart hint, not another reload', async () => {
  const services = await renderApp('/settings');
  services.deviceLocale.isRightToLeft = () => false;
  await switchToArabic(services);
  expect(screen.getByText(/^أغلق راوي ثم افتحه/)).toBeOnTheScreen();
  expect(services.deviceLocale.reloadCount).toBe(1);
});

test('a language that cannot be stored causes no reload', async () => {
  const { database, deviceLocale } = await renderApp('/settings');
  await database.runStatement('PRAGMA query_only = ON');
  await pressControl('Language, English');
  await pressControl('العربية', 'radio');
  expect(await screen.findByText(/^Couldn't save that/)).toBeOnTheScreen();
  expect(deviceLocale.reloadCount).toBe(0);
});

test('the chosen units apply to distances', async () => {
  const services = await renderApp('/settings', { position: PANTHEON });
  await pressControl('Units, Kilometres');
  await pressControl('Miles', 'radio');
  await relaunchApp(services, '/place/colosseum');
  expect(screen.getByText(/^Landmark · [\d.]+ mi$/)).toBeOnTheScreen();
});

test('the location row asks for a permission that was never requested', async () => {
  await renderApp('/settings');
  await pressControl(/^Location, Not set/);
  expect(screen.getByText('Allowed')).toBeOnTheScreen();
});

test('the location row opens system settings once the permission was requested', async () => {
  const { links } = await renderApp('/settings', { position: PANTHEON });
  await pressControl(/^Location, Allowed/);
  expect(links.openSystemSettings).toHaveBeenCalled();
});

test('the location status is read again on return from system settings', async () => {
  const { location } = await renderApp('/settings', { position: PANTHEON });
  location.permission = 'blocked';
  await changeAppState('active');
  expect(screen.getByRole('button', { name: /^Location, Off/ })).toBeOnTheScreen();
});

test('the AI consent can be withdrawn', async () => {
  const { database } = await renderApp('/settings', { preferences: { hasAiConsent: true } });
  await pressControl(/^AI for Ask and Scan/, 'switch');
  expect(await readPreferences(database)).toMatchObject({ hasAiConsent: false });
});

test('the privacy page names the configured AI provider', async () => {
  const services = await createTestServices();
  services.buildConfig.aiProviderName = 'Example AI';
  await launchApp(services, '/settings');
  await pressControl('How Rawi uses your data');
  expect(screen.getByText(/the photo you scan, to Example AI,/)).toBeOnTheScreen();
});

test('the privacy page links to the policy', async () => {
  const { buildConfig, links } = await renderApp('/privacy');
  await pressControl('Read the privacy policy');
  expect(links.openUrl).toHaveBeenCalledWith(buildConfig.privacyPolicyUrl);
});

test("the credits link to OpenStreetMap's licence", async () => {
  const { links } = await renderApp('/settings');
  await pressControl('Data credits');
  await pressControl(/OpenStreetMap contributors/, 'link');
  expect(links.openUrl).toHaveBeenCalledWith('https://www.openstreetmap.org/copyright');
});
