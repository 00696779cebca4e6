import { getLanguage } from '@/i18n/formatMessage';
import { cuisineMessages } from '@/i18n/messages/cuisine';

/** Translates an OpenStreetMap cuisine or diet value. One with no translation is shown as words. */
export function formatCuisine(value: string): string {
  const labels: Record<string, string> = cuisineMessages[getLanguage()];
  if (Object.hasOwn(labels, value)) return labels[value];
  return value.charAt(0).toUpperCase() + value.slice(1).replaceAll('_', ' ');
}
