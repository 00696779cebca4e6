/**
 * `downloads.id` is the ID of a walk or a collection. A `download_records` row pins a cached record
 * or a photo, which several downloads can share.
 */
export const DOWNLOADS_SCHEMA = `
  CREATE TABLE downloads (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL CHECK (kind IN ('walk', 'collection')),
    has_completed INTEGER NOT NULL,
    started_at TEXT NOT NULL
  );

  CREATE TABLE download_records (
    download_id TEXT NOT NULL REFERENCES downloads ON DELETE CASCADE,
    kind TEXT NOT NULL,
    record_id TEXT NOT NULL,
    is_unavailable INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (download_id, kind, record_id)
  );
  CREATE INDEX download_records_by_record ON download_records (kind, record_id);

  CREATE TABLE downloaded_photos (url TEXT PRIMARY KEY, webp BLOB NOT NULL);

  CREATE TRIGGER delete_unpinned_photo AFTER DELETE ON download_records
  WHEN old.kind = 'photo'
    AND NOT EXISTS (SELECT 1 FROM download_records WHERE kind = 'photo' AND record_id = old.record_id)
  BEGIN DELETE FROM downloaded_photos WHERE url = old.record_id; END;

  CREATE TRIGGER delete_collection_download AFTER DELETE ON collections
  BEGIN DELETE FROM downloads WHERE id = old.id; END;

  CREATE TRIGGER delete_planned_walk_download AFTER DELETE ON planned_walks
  BEGIN DELETE FROM downloads WHERE id = old.id; END;
`;
