export const DOWNLOADS_SCHEMA = `
  CREATE TABLE downloads (id TEXT PRIMARY KEY);

  CREATE TABLE download_records (
    download_id TEXT NOT NULL REFERENCES downloads ON DELETE CASCADE,
    kind TEXT NOT NULL,
    record_id TEXT NOT NULL,
    PRIMARY KEY (download_id, kind, record_id)
  );
  CREATE INDEX download_records_by_record ON download_records (kind, record_id);
`;
