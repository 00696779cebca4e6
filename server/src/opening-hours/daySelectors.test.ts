import { afterAll, beforeEach, expect, test, vi } from 'vitest';

import { matchesDay, parseSelector, PUBLIC_HOLIDAY_COUNTRY_CODES } from './daySelectors';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

const printError = vi.spyOn(console, 'error').mockImplementation(() => {});
beforeEach(() => {
  printError.mockClear();
});
afterAll(() => printError.mockRestore());

function hasPublicHolidays(countryCode) {
  try {
    return Boolean(parseSelector('PH', countryCode));
  } catch {
    return false;
  }
}

test('lists the countries whose public holidays the installed library has', () => {
  const countryCodes = LETTERS.flatMap((first) => LETTERS.map((second) => first + second));
  expect(PUBLIC_HOLIDAY_COUNTRY_CODES).toEqual(countryCodes.filter(hasPublicHolidays));
});

test('prints nothing for a country with unknown public holidays', () => {
  matchesDay('Su,PH', 'EG', 20_000);
  expect(printError).not.toHaveBeenCalled();
});
