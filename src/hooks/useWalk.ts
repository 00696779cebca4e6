import { type RecordResult, useRecord } from '@/api/recordQueries';
import { WALK_SOURCE } from '@/api/recordSources';
import { readLocalizedPlan } from '@/database/localizedPlan';
import { isPlannedWalkId, type PlannedWalk } from '@/domain/plannedWalk';
import type { Walk } from '@contract/walks';

import { useLocalQuery } from './localData';

type WalkResult = RecordResult<Walk> & {
  /** For a planned walk, its plan, or null if this phone does not have it. */
  plan?: PlannedWalk | null;
};

/** Loads a published walk as `useRecord` does, and a planned walk from SQLite alone. */
export function useWalk(walkId: string, { canRequest = true } = {}): WalkResult {
  const isPlanned = isPlannedWalkId(walkId);
  const record = useRecord(WALK_SOURCE, walkId, { canRequest: canRequest && !isPlanned });
  const planQuery = useLocalQuery(['plannedWalk', walkId], (database) =>
    readLocalizedPlan(database, walkId),
  );
  if (!isPlanned) return record;
  return {
    value: planQuery.data?.walk,
    plan: planQuery.data,
    error: planQuery.error,
    retry: () => void planQuery.refetch(),
  };
}
