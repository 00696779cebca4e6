export const TELEMETRY_SCHEMA = `
  CREATE TABLE usage_counts (name TEXT PRIMARY KEY, count INTEGER NOT NULL);
`;
