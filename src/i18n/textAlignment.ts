import { isRightToLeftText } from '@/domain/textLines';
import { getLanguage } from '@/i18n/formatMessage';

/** Returns the side that `text` is read from, which is `end` for text that runs against the app's language. */
export function getTextAlignment(text: string): 'start' | 'end' {
  return isRightToLeftText(text) === (getLanguage() === 'ar') ? 'start' : 'end';
}
