import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { fitCamera, panCamera, type Size } from '@/domain/mapCamera';
import type { MapProps } from '@/services/mapProps';
import { useServices } from '@/services/servicesContext';
import { useLocationStore } from '@/store/locationStore';
import type { Position } from '@contract/common';

import { useStableCamera } from './useStableCamera';

const FRAME_PADDING = 36;
const MAX_ROUTE_ZOOM = 17.5;

type RouteMapProps = Pick<MapProps, 'pins' | 'lines'> & {
  /** The camera moves to show all of these, whenever their extent changes. */
  framedPositions: Position[];
  /** The height of controls that overlay the top of the map. */
  coveredTopHeight?: number;
};

/** Fills its parent. */
export function RouteMap({
  pins,
  lines,
  framedPositions,
  coveredTopHeight = 0,
}: RouteMapProps): ReactNode {
  const { MapView } = useServices().maps;
  const userPosition = useLocationStore((location) => location.position);
  const { width } = useWindowDimensions();
  const [size, setSize] = useState<Size>({ width, height: width });

  const frameSize = {
    width: size.width - 2 * FRAME_PADDING,
    height: size.height - 2 * FRAME_PADDING - coveredTopHeight,
  };
  const frameCamera = fitCamera(framedPositions, frameSize, MAX_ROUTE_ZOOM);
  const camera = useStableCamera(panCamera(frameCamera, 0, -coveredTopHeight / 2));

  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <MapView camera={camera} pins={pins} lines={lines} userPosition={userPosition} />
    </View>
  );
}
