/** Where a value came from, in order of precedence: for one field, the earlier kind wins. */
export const SOURCE_KINDS = [
  'guide',
  'osm',
  'wikivoyage',
  'wikipedia',
  'modelGuide',
  'generated',
] as const;

export type SourceKind = (typeof SOURCE_KINDS)[number];
