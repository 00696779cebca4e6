import { expect, test } from 'vitest';

import { readDumpPages } from './dumpReader';
import { writeScratchFile } from '../../../../dev/testing/server/scratchFiles';
import { formatDump } from '../../../../dev/testing/server/wikiFixtures';

const DUMP = formatDump('wikivoyage', { Rome: 'Bread & <b>circuses</b>' });

/** Two concatenated bzip2 streams: a header, then one page titled روما. */
const MULTISTREAM_DUMP = Buffer.from(
  'QlpoOTFBWSZTWdslLq4AAAIbgAAAgAUAgCcrzIAgAECVT9CQNinqFDTTAAhoXHM+JneROSUvg0XRl9kYHpRehzBZCTBr8XckU4UJDbJS6uBCWmg5MUFZJlNZQbIfggAAAxnaAACABSauRIACQACAIAAAYCAAISqfpRow01NNqFMJpoDTEXDGkdlUOM1sJPcd4gsiCEuTyST7W5/F3JFOFCQQbIfggA==',
  'base64',
);

async function readPages(content, fileName = 'dump.xml') {
  const pages = [];
  for await (const page of readDumpPages(writeScratchFile(fileName, content))) pages.push(page);
  return pages;
}

test('reads a page with its project and language', async () => {
  expect(await readPages(`\ufeff${DUMP}`)).toEqual([
    { project: 'wikivoyage', language: 'en', title: 'Rome', wikitext: 'Bread & <b>circuses</b>' },
  ]);
});

test('reads a multistream bzip2 file', async () => {
  expect(await readPages(MULTISTREAM_DUMP, 'dump.xml.bz2')).toMatchObject([{ title: 'روما' }]);
});

test('detects Arabic in a dump that declares English', async () => {
  expect(await readPages(formatDump('wikipedia', { روما: 'مدينة' }))).toMatchObject([
    { language: 'ar' },
  ]);
});

test('keeps characters that span read chunks', async () => {
  const wikitext = 'ع京'.repeat(100_000);
  const [page] = await readPages(formatDump('wikipedia', { Rome: wikitext }));
  expect(page.wikitext).toBe(wikitext);
});

test.each(['<ns>14</ns>', '<ns>0</ns><redirect title="Roma"/>'])(
  'omits a page with %s',
  async (elements) => {
    expect(await readPages(DUMP.replace('<ns>0</ns>', elements))).toEqual([]);
  },
);

test.each([
  ['truncated.xml', DUMP.slice(0, -30), 'unclosed tag'],
  ['empty.xml', '', 'must contain a root element'],
  ['other.xml', '<osm></osm>', 'root element must be <mediawiki>'],
  ['german.xml', DUMP.replace('"en"', '"de"'), 'xml:lang must be en or ar'],
  ['dictionary.xml', DUMP.replace('wikivoyage', 'wiktionary'), 'must name Wikivoyage or Wikipedia'],
  ['plain.xml.bz2', DUMP, 'truncated or corrupt'],
  ['truncated.xml.bz2', MULTISTREAM_DUMP.subarray(0, -20), 'truncated or corrupt'],
])('names the file and the cause for %s', async (fileName, content, expectedCause) => {
  await expect(readPages(content, fileName)).rejects.toThrow(
    new RegExp(`${fileName}: .*${expectedCause}`),
  );
});
