import type { ComponentProps, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import type { PlanResponse } from '@/api/requestDayPlan';
import { PillButton } from '@/design-system/PillButton';
import { Skeleton, SkeletonBlock } from '@/design-system/Skeleton';
import { StatusMessage } from '@/design-system/StatusMessage';
import { Typography } from '@/design-system/Typography';
import { formatMessage } from '@/i18n/formatMessage';

import { PlanInputChips } from './PlanInputChips';
import { PlanSummary } from './PlanSummary';
import { PlanTimeline } from './PlanTimeline';
import { SavePlanButton } from './SavePlanButton';
import { SharePlanButton } from './SharePlanButton';
import { SkippedSection } from './SkippedSection';
import { RequestFailure } from '../feedback/RequestFailure';
import { StackPage } from '../navigation/StackPage';

function PlanSkeleton(): ReactNode {
  return (
    <Skeleton accessibilityLabel={formatMessage('plan.planning')}>
      <SkeletonBlock className="mt-4 h-10 w-2/3" />
      <SkeletonBlock className="h-6 w-5/6" />
      <SkeletonBlock className="h-60" />
      <SkeletonBlock className="h-20" />
      <SkeletonBlock className="h-20" />
    </Skeleton>
  );
}

type PlanResultPageProps = ComponentProps<typeof PlanInputChips> & {
  /** With neither `response` nor `error`, the request is pending. */
  response: PlanResponse | undefined;
  error: Error | null;
  onRetry: () => void;
};

export function PlanResultPage({
  response,
  error,
  onRetry,
  ...chipProps
}: PlanResultPageProps): ReactNode {
  const { places, options } = chipProps.input;
  const plan = response?.plan.walk && { ...response.plan, walk: response.plan.walk };
  return (
    <StackPage
      title={formatMessage('plan.title')}
      actions={plan && <SharePlanButton plan={plan} />}
      footer={plan && <SavePlanButton plan={plan} />}
    >
      <ScrollView contentContainerClassName="px-margin pb-6">
        <PlanInputChips {...chipProps} />
        {!response && !error && <PlanSkeleton />}
        {error && <RequestFailure error={error} onRetry={onRetry} />}
        {response && !plan && (
          <StatusMessage
            icon="calendar"
            title={formatMessage('plan.empty.title')}
            description={formatMessage('plan.empty.description')}
          >
            <PillButton
              label={formatMessage('plan.options.change')}
              onPress={chipProps.onChangeOptions}
            />
          </StatusMessage>
        )}
        {plan && <PlanSummary plan={plan} requestedCount={places.length} />}
        {plan && <PlanTimeline plan={plan} />}
        {response && (
          <SkippedSection
            response={response}
            requestedPlaces={places}
            isStepFree={options.isStepFree}
          />
        )}
        {plan && (
          <Typography variant="caption" color="secondary" className="mt-4">
            {formatMessage('directions.credit')}
          </Typography>
        )}
      </ScrollView>
    </StackPage>
  );
}
