import { expect, test } from 'vitest';

import { findPagePosition } from './coordinates';

test.each([
  ['{{Geo|41.9|12.5|zoom=13}}', { lat: 41.9, lng: 12.5 }],
  ['{{coord|33|30|S|70|45|0|W|display=inline,title}}', { lat: -33.5, lng: -70.75 }],
  [
    '{{Infobox museum\n| coordinates = {{Coord|41.9|-12.5|type:landmark}}\n}}',
    { lat: 41.9, lng: -12.5 },
  ],
])('reads %j', (wikitext, expectedPosition) => {
  expect(findPagePosition(wikitext)).toEqual(expectedPosition);
});

test.each([
  'He is buried at {{coord|41.9|12.5}}.',
  '{{coord|9.6|N|20.1|W|globe:moon|display=title}}',
  '{{coord|display=title}}',
  '{{geo||}}',
  '{{geo|0|0}}',
  '{{geo|141.9|12.5}}',
])('finds no position in %j', (wikitext) => {
  expect(findPagePosition(wikitext)).toBeUndefined();
});
