import type { WalkTracking } from '@/services/walkTracking';

export type FakeWalkTracking = WalkTracking;

export function createFakeWalkTracking(): FakeWalkTracking {
  return {};
}
