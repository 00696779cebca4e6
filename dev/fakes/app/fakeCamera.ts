import { useEffect, useImperativeHandle } from 'react';

import type { Camera, CameraPermission, ViewfinderProps } from '@/services/camera';
import type { ScanPhoto } from '@/services/scanPhoto';

export const CAMERA_PHOTO: ScanPhoto = {
  uri: 'file:///cache/camera.jpg',
  imageBase64: btoa('camera image'),
  thumbnailBase64: btoa('camera thumbnail'),
};

export type FakeCamera = Camera & {
  permission: CameraPermission;
  /** What the user answers when asked for the permission. */
  promptAnswer: CameraPermission;
  /** While false, the viewfinder reports an error instead of becoming ready. */
  isAvailable: boolean;
  /** The state of the mounted viewfinder, or null while there is none. */
  viewfinderState: { isTorchOn: boolean } | null;
};

export function createFakeCamera(): FakeCamera {
  function Viewfinder({ ref, isTorchOn, onReady, onError }: ViewfinderProps): null {
    useImperativeHandle(ref, () => ({ takePhoto: async () => CAMERA_PHOTO }));
    useEffect(() => (camera.isAvailable ? onReady() : onError()), [onReady, onError]);
    useEffect(() => {
      camera.viewfinderState = { isTorchOn };
      return () => {
        camera.viewfinderState = null;
      };
    }, [isTorchOn]);
    return null;
  }

  const camera: FakeCamera = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    isAvailable: true,
    viewfinderState: null,
    getPermission: async () => camera.permission,
    requestPermission: async () => (camera.permission = camera.promptAnswer),
    Viewfinder,
  };
  return camera;
}
