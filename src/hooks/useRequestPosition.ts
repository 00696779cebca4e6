import { formatMessage } from '@/i18n/formatMessage';
import { useServices } from '@/services/servicesContext';
import { isLocationGranted, updateLocation } from '@/store/locationStore';
import { showSnackbar } from '@/store/snackbarStore';
import type { Position } from '@contract/common';

import { useLinks } from './useLinks';

/** Returns a function that asks for the permission and the position, and tells the user why if it gets none. */
export function useRequestPosition(): () => Promise<Position | null> {
  const { location } = useServices();
  const { openSystemSettings } = useLinks();
  return async () => {
    const permission = await location.requestPermission();
    const position = await updateLocation(location, permission);
    if (!isLocationGranted(permission)) {
      showSnackbar(formatMessage('common.location.denied'), {
        label: formatMessage('common.openSystemSettings'),
        onPress: openSystemSettings,
      });
    } else if (!position) {
      showSnackbar(formatMessage('common.location.unavailable'));
    }
    return position;
  };
}
