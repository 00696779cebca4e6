import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Circle, G, Polyline, Svg } from 'react-native-svg';

import { COLORS } from '@/design-system/tokens';
import { type MapCamera, projectPosition, type Size } from '@/domain/mapCamera';
import { LINE_STYLES, type MapLine, type MapPin, type MapProps } from '@/services/mapProps';
import type { Position } from '@contract/common';

import { StreetPattern } from './StreetPattern';
import { useMovableCamera } from './useMovableCamera';

const PIN_IMAGE_STYLE = { width: 48, height: 48 };

/** The blue of the position marker that phones draw. */
const USER_POSITION_COLOR = '#4C8DFF';

/** Returns the x and y offsets of `position` from the centre of the map. */
function getOffsets(position: Position, { center, zoom }: MapCamera): [number, number] {
  const point = projectPosition(position, zoom);
  const centerPoint = projectPosition(center, zoom);
  return [point.x - centerPoint.x, point.y - centerPoint.y];
}

type LinesProps = { lines: MapLine[]; camera: MapCamera };

function Lines({ lines, camera }: LinesProps): ReactNode {
  return lines
    .map((line) => ({ ...line, ...LINE_STYLES[line.kind] }))
    .sort((first, second) => first.zIndex - second.zIndex)
    .map(({ id, positions, color, width, dashPattern }) => (
      <Polyline
        key={id}
        points={positions.map((position) => getOffsets(position, camera)).join(' ')}
        fill="none"
        stroke={color}
        strokeWidth={width}
        strokeDasharray={dashPattern}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    ));
}

type UserMarkerProps = { position: Position; camera: MapCamera };

function UserMarker({ position, camera }: UserMarkerProps): ReactNode {
  const [x, y] = getOffsets(position, camera);
  return (
    <G fill={USER_POSITION_COLOR}>
      <Circle cx={x} cy={y} r={20} fillOpacity={0.2} />
      <Circle cx={x} cy={y} r={7} stroke={COLORS.primary} strokeWidth={2.5} />
    </G>
  );
}

type PinProps = { pin: MapPin; camera: MapCamera; onPress: MapProps['onPinPress'] };

function Pin({ pin, camera, onPress }: PinProps): ReactNode {
  // A transform, unlike `left`, is not mirrored under a right-to-left layout.
  const [translateX, translateY] = getOffsets(pin.position, camera);
  return (
    <Pressable
      testID="map-pin"
      accessibilityRole={onPress ? 'button' : 'image'}
      accessibilityLabel={pin.accessibilityLabel}
      className="absolute"
      style={{ zIndex: pin.isOnTop ? 1 : 0, transform: [{ translateX }, { translateY }] }}
      onPress={() => onPress?.(pin.id)}
    >
      <Image source={pin.image} draggable={false} style={PIN_IMAGE_STYLE} />
    </Pressable>
  );
}

/** Draws the pins and lines of the real map over a generated pattern. It needs no key or network. */
export function SchematicMap({
  camera: targetCamera,
  pins,
  lines = [],
  userPosition,
  onCameraChange,
  onPinPress,
  onBackgroundPress,
}: MapProps): ReactNode {
  const { camera, gesture, isDragging, wheelProps } = useMovableCamera(
    targetCamera,
    onCameraChange,
  );
  const [size, setSize] = useState<Size>({ width: 1, height: 1 });
  const { width, height } = size;
  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="map"
        collapsable={false}
        className="absolute inset-0 items-center justify-center overflow-hidden bg-background"
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        {...wheelProps}
      >
        <Pressable
          testID="map-background"
          accessible={false}
          className="absolute inset-0"
          onPress={isDragging ? undefined : onBackgroundPress}
        >
          <Svg
            width={width}
            height={height}
            viewBox={[-width / 2, -height / 2, width, height].join(' ')}
          >
            <StreetPattern camera={camera} size={size} />
            <Lines lines={lines} camera={camera} />
            {userPosition && <UserMarker position={userPosition} camera={camera} />}
          </Svg>
        </Pressable>
        {pins.map((pin) => (
          <Pin
            key={pin.id}
            pin={pin}
            camera={camera}
            onPress={isDragging ? undefined : onPinPress}
          />
        ))}
      </View>
    </GestureDetector>
  );
}
