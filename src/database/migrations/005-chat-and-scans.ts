export const CHAT_AND_SCANS_SCHEMA = `
  SELECT 1;
`;
