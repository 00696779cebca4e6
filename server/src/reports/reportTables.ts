import type { Generated } from 'kysely';

import type { Language } from '@contract/common';
import type { Report } from '@contract/reports';

export type ReportTables = {
  /** Holds nothing that identifies the sender. */
  reports: {
    id: Generated<string>;
    created_at: Generated<Date>;
    kind: Report['kind'];
    reason: Report['reason'];
    lang: Language;
    place_id: string | null;
    text: string;
  };
};
