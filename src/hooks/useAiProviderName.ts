import { isolateText } from '@/i18n/bidirectionalText';
import { formatMessage } from '@/i18n/formatMessage';
import { useServices } from '@/services/servicesContext';

/** Returns the provider's name for use within a sentence, or a general term if the build names none. */
export function useAiProviderName(): string {
  const { aiProviderName } = useServices().buildConfig;
  return aiProviderName
    ? isolateText(aiProviderName)
    : formatMessage('settings.aiConsent.unnamedProvider');
}
