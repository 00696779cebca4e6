import { convertListingHours } from './listingHours';
import { convertToParagraphs, convertToPlainText, truncateParagraphs } from './plainText';
import { MIN_STORY_SOURCE_LENGTH, type PlaceRecord } from '../place-records/placeRecord';

export const MAX_DESCRIPTION_LENGTH = 500;
const MAX_ADVICE_COUNT = 3;
const MAX_TIP_LENGTH = 250;

const ADVICE_PATTERN = new RegExp(
  [
    "^(avoid|bring|wear|try (the|to)|beware|note that|be (sure|aware|prepared|careful)|make sure|don['’]t|do not)\\b",
    '\\b(arrive|come|go|get t?here) (early|late|before)\\b',
    '\\b(in advance|reservations?|booking|dress code|cash only|credit cards|discounts?|English menus?)\\b',
    '\\b(best (time|seen|visited)|less crowded|(avoid|beat) the crowds|not (allowed|permitted)|(is|are) prohibited)\\b',
  ].join('|'),
  'i',
);
/** Such a sentence depends on the one before it. */
const CONTINUATION_PATTERN =
  /^(it|they|this|these|that|those|but|however|also|otherwise|so|he|she)\b|, though\b/i;

function isAdvice(sentence: string): boolean {
  return (
    sentence.length <= MAX_TIP_LENGTH &&
    ADVICE_PATTERN.test(sentence) &&
    !CONTINUATION_PATTERN.test(sentence)
  );
}

/** Removes a currency sign that has no amount, as in `€Free`. */
function readFeeText(price: string | undefined): string | undefined {
  return convertToPlainText(price)?.replace(/^\p{Sc} ?(?=\p{L})/u, '');
}

/** Reads a listing's content, directions, price and hours. Sentences of advice become tips. */
export function readListingText(
  parameters: Map<string, string>,
): Pick<PlaceRecord, 'texts' | 'storySource' | 'openingHours'> {
  const sentences = convertToParagraphs(parameters.get('content') ?? '').flat();
  const advice = sentences.slice(1).filter(isAdvice).slice(0, MAX_ADVICE_COUNT);
  const directions = convertToPlainText(parameters.get('directions'));
  const tips = directions
    ? [...advice, `Getting there: ${directions.replace(/\.?$/, '.')}`]
    : advice;
  const [description] = truncateParagraphs(
    [sentences.filter((sentence) => !advice.includes(sentence))],
    MAX_DESCRIPTION_LENGTH,
  );
  const hoursText = convertToPlainText(parameters.get('hours'));
  const openingHours = hoursText && convertListingHours(hoursText);
  const content = sentences.join(' ');
  return {
    openingHours,
    texts: {
      en: {
        description,
        feeText: readFeeText(parameters.get('price')),
        hoursText: openingHours ? undefined : hoursText,
        tips: tips.length > 0 ? tips : undefined,
      },
    },
    storySource: content.length >= MIN_STORY_SOURCE_LENGTH ? { en: content } : undefined,
  };
}
