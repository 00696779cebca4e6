import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PillChip } from '@/design-system/PillChip';
import { describeStartDate, describeStartTime, getCityTime } from '@/domain/planOptions';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { joinDetails } from '@/i18n/bidirectionalText';
import { formatMessage } from '@/i18n/formatMessage';

import type { PlanInput } from './useDayPlan';

type PlanInputChipsProps = {
  input: PlanInput;
  onChangeOptions: () => void;
  onChangePlaces: () => void;
};

/** What the plan was made from. Each chip leads back to its choice. */
export function PlanInputChips({
  input: { options, places },
  onChangeOptions,
  onChangePlaces,
}: PlanInputChipsProps): ReactNode {
  const cityNow = getCityTime(useCurrentMinute(), places[0]);
  const startText = joinDetails([
    describeStartDate(options, cityNow),
    describeStartTime(options, cityNow),
  ]);
  const placeCountText = formatMessage('common.placeCount', { count: places.length });
  return (
    <View className="flex-row flex-wrap gap-2">
      <PillChip
        icon="calendar"
        label={startText}
        accessibilityLabel={formatMessage('plan.options.changeLabel', { summary: startText })}
        onPress={onChangeOptions}
      />
      <PillChip
        icon="map-pin"
        label={placeCountText}
        accessibilityLabel={formatMessage('plan.options.changePlacesLabel', {
          summary: placeCountText,
        })}
        onPress={onChangePlaces}
      />
    </View>
  );
}
