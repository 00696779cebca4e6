import {
  Camera as CameraPermissions,
  CameraView,
  type PermissionResponse,
  PermissionStatus,
} from 'expo-camera';
import { type ComponentType, type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { prepareScanPhoto, type ScanPhoto } from './scanPhoto';

/** `denied` can be asked for again; `blocked` can be lifted only in system settings. */
export type CameraPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export type ViewfinderHandle = { takePhoto: () => Promise<ScanPhoto> };

export type ViewfinderProps = {
  ref: Ref<ViewfinderHandle>;
  isTorchOn: boolean;
  /** `takePhoto` may be called only after this. */
  onReady: () => void;
  onError: () => void;
};

export type Camera = {
  getPermission: () => Promise<CameraPermission>;
  requestPermission: () => Promise<CameraPermission>;
  /** Fills its parent, and holds the camera for as long as it is mounted. */
  Viewfinder: ComponentType<ViewfinderProps>;
};

function convertPermission(response: PermissionResponse): CameraPermission {
  if (response.granted) return 'granted';
  if (response.status === PermissionStatus.UNDETERMINED) return 'undetermined';
  return response.canAskAgain ? 'denied' : 'blocked';
}

function ExpoViewfinder({ ref, isTorchOn, onReady, onError }: ViewfinderProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraRef.current?.takePictureAsync();
      if (!picture) throw new Error('takePictureAsync returned no picture');
      return prepareScanPhoto(picture.uri);
    },
  }));
  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      enableTorch={isTorchOn}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const expoCamera: Camera = {
  getPermission: async () => convertPermission(await CameraPermissions.getCameraPermissionsAsync()),
  requestPermission: async () =>
    convertPermission(await CameraPermissions.requestCameraPermissionsAsync()),
  Viewfinder: ExpoViewfinder,
};
