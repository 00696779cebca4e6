import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { type PlanResponse, requestDayPlan } from '@/api/requestDayPlan';
import { createPlanRequest, type PlanOptions } from '@/domain/planOptions';
import { useServices } from '@/services/servicesContext';
import { recordUsage } from '@/store/usageStore';
import type { Place } from '@contract/places';

export type PlanInput = { places: Place[]; options: PlanOptions };

/** A mutation, because each response is a new walk and must not be replaced by a refetch. */
export function useDayPlan(): UseMutationResult<PlanResponse, Error, PlanInput> {
  const { guideApi } = useServices();
  return useMutation({
    mutationFn: ({ places, options }: PlanInput) =>
      requestDayPlan(guideApi, createPlanRequest(places, options, new Date())),
    onSuccess({ plan }) {
      if (plan.walk) recordUsage('dayPlanned');
    },
  });
}
