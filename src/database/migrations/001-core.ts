export const CORE_SCHEMA = `
  CREATE TABLE preferences (name TEXT PRIMARY KEY, json TEXT NOT NULL);

  CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    is_premium INTEGER NOT NULL,
    product_id TEXT,
    verified_at TEXT NOT NULL
  );

  CREATE TABLE free_stories (city_id TEXT PRIMARY KEY, place_id TEXT NOT NULL);

  CREATE TABLE search_entries (id TEXT PRIMARY KEY, query TEXT NOT NULL UNIQUE, created_at TEXT NOT NULL);

  CREATE TABLE cached_records (
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    language TEXT NOT NULL,
    stored_at TEXT NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (kind, id, language)
  );
  CREATE INDEX cached_records_by_age ON cached_records (stored_at, kind, id);
`;
