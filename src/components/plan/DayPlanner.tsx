import { type ReactNode, useState } from 'react';

import { type CityPlaces, needsSelection } from '@/domain/planPlaces';

import { PlacePickerPage } from './PlacePickerPage';
import { PlanOptionsSheet } from './PlanOptionsSheet';
import { PlanResultPage } from './PlanResultPage';
import { useDayPlan } from './useDayPlan';
import { usePlanForm } from './usePlanForm';

type DayPlannerProps = { cities: CityPlaces[] };

/** Shows the places to choose from until a plan is requested, and from then on that plan. */
export function DayPlanner({ cities }: DayPlannerProps): ReactNode {
  const form = usePlanForm(cities);
  const {
    variables: input,
    data: response,
    error,
    mutate: planDay,
    reset: discardPlan,
  } = useDayPlan();
  const [isSheetOpen, setIsSheetOpen] = useState(!needsSelection(cities));

  function submitForm(): void {
    setIsSheetOpen(false);
    planDay({ places: form.selectedPlaces, options: form.options });
  }

  return (
    <>
      {input ? (
        <PlanResultPage
          input={input}
          response={response}
          error={error}
          onRetry={() => planDay(input)}
          onChangeOptions={() => setIsSheetOpen(true)}
          onChangePlaces={discardPlan}
        />
      ) : (
        <PlacePickerPage form={form} onContinue={() => setIsSheetOpen(true)} />
      )}
      <PlanOptionsSheet
        form={form}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSubmit={submitForm}
      />
    </>
  );
}
