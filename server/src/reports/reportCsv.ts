import { stringify } from 'csv-stringify/sync';

import type { StoredReport } from './reportRepository';

/** Any client can send a report, so its text must not act on a terminal or in a spreadsheet. */
export function formatReportsAsCsv(reports: StoredReport[]): string {
  return stringify(reports, {
    header: true,
    columns: ['createdAt', 'kind', 'reason', 'lang', 'placeId', 'text'],
    escape_formulas: true,
    cast: {
      date: (date) => date.toISOString(),
      string: (text) => text.replace(/\p{Cc}+/gu, ' ').trim(),
    },
  });
}
