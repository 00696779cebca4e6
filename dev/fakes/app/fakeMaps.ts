import type { Maps } from '@/services/maps';

import { SchematicMap } from './map/SchematicMap';

export type FakeMaps = Maps;

export function createFakeMaps(): FakeMaps {
  return { MapView: SchematicMap };
}
