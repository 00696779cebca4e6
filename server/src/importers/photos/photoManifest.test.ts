import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MANIFEST_COLUMNS, readManifest } from './photoManifest';
import { writeScratchFile } from '../../../../dev/testing/server/scratchFiles';

const HEADER = 'id,file,author,licence,source';

function readText(content) {
  return readManifest(writeScratchFile('photos.csv', content));
}

test.each([
  ['a BOM', `\ufeff${HEADER}\nQ1,a.jpg,Zoë,CC0,`],
  ['CRLF', `${HEADER}\r\nQ1,a.jpg,Zoë,CC0,\r\n`],
  ['CR', `${HEADER}\rQ1,a.jpg,Zoë,CC0,\r`],
  ['semicolons', 'sep=;\nid;file;author;licence;source\nQ1;a.jpg;Zoë;CC0;'],
  ['tabs', 'id\tsource\tfile\tauthor\tlicence\nQ1\t\ta.jpg\tZoë\tCC0'],
  ['other headings', '"ID", File ,AUTHOR,License,Source URL\nQ1, a.jpg ,Zoë,CC0,'],
  ['blank rows', `\n${HEADER}\n,,,,\n\nQ1,a.jpg,Zoë,CC0\n,,,,\n`],
  ['a title and an extra column', `Photos of Rome\nnote,${HEADER}\nnice,Q1,a.jpg,Zoë,CC0,`],
])('reads a manifest with %s', async (_form, content) => {
  expect(await readText(content)).toMatchObject([
    { id: 'Q1', file: 'a.jpg', author: 'Zoë', licence: 'CC0', source: '' },
  ]);
});

test('numbers rows as a spreadsheet does', async () => {
  expect(await readText(`Title\n${HEADER}\n\nQ1,a.jpg,A,CC0,`)).toMatchObject([{ rowNumber: 4 }]);
});

test.each([
  ['id,file\nQ1,a.jpg', /photos\.csv: expected a header row/],
  [`${HEADER}\nQ1,a.jpg,Studio, Rome,CC0,https://example.com`, /row 2 has more cells/],
  [`${HEADER}\nQ1,"a.jpg`, /photos\.csv: Quote Not Closed/],
  [Buffer.from(`${HEADER}\nQ1,a.jpg,Zoë,CC0,`, 'latin1'), /must be UTF-8/],
])('names the cause of invalid manifest %#', async (content, expectedMessage) => {
  await expect(readText(content)).rejects.toThrow(expectedMessage);
});

test('reads back any author that a CSV writer saves', async () => {
  const authors = fc.string({ unit: fc.constantFrom(...'ab ,;"\'ع\n') });
  const property = fc.asyncProperty(
    authors,
    fc.constantFrom(',', ';'),
    async (author, delimiter) => {
      const content = stringify([MANIFEST_COLUMNS, ['Q1', 'a.jpg', author, 'CC0', '']], {
        delimiter,
      });
      expect(await readText(content)).toMatchObject([{ author: author.trim(), licence: 'CC0' }]);
    },
  );
  await fc.assert(property, { seed: 41 });
});
