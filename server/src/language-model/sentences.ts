const segmenter = new Intl.Segmenter('en', { granularity: 'sentence' });

/** The segmenter ends a sentence after initials and titles, as in "St. Peter". */
const ABBREVIATION_PATTERN = /(^|\s)(\p{Lu}|St|Mt|Dr|Mr|Mrs|Jr)\. $/u;

const CLAUSE_END_PATTERN = /(?<=[,;،؛] )/;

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

/**
 * Packs whole sentences into chunks, and a sentence over `maxLength` clause by clause. Only a chunk
 * of one clause can exceed `maxLength`.
 */
export function groupSentences(text: string, maxLength: number): string[] {
  const parts = splitSentences(text).flatMap((sentence) =>
    sentence.trim().length > maxLength ? sentence.split(CLAUSE_END_PATTERN) : sentence,
  );
  const chunks = [''];
  for (const part of parts) {
    const extendedChunk = chunks[chunks.length - 1] + part;
    if (extendedChunk.trim().length <= maxLength) chunks[chunks.length - 1] = extendedChunk;
    else chunks.push(part);
  }
  return chunks.map((chunk) => chunk.trim()).filter(Boolean);
}

/** Shortens `text` to `maxLength`, at the end of a sentence where one fits. */
export function truncateAtSentence(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const [firstChunk = ''] = groupSentences(text.slice(0, 2 * maxLength), maxLength);
  return firstChunk.slice(0, maxLength);
}
