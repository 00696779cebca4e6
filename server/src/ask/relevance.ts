import { LRUCache } from 'lru-cache';

import { countTokensIn, type Token, tokenizeText } from '../mentions/tokens';

const MAX_CACHED_CHARACTER_COUNT = 1_000_000;

/** Every question about a city is matched against the same paragraphs, descriptions and titles. */
const wordFormsByText = new LRUCache<string, Set<string>>({
  maxSize: MAX_CACHED_CHARACTER_COUNT,
  sizeCalculation: (_forms, text) => text.length + 1,
  memoMethod: (text) => new Set(tokenizeText(text).flat()),
});

export function getWordForms(text: string): Set<string> {
  return wordFormsByText.memo(text);
}

/** Returns `items` by how many of `tokens` their text holds, most first. Ties keep their order. */
export function sortByRelevance<Item>(
  items: Item[],
  tokens: Token[],
  getText: (item: Item) => string,
): Item[] {
  return items
    .map((item) => ({ item, score: countTokensIn(tokens, getWordForms(getText(item))) }))
    .sort((first, second) => second.score - first.score)
    .map(({ item }) => item);
}
