/** Rows are ordered by `sequence`, which a change of the phone's clock cannot upset. */
export const CHAT_AND_SCANS_SCHEMA = `
  CREATE TABLE chat_messages (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    city_id TEXT NOT NULL,
    role TEXT NOT NULL,
    text TEXT NOT NULL,
    places_json TEXT NOT NULL,
    status TEXT NOT NULL,
    failure_kind TEXT,
    created_at TEXT NOT NULL
  );
  CREATE INDEX chat_messages_by_city ON chat_messages (city_id, sequence);
  CREATE INDEX chat_messages_in_flight ON chat_messages (city_id) WHERE status = 'sending';

  CREATE TABLE scans (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    image_local_uri TEXT NOT NULL,
    status TEXT NOT NULL,
    failure_kind TEXT,
    result_json TEXT,
    created_at TEXT NOT NULL
  );
  CREATE INDEX scans_in_flight ON scans (status) WHERE status = 'pending';

  CREATE TABLE scan_thumbnails (
    scan_id TEXT PRIMARY KEY REFERENCES scans (id) ON DELETE CASCADE,
    jpeg BLOB NOT NULL
  );

  CREATE TABLE scan_uploads (
    scan_id TEXT PRIMARY KEY REFERENCES scans (id) ON DELETE CASCADE,
    origin_json TEXT NOT NULL,
    jpeg BLOB NOT NULL
  );

  CREATE TABLE quota_usage (
    local_date TEXT NOT NULL,
    feature TEXT NOT NULL,
    used_count INTEGER NOT NULL,
    PRIMARY KEY (local_date, feature)
  );
`;
