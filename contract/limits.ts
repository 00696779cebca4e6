/** The client abandons every request after this long. */
export const REQUEST_TIMEOUT_MS = 15_000;

export const MAX_QUERY_LENGTH = 200;
export const MAX_SEARCH_LIMIT = 200;

export const MAX_QUESTION_LENGTH = 500;
export const MAX_HISTORY_MESSAGE_COUNT = 6;
export const MAX_ANSWER_LENGTH = 4000;

export const MAX_SCAN_IMAGE_BYTES = 4 * 1024 * 1024;

export const MAX_REPORTED_TEXT_LENGTH = 10_000;

export const MAX_TELEMETRY_COUNT = 10_000;

/** The server refuses a route whose ends are farther apart than this in a straight line. */
export const MAX_ROUTE_METERS = 25_000;

export const MIN_STOP_COUNT = 2;
export const MAX_STOP_COUNT = 15;

/** The server and the phone both refresh a story after this many days. */
export const STORY_CACHE_DAYS = 30;
