import type { CitySummary } from '@contract/cities';
import type { Language } from '@contract/common';

export type Units = 'km' | 'mi';

export type Preferences = {
  language: Language;
  /** Guards against a reload loop on a phone where a reload does not change the direction. */
  reloadedForLanguage: Language | null;
  units: Units;
  /** The city that the user picked or, while `isNearMe` is set, the one they were last located in. */
  city: CitySummary | null;
  isNearMe: boolean;
  speechRate: number;
  isAutoPlayEnabled: boolean;
  isTelemetryEnabled: boolean;
  hasAiConsent: boolean;
};

export const DEFAULT_PREFERENCES: Preferences = {
  language: 'en',
  reloadedForLanguage: null,
  units: 'km',
  city: null,
  isNearMe: false,
  speechRate: 1,
  isAutoPlayEnabled: false,
  isTelemetryEnabled: true,
  hasAiConsent: false,
};
