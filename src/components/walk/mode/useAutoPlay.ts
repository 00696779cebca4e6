import { useEffect } from 'react';

import { useRequestPosition } from '@/hooks/useRequestPosition';
import { formatMessage } from '@/i18n/formatMessage';
import { startAutoPlay } from '@/services/auto-play/autoPlay';
import { useServices } from '@/services/servicesContext';
import { useLocationStore } from '@/store/locationStore';
import { savePreferences, usePreferenceStore } from '@/store/preferenceStore';
import { showSnackbar } from '@/store/snackbarStore';

type AutoPlay = { isOn: boolean; isAvailable: boolean; toggleAutoPlay: () => Promise<unknown> };

/** Runs Auto-play while the caller is mounted, the preference is on and location is precise. */
export function useAutoPlay(): AutoPlay {
  const services = useServices();
  const requestPosition = useRequestPosition();
  const permission = useLocationStore((location) => location.permission);
  const isEnabled = usePreferenceStore((preferences) => preferences.isAutoPlayEnabled);
  const isOn = isEnabled && permission === 'precise';

  useEffect(() => {
    if (!isOn) return;
    return startAutoPlay(services, () => {
      showSnackbar(formatMessage('walk.autoPlay.failed'));
      void savePreferences(services.database, { isAutoPlayEnabled: false });
    });
  }, [isOn, services]);

  async function enableAutoPlay(): Promise<void> {
    const position = useLocationStore.getState().position ?? (await requestPosition());
    if (!position || useLocationStore.getState().permission !== 'precise') return;
    await savePreferences(services.database, { isAutoPlayEnabled: true });
    // A failed write or a failed start has already reverted the preference and shown its message.
    if (!usePreferenceStore.getState().isAutoPlayEnabled) return;
    showSnackbar(formatMessage('walk.autoPlay.enabled'));
  }

  return {
    isOn,
    isAvailable: permission !== 'approximate',
    toggleAutoPlay: () =>
      isOn ? savePreferences(services.database, { isAutoPlayEnabled: false }) : enableAutoPlay(),
  };
}
