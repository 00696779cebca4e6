export type PlaceRecordTables = Record<never, never>;
