import { formatISO } from 'date-fns/formatISO';

export const FREE_DAILY_LIMITS = { questions: 5, scans: 3 };

export type QuotaFeature = keyof typeof FREE_DAILY_LIMITS;

/** The outcome of starting a question or a scan. Only `started` leads to a request. */
export type StartOutcome = 'started' | 'limitReached' | 'ignored';

type QuotaUsage = { isPremium: boolean; usedCount: number; inFlightCount: number };

/** Returns how many more requests of `feature` may start today, which is `Infinity` with Premium. */
export function calculateRemainingCount(feature: QuotaFeature, usage: QuotaUsage): number {
  if (usage.isPremium) return Infinity;
  return Math.max(0, FREE_DAILY_LIMITS[feature] - usage.usedCount - usage.inFlightCount);
}

/**
 * Returns the local calendar date of `instant`. Each date has one quota, so a change of time zone
 * that returns to an earlier date also returns to that date's usage.
 */
export function getQuotaDate(instant: Date): string {
  return formatISO(instant, { representation: 'date' });
}
