import { expect, test } from 'vitest';

import { openPreview, pressButton, readText } from './previewPage';

const AT_COLOSSEUM = {
  geolocation: { latitude: 41.8912, longitude: 12.4915 },
  permissions: ['geolocation'],
};

test('an answer links to the place that it names', async () => {
  const page = await openPreview('/', AT_COLOSSEUM);
  await readText(page, 'Colosseum');
  await page.getByRole('tab', { name: 'Ask' }).click();
  await page.getByRole('textbox', { name: 'Ask the city' }).fill('Is the Pantheon open?');
  await pressButton(page, 'Send');
  await pressButton(page, 'Agree and continue');
  await pressButton(page, 'Pantheon');

  await readText(page, 'Typical visit');
  expect(page.url()).toContain('/place/guide-rome-pantheon');
});

test('a photo of a plaque is read', async () => {
  const page = await openPreview('/scan', AT_COLOSSEUM);
  const plaquePage = await page.context().browser().newPage();
  await plaquePage.setContent(
    '<h1 style="font: 60px sans-serif; margin: 100px; white-space: nowrap">ARCH OF CONSTANTINE<br>DEDICATED IN THE YEAR 315</h1>',
  );
  const buffer = await plaquePage.screenshot();

  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose from library'),
  ]);
  await fileChooser.setFiles({ name: 'plaque.png', mimeType: 'image/png', buffer });
  await pressButton(page, 'Scan this photo');
  await pressButton(page, 'Agree and continue');

  await readText(page, 'Detected text');
  expect(await readText(page, /DEDICATED/)).toContain('YEAR 315');
});
