import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PillChip } from '@/design-system/PillChip';
import { type CityTime, hasTimePassed } from '@/domain/planOptions';
import { formatMessage } from '@/i18n/formatMessage';
import { formatClockMinutes } from '@contract/openState';

/** Each half hour from 05:00 to 22:30. */
const START_MINUTES = Array.from({ length: 36 }, (_minute, index) => 5 * 60 + index * 30);

type StartTimePickerProps = {
  cityNow: CityTime;
  selectedTime: CityTime;
  onSelect: (minute: number) => void;
};

/** For today, Now takes the position of the times that have passed. */
export function StartTimePicker({
  cityNow,
  selectedTime,
  onSelect,
}: StartTimePickerProps): ReactNode {
  const { date } = selectedTime;
  const hasDayBegun = hasTimePassed({ date, minute: 0 }, cityNow);
  const minutes = START_MINUTES.filter((minute) => !hasTimePassed({ date, minute }, cityNow));
  return (
    <View className="flex-row flex-wrap justify-center gap-2 pt-2">
      {hasDayBegun && (
        <PillChip
          label={formatMessage('plan.options.now')}
          isSelected={hasTimePassed(selectedTime, cityNow)}
          onPress={() => onSelect(cityNow.minute)}
        />
      )}
      {minutes.map((minute) => (
        <PillChip
          key={minute}
          label={formatClockMinutes(minute)}
          isSelected={minute === selectedTime.minute}
          onPress={() => onSelect(minute)}
        />
      ))}
    </View>
  );
}
