export const WALKS_SCHEMA = `
  CREATE TABLE walk_progress (
    walk_id TEXT PRIMARY KEY,
    current_index INTEGER NOT NULL,
    reached_index INTEGER,
    state TEXT NOT NULL CHECK (state IN ('inProgress', 'finished')),
    is_open INTEGER NOT NULL,
    updated_at TEXT NOT NULL,
    walk_json TEXT NOT NULL
  );

  CREATE TABLE planned_walks (id TEXT PRIMARY KEY, created_at TEXT NOT NULL, plan_json TEXT NOT NULL);
`;
