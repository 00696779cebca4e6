export const COLLECTIONS_SCHEMA = `
  CREATE TABLE collections (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    name_key TEXT NOT NULL UNIQUE,
    is_default INTEGER NOT NULL,
    created_at TEXT NOT NULL
  );
  INSERT INTO collections (id, name, name_key, is_default, created_at)
  VALUES ('00000000-0000-0000-0000-000000000000', 'Favourites', 'FAVOURITES', 1, strftime('%Y-%m-%dT%H:%M:%fZ'));

  CREATE TABLE saved_items (
    collection_id TEXT NOT NULL REFERENCES collections ON DELETE CASCADE,
    place_id TEXT NOT NULL,
    position INTEGER NOT NULL,
    note TEXT NOT NULL DEFAULT '',
    saved_at TEXT NOT NULL,
    PRIMARY KEY (collection_id, place_id)
  );
  CREATE INDEX saved_items_by_place ON saved_items (place_id);
  CREATE INDEX saved_items_by_position ON saved_items (collection_id, position);
`;
