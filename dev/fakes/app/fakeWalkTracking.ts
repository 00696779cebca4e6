import type { PositionFix } from '@/domain/arrival';
import type { FixListener, WalkTracking } from '@/services/walkTracking';

export type FakeWalkTracking = WalkTracking & {
  isTracking: boolean;
  /** Delivers `fix` if tracking is on. */
  emitFix: (fix: PositionFix) => Promise<void>;
};

export function createFakeWalkTracking(): FakeWalkTracking {
  let fixListener: FixListener | undefined;
  const tracking: FakeWalkTracking = {
    isTracking: false,
    async startTracking(listener) {
      fixListener = listener;
      tracking.isTracking = true;
    },
    async stopTracking() {
      fixListener = undefined;
      tracking.isTracking = false;
    },
    emitFix: async (fix) => fixListener?.(fix),
  };
  return tracking;
}
