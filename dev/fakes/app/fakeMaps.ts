import type { Maps } from '@/services/maps';

export type FakeMaps = Maps;

export function createFakeMaps(): FakeMaps {
  return {};
}
