const RIGHT_TO_LEFT_WORD_PATTERN = /[\u0590-\u08ff]+/g;
const LEFT_TO_RIGHT_WORD_PATTERN = /[A-Za-z\u00c0-\u052f]+/g;
const RIGHT_TO_LEFT_MARK = '\u200f';
const LEFT_TO_RIGHT_MARK = '\u200e';
const BULLET_PATTERN = /^•\s*/;

export type TextLine = { text: string; isListItem: boolean };

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

/** Returns whether most words of `text` are in a right-to-left script, whatever the app's language. */
export function isRightToLeftText(text: string): boolean {
  return (
    countMatches(text, RIGHT_TO_LEFT_WORD_PATTERN) > countMatches(text, LEFT_TO_RIGHT_WORD_PATTERN)
  );
}

/**
 * Splits `text` into its non-empty lines. A line that mixes scripts starts with a direction mark,
 * because otherwise a leading name in the other script would set the direction of the line.
 */
export function splitTextLines(text: string): TextLine[] {
  const [directionMark, oppositeWordPattern] = isRightToLeftText(text)
    ? [RIGHT_TO_LEFT_MARK, LEFT_TO_RIGHT_WORD_PATTERN]
    : [LEFT_TO_RIGHT_MARK, RIGHT_TO_LEFT_WORD_PATTERN];
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
    .map((line) => {
      const prefix = countMatches(line, oppositeWordPattern) > 0 ? directionMark : '';
      return {
        text: prefix + line.replace(BULLET_PATTERN, ''),
        isListItem: BULLET_PATTERN.test(line),
      };
    });
}
