import type { Position } from '@contract/common';
import { calculateDistanceMeters } from '@contract/distance';

import type { Leg } from './routePlanner';

export const WALKING_SPEED_KMH = 4.8;

export function createLeg(distanceMeters: number): Leg {
  return {
    distanceMeters: Math.round(distanceMeters),
    durationSeconds: Math.round((distanceMeters * 3.6) / WALKING_SPEED_KMH),
  };
}

/** Returns the straight-line leg, which is what the app shows where there is no route. */
export function estimateLeg(from: Position, to: Position): Leg {
  return createLeg(calculateDistanceMeters(from, to));
}
