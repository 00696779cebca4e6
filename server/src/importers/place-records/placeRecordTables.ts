import type { JSONColumnType } from 'kysely';

import type { PlaceRecord } from './placeRecord';
import type { SourceKind } from '../../sourceKinds';

export type PlaceRecordTables = {
  place_records: {
    id: string;
    source_kind: SourceKind;
    origin: string | null;
    is_retired: boolean;
    /** Records that may describe one place share an ID or one of these keys. */
    match_keys: string[];
    content: JSONColumnType<Omit<PlaceRecord, 'origin'>>;
  };
  /** The Arabic name that each source gives a city. */
  city_names: { city_id: string; source_kind: SourceKind; name_ar: string };
  /** The walks in the last import of each guide file. */
  guide_walks: { city_id: string; source_kind: SourceKind; walk_ids: string[] };
};
