import type { Language } from '@contract/common';

import { cleanText } from './names';
import type { Tags } from './pbf/primitiveBlock';
import type { Localized } from '../../places/placeTables';
import { hasArabicLetter } from '../../text/localizedText';
import { mapLanguages } from '../place-records/mergeTexts';
import { MIN_STORY_SOURCE_LENGTH, type PlaceRecord } from '../place-records/placeRecord';

type Texts = Pick<PlaceRecord, 'texts' | 'storySource' | 'hasUnpricedFee'>;

const FREE_ENTRY_TEXT = { en: 'Free', ar: 'مجانًا' };
const CURRENCY_SYMBOLS: Record<string, string> = { EUR: '€', GBP: '£', JPY: '¥' };

const LANGUAGE_TESTS: Record<Language, (text: string) => boolean> = {
  en: (text) => /(^| )(the|and|with|from) /i.test(text) && !/ (und|der|mit|et|di|ja|y) /.test(text),
  ar: hasArabicLetter,
};

/** A key with no language suffix is in the local language, so it counts only where that is evident. */
function readLocalizedTag(tags: Tags, key: string, language: Language): string | undefined {
  const localText = cleanText(tags[key]);
  const isInLanguage = localText && LANGUAGE_TESTS[language](localText);
  return cleanText(tags[`${key}:${language}`]) ?? (isInLanguage ? localText : undefined);
}

/** Rewrites `9.00 EUR` as `€9`. */
function formatPrice(price: string): string {
  return price.replace(
    /(\d[\d.,]*) ?(EUR|GBP|JPY)\b/g,
    (_, amount: string, currency: string) =>
      CURRENCY_SYMBOLS[currency] + amount.replace(/\.00$/, ''),
  );
}

function readFeeText(tags: Tags): Localized<string> | undefined {
  if (tags.fee === 'no') return FREE_ENTRY_TEXT;
  const price = [tags.charge, tags.fee].map(cleanText).find((text) => text && /\d/.test(text));
  return price ? mapLanguages(() => formatPrice(price)) : undefined;
}

export function readTexts(tags: Tags, { isSight }: { isSight: boolean }): Texts {
  const feeText = isSight ? readFeeText(tags) : undefined;
  const descriptions = mapLanguages((language) => readLocalizedTag(tags, 'description', language));
  const texts = mapLanguages((language) => {
    const text = { description: descriptions?.[language], feeText: feeText?.[language] };
    return text.description || text.feeText ? text : undefined;
  });
  const storySource = mapLanguages((language) => {
    const description = descriptions?.[language] ?? '';
    return description.length >= MIN_STORY_SOURCE_LENGTH ? description : undefined;
  });
  return {
    texts,
    storySource,
    hasUnpricedFee: (isSight && !feeText && tags.fee === 'yes') || undefined,
  };
}
