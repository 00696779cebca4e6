import { useState } from 'react';

import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import type { CameraPermission } from '@/services/camera';
import { useServices } from '@/services/servicesContext';

type CameraPermissionState = {
  /** Null until it has been read. */
  permission: CameraPermission | null;
  requestPermission: () => Promise<void>;
};

/** Reads the permission again at each return to the foreground, since system settings can change it. */
export function useCameraPermission(): CameraPermissionState {
  const { camera } = useServices();
  const [permission, setPermission] = useState<CameraPermission | null>(null);
  useForegroundEffect(async () => setPermission(await camera.getPermission()));
  return {
    permission,
    requestPermission: async () => setPermission(await camera.requestPermission()),
  };
}
