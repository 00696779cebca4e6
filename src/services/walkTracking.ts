export type WalkTracking = Record<never, never>;

export const expoWalkTracking: WalkTracking = {};
