export const WALKS_SCHEMA = `
  SELECT 1;
`;
