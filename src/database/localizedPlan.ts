import type { PlannedWalk } from '@/domain/plannedWalk';
import { createTimeline, formatPlanDate, formatTimeSpan } from '@/domain/planTimeline';
import { isolateText, joinDetails } from '@/i18n/bidirectionalText';
import { formatMessage, getLanguage } from '@/i18n/formatMessage';
import type { Place } from '@contract/places';

import { listPlannedWalks, readPlannedWalk } from './plannedWalkRepository';
import type { SqlExecutor } from './sqlConnection';

/**
 * The server cannot send a plan again, so its title is composed here, and its stops take the texts
 * of any newer record in the current language. Their IDs and positions stay as planned.
 */
async function localizePlan(executor: SqlExecutor, plan: PlannedWalk): Promise<PlannedWalk> {
  const rows = await executor.getRows<{ json: string }>(
    `SELECT json FROM cached_records
     WHERE kind = 'place' AND language = ? AND id IN (SELECT value FROM json_each(?))`,
    [getLanguage(), JSON.stringify(plan.walk.stopPlaceIds)],
  );
  const places = rows.map(({ json }): Place => JSON.parse(json));
  const stops = plan.walk.stops.map((stop) => {
    const newerPlace = places.find(
      ({ id, fetchedAt }) => id === stop.id && fetchedAt >= stop.fetchedAt,
    );
    return { ...(newerPlace ?? stop), lat: stop.lat, lng: stop.lng };
  });
  const timeline = createTimeline(plan);
  const title = formatMessage('plan.walkTitle', { city: isolateText(stops[0].cityName) });
  const description = joinDetails([formatPlanDate(timeline), formatTimeSpan(timeline)]);
  return { ...plan, walk: { ...plan.walk, title, description, stops } };
}

export async function readLocalizedPlan(
  executor: SqlExecutor,
  walkId: string,
): Promise<PlannedWalk | null> {
  const plan = await readPlannedWalk(executor, walkId);
  return plan && localizePlan(executor, plan);
}

export async function listLocalizedPlans(executor: SqlExecutor): Promise<PlannedWalk[]> {
  const plans = await listPlannedWalks(executor);
  return Promise.all(plans.map((plan) => localizePlan(executor, plan)));
}
