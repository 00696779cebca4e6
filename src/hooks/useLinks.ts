import { formatMessage } from '@/i18n/formatMessage';
import type { Links } from '@/services/links';
import { useServices } from '@/services/servicesContext';
import { showSnackbar } from '@/store/snackbarStore';

function reportLinkFailure(): void {
  showSnackbar(formatMessage('common.failure.link'));
}

/** The `Links` service, with a failure shown to the user instead of thrown. */
export function useLinks(): Links {
  const { links } = useServices();
  return {
    openUrl: (url) => links.openUrl(url).catch(reportLinkFailure),
    openSystemSettings: () => links.openSystemSettings().catch(reportLinkFailure),
    shareText: (text) => links.shareText(text).catch(reportLinkFailure),
  };
}
