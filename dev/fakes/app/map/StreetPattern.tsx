import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { COLORS } from '@/design-system/tokens';
import { type MapCamera, projectPosition, type Size } from '@/domain/mapCamera';

const BLOCK_SIZE = 40;
const MAIN_STREET_INTERVAL = 5;

/** Covers the largest displacement of a junction, in blocks. */
const OVERSCAN_BLOCK_COUNT = 3;

/** Returns a pseudo-random number in [0, 1) that depends only on the arguments. */
function hashCell(column: number, row: number, salt: number): number {
  return Math.abs(Math.sin(column * 127.1 + row * 311.7 + salt * 74.7) * 43_758.5) % 1;
}

function listGridIndexes(center: number, length: number): number[] {
  const firstIndex = Math.floor((center - length / 2) / BLOCK_SIZE) - OVERSCAN_BLOCK_COUNT;
  const count = Math.ceil(length / BLOCK_SIZE) + 2 * OVERSCAN_BLOCK_COUNT;
  return Array.from({ length: count }, (_value, offset) => firstIndex + offset);
}

type StreetPaths = { parks: string; sideStreets: string; mainStreets: string };

function createStreetPaths(camera: MapCamera, size: Size): StreetPaths {
  const gridZoom = Math.round(camera.zoom);
  const scale = 2 ** (camera.zoom - gridZoom);
  const center = projectPosition(camera.center, gridZoom);

  function formatJunction(column: number, row: number): string {
    const x = column + 1.3 * Math.sin(row / 4.3 + column / 9) + 0.3 * hashCell(column, row, 0);
    const y = row + 1.3 * Math.sin(column / 3.7 - row / 11) + 0.3 * hashCell(column, row, 1);
    const offsets = [x * BLOCK_SIZE - center.x, y * BLOCK_SIZE - center.y];
    return offsets.map((offset) => (offset * scale).toFixed(1)).join(' ');
  }

  const paths = { parks: '', sideStreets: '', mainStreets: '' };
  for (const column of listGridIndexes(center.x, size.width / scale)) {
    for (const row of listGridIndexes(center.y, size.height / scale)) {
      const start = formatJunction(column, row);
      const east = formatJunction(column + 1, row);
      const south = formatJunction(column, row + 1);
      if (row % MAIN_STREET_INTERVAL === 0) paths.mainStreets += `M${start}L${east}`;
      else if (hashCell(column, row, 2) < 0.8) paths.sideStreets += `M${start}L${east}`;
      if (column % MAIN_STREET_INTERVAL === 0) paths.mainStreets += `M${start}L${south}`;
      else if (hashCell(column, row, 3) < 0.7) paths.sideStreets += `M${start}L${south}`;
      if (hashCell(column, row, 4) < 0.05) {
        paths.parks += `M${start}L${east}L${formatJunction(column + 1, row + 1)}L${south}Z`;
      }
    }
  }
  return paths;
}

type StreetPatternProps = { camera: MapCamera; size: Size };

/** A generated pattern, not real streets, that moves with the camera. The origin is its centre. */
export function StreetPattern({ camera, size }: StreetPatternProps): ReactNode {
  const { parks, sideStreets, mainStreets } = createStreetPaths(camera, size);
  return (
    <G fill="none" strokeLinecap="round">
      <Path d={parks} fill={COLORS.walk} fillOpacity={0.06} />
      <Path d={sideStreets} stroke={COLORS.control} strokeWidth={1.25} />
      <Path d={mainStreets} stroke={COLORS.control} strokeWidth={4.5} />
    </G>
  );
}
