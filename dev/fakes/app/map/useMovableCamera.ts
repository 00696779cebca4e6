import { useEffect, useEffectEvent, useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import { clampNumber, type MapCamera, MAX_ZOOM, MIN_ZOOM, panCamera } from '@/domain/mapCamera';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { MapProps } from '@/services/mapProps';

/** The camera is reported once it has been still for this long. */
export const CAMERA_IDLE_MS = 120;

const WHEEL_PIXELS_PER_ZOOM_LEVEL = 240;

type MovableCamera = {
  camera: MapCamera;
  gesture: ComposedGesture;
  /** Stays set briefly after the release, because a browser then sends a click. */
  isDragging: boolean;
  wheelProps: { onWheel: (event: { deltaY: number }) => void };
};

/** Returns a camera that follows `targetCamera`, drags, pinches and the mouse wheel. */
export function useMovableCamera(
  targetCamera: MapCamera,
  onCameraChange: MapProps['onCameraChange'],
): MovableCamera {
  const [camera, setCamera] = useState(targetCamera);
  const [isDragging, setIsDragging] = useState(false);
  const [appliedTarget, setAppliedTarget] = useState(targetCamera);
  if (targetCamera !== appliedTarget) {
    setAppliedTarget(targetCamera);
    setCamera(targetCamera);
  }

  const idleCamera = useDebouncedValue(camera, CAMERA_IDLE_MS);
  const reportCamera = useEffectEvent((value: MapCamera) => onCameraChange?.(value));
  useEffect(() => reportCamera(idleCamera), [idleCamera]);

  function changeZoom(levelCount: number): void {
    setCamera(({ center, zoom }) => ({
      center,
      zoom: clampNumber(zoom + levelCount, MIN_ZOOM, MAX_ZOOM),
    }));
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .onStart(() => setIsDragging(true))
    .onEnd(() => setTimeout(() => setIsDragging(false), CAMERA_IDLE_MS))
    .onChange(({ changeX, changeY }) =>
      setCamera((current) => panCamera(current, -changeX, -changeY)),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => changeZoom(Math.log2(scaleChange)));
  return {
    camera,
    isDragging,
    gesture: Gesture.Simultaneous(pan, pinch),
    wheelProps: { onWheel: ({ deltaY }) => changeZoom(-deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL) },
  };
}
