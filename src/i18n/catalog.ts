import type { Language } from '@contract/common';

import { askMessages } from './messages/ask';
import { cityMessages } from './messages/city';
import { commonMessages } from './messages/common';
import { cuisineMessages } from './messages/cuisine';
import { directionsMessages } from './messages/directions';
import { discoverMessages } from './messages/discover';
import { downloadMessages } from './messages/download';
import { eventMessages } from './messages/event';
import { galleryMessages } from './messages/gallery';
import { hoursMessages } from './messages/hours';
import { mapMessages } from './messages/map';
import { paywallMessages } from './messages/paywall';
import { placeMessages } from './messages/place';
import { planMessages } from './messages/plan';
import { privacyMessages } from './messages/privacy';
import { reportMessages } from './messages/report';
import { savedMessages } from './messages/saved';
import { scanMessages } from './messages/scan';
import { settingsMessages } from './messages/settings';
import { storyMessages } from './messages/story';
import { walkMessages } from './messages/walk';
import type { MessagePath } from './messageTypes';

const NAMESPACES = {
  ask: askMessages,
  city: cityMessages,
  common: commonMessages,
  cuisine: cuisineMessages,
  directions: directionsMessages,
  discover: discoverMessages,
  download: downloadMessages,
  event: eventMessages,
  gallery: galleryMessages,
  hours: hoursMessages,
  map: mapMessages,
  paywall: paywallMessages,
  place: placeMessages,
  plan: planMessages,
  privacy: privacyMessages,
  report: reportMessages,
  saved: savedMessages,
  scan: scanMessages,
  settings: settingsMessages,
  story: storyMessages,
  walk: walkMessages,
};

type Namespaces = typeof NAMESPACES;

export type MessageKey = MessagePath<{ [Name in keyof Namespaces]: Namespaces[Name]['en'] }>;

export function getCatalog(language: Language): Record<string, object> {
  return Object.fromEntries(
    Object.entries(NAMESPACES).map(([name, messages]) => [name, messages[language]]),
  );
}
