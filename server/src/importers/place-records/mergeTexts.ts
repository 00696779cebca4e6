import { type Language, languageSchema } from '@contract/common';

import type { PlaceRecord } from './placeRecord';
import type { Localized, PlaceText } from '../../places/placeTables';

const LANGUAGES = languageSchema.options;
const UNPRICED_FEE_TEXT = { en: 'Paid entry', ar: 'الدخول برسوم' };

/** Returns the defined results of `getValue`, or undefined when it has none. */
export function mapLanguages<Value>(
  getValue: (language: Language) => Value | undefined,
): Localized<Value> | undefined {
  let values: Localized<Value> | undefined;
  for (const language of LANGUAGES) {
    const value = getValue(language);
    if (value !== undefined) values = { ...values, [language]: value };
  }
  return values;
}

/** A fact comes from one record in both languages, so that the languages cannot disagree. */
function listFacts(records: PlaceRecord[], field: 'feeText' | 'hoursText'): Localized<string>[] {
  return records.flatMap(({ texts }) => mapLanguages((lang) => texts?.[lang]?.[field]) ?? []);
}

function hasPrice(feeText: Localized<string>): boolean {
  return Object.values(feeText).some((text) => /\p{Nd}/u.test(text));
}

function mergeFeeText(records: PlaceRecord[]): Localized<string> | undefined {
  const unpricedIndex = records.findIndex((record) => record.hasUnpricedFee);
  if (unpricedIndex === -1) return listFacts(records, 'feeText').at(0);
  return (
    listFacts(records.slice(0, unpricedIndex), 'feeText').at(0) ??
    listFacts(records, 'feeText').find(hasPrice) ??
    UNPRICED_FEE_TEXT
  );
}

/** Merges the texts of `records`, which are in order of precedence. */
export function mergeTexts(records: PlaceRecord[]): Localized<PlaceText> {
  const feeText = mergeFeeText(records);
  const hoursText = listFacts(records, 'hoursText').at(0);
  const mergedTexts = mapLanguages((language) => {
    const texts = records.flatMap((record) => record.texts?.[language] ?? []);
    const mergedText: PlaceText = {
      description: texts.find((text) => text.description)?.description,
      feeText: feeText?.[language],
      hoursText: hoursText?.[language],
      bestTime: texts.find((text) => text.bestTime)?.bestTime,
      tips: texts.find((text) => text.tips)?.tips,
    };
    return Object.values(mergedText).some(Boolean) ? mergedText : undefined;
  });
  return mergedTexts ?? {};
}

/** Joins the source texts of all imports. Generated text is never the source of a story. */
export function mergeStorySource(records: PlaceRecord[]): Localized<string> | undefined {
  const importedRecords = records.filter(({ sourceKind }) => sourceKind !== 'generated');
  return mapLanguages((language) => {
    const texts = importedRecords.flatMap(({ storySource }) => storySource?.[language] || []);
    return texts.length > 0 ? [...new Set(texts)].join('\n\n') : undefined;
  });
}
