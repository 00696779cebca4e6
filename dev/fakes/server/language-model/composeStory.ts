import { isWrittenIn } from '../../../../server/src/language-model/outputLanguage';
import { groupSentences } from '../../../../server/src/language-model/sentences';
import { MAX_PARAGRAPH_LENGTH } from '../../../../server/src/stories/storyValidation';
import type { StoryInput } from '../../../../server/src/stories/storyWriter';

const TARGET_PARAGRAPH_LENGTH = 300;
const MAX_PARAGRAPH_COUNT = 6;

function describeMissingTranslation({ placeName, language }: StoryInput): string[] {
  return language === 'Arabic'
    ? [
        `أنت الآن أمام ${placeName}.`,
        'ما نعرفه عن هذا المكان مكتوب بلغة أخرى، وتحتاج روايته بالعربية إلى نموذج لغوي حقيقي.',
      ]
    : [
        `You are standing at ${placeName}.`,
        'What we know of this place is in another language, and it takes a real language model to tell it in English.',
      ];
}

/** Retells the source text as it stands, in short paragraphs and without parentheses. */
export function composeStory(input: StoryInput): { paragraphs: string[] } {
  const paragraphs = input.sourceText
    .replace(/ ?\([^()]*\)/g, '')
    .split('\n')
    .flatMap((line) => groupSentences(line, TARGET_PARAGRAPH_LENGTH))
    .filter((paragraph) => paragraph.length <= MAX_PARAGRAPH_LENGTH)
    .slice(0, MAX_PARAGRAPH_COUNT);
  const isUsable = isWrittenIn(paragraphs.join(' '), input.language === 'Arabic' ? 'ar' : 'en');
  return { paragraphs: isUsable ? paragraphs : describeMissingTranslation(input) };
}
