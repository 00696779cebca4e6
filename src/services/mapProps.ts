import { COLORS } from '@/design-system/tokens';
import type { MapCamera } from '@/domain/mapCamera';
import type { Position } from '@contract/common';

export type MapPin = {
  /** A pin that keeps its ID between renders keeps its marker. */
  id: string;
  position: Position;
  /** A bundled image, drawn with its centre at `position`. */
  image: number;
  accessibilityLabel: string;
  isOnTop?: boolean;
};

type LineStyle = { color: string; width: number; zIndex: number; dashPattern?: number[] };

/** `straight` joins two positions that have no route; `inactive` is a leg that is not being walked. */
export type MapLine = {
  id: string;
  kind: 'route' | 'straight' | 'inactive';
  positions: Position[];
};

export const LINE_STYLES: Record<MapLine['kind'], LineStyle> = {
  inactive: { color: COLORS.outline, width: 3, zIndex: 0 },
  straight: { color: COLORS.secondary, width: 2, zIndex: 1, dashPattern: [6, 8] },
  route: { color: COLORS.walk, width: 5, zIndex: 2 },
};

export type MapProps = {
  /** The map moves to each new `camera` object. In between, the user moves it freely. */
  camera: MapCamera;
  pins: MapPin[];
  lines?: MapLine[];
  userPosition: Position | null;
  /** Called when a movement ends, whether the user or `camera` caused it. */
  onCameraChange?: (camera: MapCamera) => void;
  onPinPress?: (pinId: string) => void;
  onBackgroundPress?: () => void;
};
