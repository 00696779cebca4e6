import { expect, test } from 'vitest';

import { openPreview, pressButton, readText } from './previewPage';

test('a traveller searches Rome, opens the Colosseum and follows its story', async () => {
  const page = await openPreview('/');
  await page.getByPlaceholder('Search a city or place').fill('Rome');
  await pressButton(page, /^Rome, Italy/);
  await page.getByTestId('item-card').filter({ hasText: 'Colosseum' }).first().click();
  await pressButton(page, 'Play my free story');

  await readText(page, /^Paragraph 2 of/);
  const highlightedParagraph = page.locator('[data-testid=story-paragraph][aria-selected=true]');
  expect(await highlightedParagraph.innerText()).toContain('Vespasian');
});

test('an Arabic phone in Cairo opens on the sights nearby', async () => {
  const page = await openPreview('/', {
    locale: 'ar',
    geolocation: { latitude: 30.046, longitude: 31.235 },
    permissions: ['geolocation'],
  });
  expect(await page.getByTestId('item-card').first().innerText()).toContain('المتحف المصري');
});
