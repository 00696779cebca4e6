import { type ReactNode, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import {
  clampNumber,
  fitCamera,
  getSearchBounds,
  type MapCamera,
  MAX_ZOOM,
  type Size,
} from '@/domain/mapCamera';
import { areColocated, clusterItems, getItemKey, type MapItem } from '@/domain/mapItems';
import { useRequestPosition } from '@/hooks/useRequestPosition';
import { useServices } from '@/services/servicesContext';
import { useLocationStore } from '@/store/locationStore';

import { createClusterPin } from './itemPins';
import { MapControls } from './MapControls';
import { useStableCamera } from './useStableCamera';
import { useViewportItems } from './useViewportItems';

export const NEAR_ME_ZOOM = 16;

/** Returns the part of the window in which pins are clear of the edges and the controls. */
export function getFrameSize({ width, height }: Size): Size {
  return { width: width * 0.7, height: height * 0.4 };
}

type ItemMapProps = {
  /** Applies until a cluster or Near me sets another camera. */
  defaultCamera: MapCamera;
};

/** The clustered pins of the viewport, and the controls over them. */
export function ItemMap({ defaultCamera }: ItemMapProps): ReactNode {
  const { MapView } = useServices().maps;
  const windowSize = useWindowDimensions();
  const userPosition = useLocationStore((location) => location.position);
  const requestPosition = useRequestPosition();
  const stableDefaultCamera = useStableCamera(defaultCamera);
  const [targetCamera, setTargetCamera] = useState<MapCamera>();
  const [visibleCamera, setVisibleCamera] = useState(defaultCamera);
  const [selectedKeys, setSelectedKeys] = useState<string[]>([]);

  const viewport = useViewportItems(getSearchBounds(visibleCamera, windowSize));
  const zoom = Math.round(visibleCamera.zoom);
  const clusters = useMemo(() => clusterItems(viewport.items, zoom), [viewport.items, zoom]);

  function zoomToItems(items: MapItem[]): void {
    // At street level, two more levels usually separate the pins and keep their surroundings in view.
    const maxZoom = clampNumber(zoom + 2, NEAR_ME_ZOOM, MAX_ZOOM);
    const camera = fitCamera(items, getFrameSize(windowSize), maxZoom);
    setTargetCamera({ ...camera, zoom: Math.max(camera.zoom, zoom + 1) });
  }

  function openPin(pinId: string): void {
    const items = clusters.find(([firstItem]) => getItemKey(firstItem) === pinId) ?? [];
    const canSeparate = zoom < MAX_ZOOM && !areColocated(items);
    setSelectedKeys(canSeparate ? [] : items.map(getItemKey));
    if (canSeparate) zoomToItems(items);
  }

  async function showNearMe(): Promise<void> {
    const position = await requestPosition();
    if (position) setTargetCamera({ center: position, zoom: NEAR_ME_ZOOM });
  }

  return (
    <View className="flex-1 bg-background">
      <MapView
        camera={targetCamera ?? stableDefaultCamera}
        pins={clusters.map((cluster) => createClusterPin(cluster, selectedKeys))}
        userPosition={userPosition}
        onCameraChange={setVisibleCamera}
        onPinPress={openPin}
        onBackgroundPress={() => setSelectedKeys([])}
      />
      <MapControls
        viewport={viewport}
        selectedItems={viewport.items.filter((item) => selectedKeys.includes(getItemKey(item)))}
        onNearMe={showNearMe}
        onClosePreview={() => setSelectedKeys([])}
      />
    </View>
  );
}
