import type { DayPlan, Walk } from '@contract/walks';

/** A day plan with enough stops to be walked. It exists only on the phone. */
export type PlannedWalk = DayPlan & { walk: Walk };

export function isPlannedWalkId(walkId: string): boolean {
  return walkId.startsWith('plan-');
}
