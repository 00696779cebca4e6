import { I18n, useMakePlural as createPluralizer } from 'i18n-js';
import { ar } from 'make-plural';

import type { Language } from '@contract/common';

import { getCatalog, type MessageKey } from './catalog';

const i18n = new I18n({ en: getCatalog('en'), ar: getCatalog('ar') });
i18n.pluralization.register('ar', createPluralizer({ pluralizer: ar }));

/** Call before the first render. A change of language reloads the app, so nothing subscribes to it. */
export function setLanguage(language: Language): void {
  i18n.locale = language;
}

export function getLanguage(): Language {
  return i18n.locale as Language;
}

/** `values` fill the message's `%{name}` placeholders; `values.count` also picks the plural form. */
export function formatMessage(key: MessageKey, values?: Record<string, string | number>): string {
  return i18n.t(key, values);
}
