import type { Camera } from '@/services/camera';

export type FakeCamera = Camera;

export function createFakeCamera(): FakeCamera {
  return {};
}
