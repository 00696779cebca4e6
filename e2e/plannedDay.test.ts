import { expect, test } from 'vitest';

import { openPreview, pressButton, readText } from './previewPage';

async function saveToFavourites(page, placeName) {
  await page.getByPlaceholder('Search a city or place').fill(placeName);
  await pressButton(page, new RegExp(`^${placeName}, `));
  await pressButton(page, 'Save');
  await page.getByRole('checkbox', { name: /^Favourites/ }).click();
  await page.getByRole('button', { name: /^Saved\. Change/ }).waitFor();
  await page.goBack();
}

test('saved places become a planned walk that resumes after a restart', async () => {
  const page = await openPreview('/');
  await saveToFavourites(page, 'Trevi Fountain');
  await saveToFavourites(page, 'Piazza Navona');
  await page.getByRole('tab', { name: 'Saved' }).click();
  for (const name of [
    /^Favourites/,
    'Plan a day',
    'Plan my day',
    'Save as a walk',
    'Start',
    'Next',
  ]) {
    await pressButton(page, name);
  }
  await readText(page, 'Stop 2 of 2');
  // SQLite runs statements in order, so once the story is cached and plays, the progress is stored.
  await pressButton(page, 'Play my free story');
  await page.getByTestId('story-paragraph').first().waitFor();

  await page.goto('/');
  expect(await readText(page, /^Stop \d of/)).toBe('Stop 2 of 2');
});
