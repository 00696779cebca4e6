const segmenter = new Intl.Segmenter('en', { granularity: 'sentence' });

/** The segmenter ends a sentence after initials and titles, as in "St. Peter". */
const ABBREVIATION_PATTERN = /(^|\s)(\p{Lu}|St|Mt|Dr|Mr|Mrs|Jr)\. $/u;

/** Each sentence keeps its trailing whitespace, so joining them gives `text`. */
export function splitSentences(text: string): string[] {
  const sentences: string[] = [];
  let isContinuation = false;
  for (const { segment } of segmenter.segment(text)) {
    sentences.push(isContinuation ? sentences.pop() + segment : segment);
    isContinuation = ABBREVIATION_PATTERN.test(segment);
  }
  return sentences;
}

/** Packs whole sentences into chunks. Only a chunk of one sentence can exceed `maxLength`. */
export function groupSentences(text: string, maxLength: number): string[] {
  const chunks = [''];
  for (const sentence of splitSentences(text)) {
    const extendedChunk = chunks[chunks.length - 1] + sentence;
    if (extendedChunk.trim().length <= maxLength) chunks[chunks.length - 1] = extendedChunk;
    else chunks.push(sentence);
  }
  return chunks.map((chunk) => chunk.trim()).filter(Boolean);
}

/** Shortens `text` to `maxLength`, at the end of a sentence where one fits. */
export function truncateAtSentence(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const [firstChunk = ''] = groupSentences(text.slice(0, 2 * maxLength), maxLength);
  return firstChunk.slice(0, maxLength);
}
