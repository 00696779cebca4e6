import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, {
  type Camera,
  type LatLng,
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
} from 'react-native-maps';

import { type MapCamera, MAX_ZOOM, MIN_ZOOM } from '@/domain/mapCamera';
import type { Position } from '@contract/common';

import { DARK_MAP_STYLE } from './darkStyle';
import { LINE_STYLES, type MapProps } from '../mapProps';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const CAMERA_ANIMATION_MS = 350;

function convertPosition({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng };
}

function convertCamera({ center, zoom }: MapCamera): Camera {
  return { center: convertPosition(center), zoom, heading: 0, pitch: 0 };
}

/** On iOS, `image` creates a view marker. On Android, `icon` is ignored. */
function getImageProps(image: number): { icon: number } | { image: number } {
  return Platform.OS === 'ios' ? { icon: image } : { image };
}

export function GoogleMap({
  camera,
  pins,
  lines = [],
  userPosition,
  onCameraChange,
  onPinPress,
  onBackgroundPress,
}: MapProps): ReactNode {
  const mapRef = useRef<MapView>(null);
  const [initialCamera] = useState(() => convertCamera(camera));
  const [isReady, setIsReady] = useState(false);

  // The native map drops a command that arrives before it is ready.
  useEffect(() => {
    if (!isReady) return;
    mapRef.current?.animateCamera(convertCamera(camera), { duration: CAMERA_ANIMATION_MS });
  }, [camera, isReady]);

  async function reportCamera(): Promise<void> {
    // getCamera rejects if the map is unmounted meanwhile.
    const nativeCamera = await mapRef.current?.getCamera().catch(() => undefined);
    if (nativeCamera?.zoom === undefined) return;
    const { center, zoom } = nativeCamera;
    onCameraChange?.({ center: { lat: center.latitude, lng: center.longitude }, zoom });
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={DARK_MAP_STYLE}
      userInterfaceStyle="dark"
      initialCamera={initialCamera}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      showsUserLocation={userPosition !== null}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={onCameraChange && reportCamera}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onBackgroundPress?.();
      }}
    >
      {lines.map(({ id, kind, positions }) => (
        <Polyline
          key={`${id}/${kind}`}
          coordinates={positions.map(convertPosition)}
          strokeColor={LINE_STYLES[kind].color}
          strokeWidth={LINE_STYLES[kind].width}
          lineDashPattern={LINE_STYLES[kind].dashPattern}
          zIndex={LINE_STYLES[kind].zIndex}
        />
      ))}
      {pins.map((pin) => (
        <Marker
          key={pin.id}
          coordinate={convertPosition(pin.position)}
          {...getImageProps(pin.image)}
          anchor={CENTER_ANCHOR}
          zIndex={pin.isOnTop ? 1 : 0}
          tracksViewChanges={false}
          accessibilityLabel={pin.accessibilityLabel}
          stopPropagation
          onPress={() => onPinPress?.(pin.id)}
        />
      ))}
    </MapView>
  );
}
