export const TELEMETRY_SCHEMA = `
  SELECT 1;
`;
