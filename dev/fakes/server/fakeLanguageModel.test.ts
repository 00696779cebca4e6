import sharp from 'sharp';
import { expect, test } from 'vitest';

import { createFakeLanguageModel } from './fakeLanguageModel';
import { answerQuestion } from '../../../server/src/ask/askService';
import { explainScan } from '../../../server/src/scans/scanService';
import { writeStory } from '../../../server/src/stories/storyWriter';
import { insertSmallRome } from '../../testing/server/askFixtures';
import { ROME } from '../../testing/server/placeFixtures';
import { createTestDatabase } from '../../testing/server/testDatabase';

const FONT_PATH =
  'node_modules/@expo-google-fonts/ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular.ttf';
const STORY_SUBJECT = { placeName: 'Arena', sourceText: 'A lake (small) lay here.\nIt is gone.' };

const { database } = await createTestDatabase();
const languageModel = createFakeLanguageModel();
await insertSmallRome(database);

test('tells a story from its source text', async () => {
  expect(await writeStory(languageModel, STORY_SUBJECT, 'en')).toEqual([
    'A lake lay here.',
    'It is gone.',
  ]);
});

test('says in the requested language that it cannot translate', async () => {
  expect((await writeStory(languageModel, STORY_SUBJECT, 'ar'))[1]).toContain('بلغة أخرى');
});

test('answers with the retrieved places', async () => {
  const request = { city: ROME.id, text: 'vegan lunch', lang: 'en', history: [] };
  expect(await answerQuestion({ database, languageModel }, request)).toMatchObject({
    text: expect.stringContaining('Orto'),
    placeRefs: ['vegan'],
  });
});

test.each(['Museum entrance', 'مدخل المتحف'])('reads "%s" from a photo', async (text) => {
  const photo = await sharp({
    text: { text, font: 'IBM Plex Sans Arabic 60', fontfile: FONT_PATH },
  })
    .extend({ top: 200, bottom: 200, left: 200, right: 200 })
    .jpeg()
    .toBuffer();
  const request = { imageBase64: photo.toString('base64'), lang: 'en' };
  expect((await explainScan({ database, languageModel }, request)).extractedText).toBe(text);
});
