/**
 * Joins a `saved_items` row named `item` to its cached place, named `record`. The one parameter is
 * the preferred language; a place that is cached only in the other language joins that record.
 */
export const SAVED_RECORD_JOIN = `
  JOIN cached_records AS record ON record.rowid = coalesce(
    (SELECT rowid FROM cached_records WHERE kind = 'place' AND id = item.place_id AND language = ?),
    (SELECT rowid FROM cached_records WHERE kind = 'place' AND id = item.place_id)
  )`;
