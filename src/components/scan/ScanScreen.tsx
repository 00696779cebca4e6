import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { PillButton } from '@/design-system/PillButton';
import { useLinks } from '@/hooks/useLinks';
import { formatMessage } from '@/i18n/formatMessage';

import { CameraPage } from './CameraPage';
import { NoCameraPage } from './NoCameraPage';
import { useCameraPermission } from './useCameraPermission';

export function ScanScreen(): ReactNode {
  const isFocused = useIsFocused();
  const { permission, requestPermission } = useCameraPermission();
  const { openSystemSettings } = useLinks();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  if (permission === null) return null;
  if (permission !== 'granted') {
    return (
      <NoCameraPage reason={permission === 'undetermined' ? 'undetermined' : 'denied'}>
        {permission !== 'blocked' && (
          <PillButton
            icon="camera"
            label={formatMessage('scan.camera.allow')}
            onPress={requestPermission}
          />
        )}
        {permission !== 'undetermined' && (
          <PillButton
            variant={permission === 'blocked' ? 'primary' : 'outlined'}
            icon="settings"
            label={formatMessage('common.openSystemSettings')}
            onPress={openSystemSettings}
          />
        )}
      </NoCameraPage>
    );
  }
  if (hasCameraFailed) {
    return (
      <NoCameraPage reason="unavailable">
        <PillButton
          icon="refresh-cw"
          label={formatMessage('common.retry')}
          onPress={() => setHasCameraFailed(false)}
        />
      </NoCameraPage>
    );
  }
  // A hidden tab stays mounted, and only unmounting the viewfinder releases the camera on Android.
  return isFocused && <CameraPage onCameraError={() => setHasCameraFailed(true)} />;
}
