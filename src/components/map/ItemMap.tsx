import { type ReactNode, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { fitCamera, getSearchBounds, type MapCamera, MAX_ZOOM } from '@/domain/mapCamera';
import { areColocated, clusterItems, getItemKey, type MapItem } from '@/domain/mapItems';
import { useRequestPosition } from '@/hooks/useRequestPosition';
import { useServices } from '@/services/servicesContext';
import { useLocationStore } from '@/store/locationStore';

import { createClusterPin, getClusterId } from './itemPins';
import { MapControls } from './MapControls';
import { useViewportItems } from './useViewportItems';

export const NEAR_ME_ZOOM = 16;

type ItemMapProps = { initialCamera: MapCamera };

/** The clustered pins of the viewport, and the controls over them. */
export function ItemMap({ initialCamera }: ItemMapProps): ReactNode {
  const { MapView } = useServices().maps;
  const windowSize = useWindowDimensions();
  const userPosition = useLocationStore((location) => location.position);
  const requestPosition = useRequestPosition();
  const [targetCamera, setTargetCamera] = useState(initialCamera);
  const [visibleCamera, setVisibleCamera] = useState(initialCamera);
  const [selectedKeys, setSelectedKeys] = useState<string[]>([]);

  const viewport = useViewportItems(getSearchBounds(visibleCamera, windowSize));
  const zoom = Math.round(visibleCamera.zoom);
  const clusters = useMemo(() => clusterItems(viewport.items, zoom), [viewport.items, zoom]);

  function zoomToItems(items: MapItem[]): void {
    const frameSize = { width: windowSize.width * 0.6, height: windowSize.height * 0.4 };
    const camera = fitCamera(items, frameSize, MAX_ZOOM);
    setTargetCamera({ ...camera, zoom: Math.max(camera.zoom, zoom + 1) });
  }

  function openPin(pinId: string): void {
    const items = clusters.find((cluster) => getClusterId(cluster) === pinId)?.items ?? [];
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
        camera={targetCamera}
        pins={clusters.map((cluster) =>
          createClusterPin(cluster, selectedKeys.includes(getClusterId(cluster))),
        )}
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
