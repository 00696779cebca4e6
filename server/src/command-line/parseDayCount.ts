import { InvalidArgumentError } from 'commander';

import { parsePositiveInteger } from './parsePositiveInteger';

const MAX_DAY_COUNT = 36_500;

/** Parses the value of a `--days` option. */
export function parseDayCount(text: string): number {
  const dayCount = parsePositiveInteger(text);
  if (dayCount > MAX_DAY_COUNT)
    throw new InvalidArgumentError(`Expected at most ${MAX_DAY_COUNT}.`);
  return dayCount;
}
