import type { Language } from '@contract/common';

import { truncateAtSentence } from '../language-model/sentences';
import type { PlaceRow } from '../places/placeTables';
import { getOtherLanguage } from '../text/localizedText';

const MAX_SOURCE_LENGTH = 6000;

/**
 * Returns the text to tell a story from: the one in `language`, unless the other language has
 * over twice as much. It is empty for a place with no story.
 */
export function selectSourceText(place: PlaceRow, language: Language): string {
  const ownText = place.story_source?.[language] ?? '';
  const otherText = place.story_source?.[getOtherLanguage(language)] ?? '';
  const text = otherText.length > 2 * ownText.length ? otherText : ownText;
  return truncateAtSentence(text.trim(), MAX_SOURCE_LENGTH);
}

/** Returns whether `place` still has all of `sourceText`: true after an addition, not a correction. */
export function hasSourceText(place: PlaceRow, sourceText: string): boolean {
  const currentText = Object.values(place.story_source ?? {}).join('\n');
  return sourceText.split('\n').every((paragraph) => currentText.includes(paragraph));
}
