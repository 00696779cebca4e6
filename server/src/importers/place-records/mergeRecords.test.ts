import { describe, expect, test } from 'vitest';

import { mergeRecords } from './mergeRecords';
import { comparePrecedence, type StoredRecord } from './placeRecord';
import { createRecord } from '../../../../dev/testing/server/placeRecordFixtures';
import type { SourceKind } from '../../sourceKinds';

function mergeFields(fieldsByKind: Partial<Record<SourceKind, Partial<StoredRecord>>>) {
  const records = Object.entries(fieldsByKind).map(([kind, fields]) =>
    createRecord(kind as SourceKind, `${kind}-1`, fields),
  );
  return mergeRecords(records.sort(comparePrecedence));
}

function createFee(feeText: string) {
  return { texts: { en: { feeText } } };
}

test.each([
  ['guide', 'osm'],
  ['osm', 'wikivoyage'],
  ['wikivoyage', 'modelGuide'],
  ['wikipedia', 'generated'],
])('a field from %s wins over one from %s', (higherKind, lowerKind) => {
  const place = mergeFields({ [lowerKind]: { phone: '111' }, [higherKind]: { phone: '222' } });
  expect(place?.phone).toBe('222');
});

test('a lower source fills the fields that a higher one lacks', () => {
  const place = mergeFields({ guide: { phone: '222' }, wikivoyage: { address: 'Via Lata 1' } });
  expect(place).toMatchObject({ phone: '222', address: 'Via Lata 1' });
});

test('the OpenStreetMap ID is the place ID even beside a guide record', () => {
  expect(mergeFields({ guide: {}, osm: {} })?.id).toBe('osm-1');
});

test('a record with no position makes no place', () => {
  expect(mergeFields({ wikivoyage: { position: undefined } })).toBeUndefined();
});

test('a retired record gives nothing to a place that another source keeps', () => {
  const place = mergeFields({ osm: { phone: '111', isRetired: true }, wikivoyage: {} });
  expect(place).toMatchObject({ is_listed: true, phone: null, sources: [{ name: 'wikivoyage' }] });
});

test('an amenity on site is not also reported as nearby', () => {
  const place = mergeFields({
    guide: { amenities: ['restroom'] },
    osm: { nearbyAmenities: ['parking', 'restroom'] },
  });
  expect(place).toMatchObject({
    amenities: ['parking', 'restroom'],
    nearby_amenities: ['parking'],
  });
});

describe('fee', () => {
  test('a price from a lower source wins over an unpriced fee', () => {
    const place = mergeFields({ osm: { hasUnpricedFee: true }, wikivoyage: createFee('€19') });
    expect(place?.texts).toEqual({ en: { feeText: '€19' } });
  });

  test('an unpriced fee wins over a lower source that says it is free', () => {
    const place = mergeFields({ osm: { hasUnpricedFee: true }, wikivoyage: createFee('Free') });
    expect(place?.texts.en?.feeText).toBe('Paid entry');
  });

  test('a fee corrected in one language hides the old fee in the other', () => {
    const place = mergeFields({
      guide: createFee('€20'),
      osm: { texts: { ar: { feeText: '€18' } } },
    });
    expect(place?.texts).toEqual({ en: { feeText: '€20' } });
  });
});

describe('prominence', () => {
  test('rises with wiki coverage', () => {
    const place = mergeFields({ osm: { prominence: 400 }, wikivoyage: { prominence: 300 } });
    expect(place?.prominence).toBe(480);
  });

  test('stays within the scale', () => {
    expect(
      mergeFields({ osm: { prominence: 1000 }, wikivoyage: {}, wikipedia: {} })?.prominence,
    ).toBe(1000);
  });

  test("takes a guide's value even when it is lower", () => {
    expect(mergeFields({ guide: { prominence: 10 }, osm: { prominence: 900 } })?.prominence).toBe(
      10,
    );
  });
});

describe('story source', () => {
  test('joins the texts of all imports', () => {
    const place = mergeFields({
      wikipedia: { storySource: { en: 'Article.' } },
      wikivoyage: { storySource: { en: 'Listing.' } },
    });
    expect(place?.story_source).toEqual({ en: 'Listing.\n\nArticle.' });
  });

  test('is null when the only text is generated', () => {
    expect(
      mergeFields({ osm: {}, generated: { storySource: { en: 'Text.' } } })?.story_source,
    ).toBeNull();
  });
});
