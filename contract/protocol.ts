export const INSTALL_ID_HEADER = 'X-Install-Id';

/** The number of decimal places in an encoded route line. */
export const POLYLINE_PRECISION = 6;

export const AMENITIES = ['parking', 'restroom', 'stepFree'] as const;

/** A closed list, so that a batch cannot carry text, a position or an identifier. */
export const TELEMETRY_NAMES = [
  'appOpened',
  'searchSubmitted',
  'placeOpened',
  'placeSaved',
  'storyPlayed',
  'directionsOpened',
  'walkStarted',
  'walkFinished',
  'dayPlanned',
  'downloadCompleted',
  'questionAsked',
  'scanCompleted',
  'paywallOpened',
  'purchaseCompleted',
  'renderError',
  'uncaughtError',
  'writeError',
] as const;
