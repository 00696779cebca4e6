import { MIN_STOP_COUNT } from '@contract/limits';
import type { DayPlan, PlanRequest } from '@contract/walks';

import type { GuideApi } from './guideApi';
import { isNotFoundError } from './requestError';

/** `unlistedPlaceIds` are saved places that the server no longer has. */
export type PlanResponse = { plan: DayPlan; unlistedPlaceIds: string[] };

const EMPTY_PLAN: DayPlan = { walk: null, visits: [], skipped: [] };

async function findUnlistedPlaceIds(
  guideApi: GuideApi,
  { placeIds, lang }: PlanRequest,
): Promise<string[]> {
  const results = await Promise.allSettled(placeIds.map((id) => guideApi.getPlace(id, lang)));
  return results.flatMap((result, index) =>
    result.status === 'rejected' && isNotFoundError(result.reason) ? [placeIds[index]] : [],
  );
}

/** One unknown place fails the whole request with a 404, so the day is then planned without it. */
export async function requestDayPlan(
  guideApi: GuideApi,
  request: PlanRequest,
): Promise<PlanResponse> {
  try {
    return { plan: await guideApi.planDay(request), unlistedPlaceIds: [] };
  } catch (error) {
    if (!isNotFoundError(error)) throw error;
  }
  const unlistedPlaceIds = await findUnlistedPlaceIds(guideApi, request);
  const placeIds = request.placeIds.filter((id) => !unlistedPlaceIds.includes(id));
  const plan =
    placeIds.length < MIN_STOP_COUNT
      ? EMPTY_PLAN
      : await guideApi.planDay({ ...request, placeIds });
  return { plan, unlistedPlaceIds };
}
