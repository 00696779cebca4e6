import { foldText } from '../text/foldText';

/** Returns the numbers of `text` in Western digits, without thousands separators. */
function listNumbers(text: string): string[] {
  return (
    foldText(text)
      .replace(/(?<=\d)[,٬](?=\d{3}(?!\d))/g, '')
      .match(/\d+/g) ?? []
  );
}

/**
 * Returns whether `output` has a year that `sourceText` lacks, the one invention that can be found
 * mechanically. Round years are exempt, since "the 1500s" and "2000 years" only reword.
 */
export function hasUnsourcedYear(output: string, sourceText: string): boolean {
  const sourceNumbers = new Set(listNumbers(sourceText));
  const years = listNumbers(output).filter((number) => /^(1\d|20)\d[1-9]$/.test(number));
  // A source may shorten the end of a range, as in 1901–16.
  return years.some((year) => !sourceNumbers.has(year) && !sourceNumbers.has(year.slice(2)));
}
