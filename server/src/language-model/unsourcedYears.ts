import { foldText } from '../text/foldText';

/**
 * Returns whether `output` has a year that `sourceText` lacks, the one invention that can be found
 * mechanically. Round years are exempt, since "the 1500s" and "2000 years" only reword.
 */
export function hasUnsourcedYear(output: string, sourceText: string): boolean {
  const sourceNumbers = new Set(sourceText.match(/\p{Nd}+/gu)?.map(foldText));
  const years = (output.match(/\p{Nd}+/gu) ?? [])
    .map(foldText)
    .filter((number) => /^(1\d|20)\d[1-9]$/.test(number));
  // A source may shorten the end of a range, as in 1901–16.
  return years.some((year) => !sourceNumbers.has(year) && !sourceNumbers.has(year.slice(2)));
}
