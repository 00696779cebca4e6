import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { PillChip } from '@/design-system/PillChip';
import { formatMessage } from '@/i18n/formatMessage';

const CITY_STARTERS = ['coffee', 'stepFree', 'vegetarian', 'events', 'transport'] as const;
const PLACE_STARTERS = ['highlights', 'hours', 'food'] as const;

type StarterChipsProps = {
  isAboutPlace: boolean;
  isDisabled: boolean;
  onSelect: (question: string) => void;
};

export function StarterChips({ isAboutPlace, isDisabled, onSelect }: StarterChipsProps): ReactNode {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow gap-2 px-margin"
      >
        {(isAboutPlace ? PLACE_STARTERS : CITY_STARTERS).map((starter) => (
          <PillChip
            key={starter}
            label={formatMessage(`ask.starters.${starter}.label`)}
            isDisabled={isDisabled}
            onPress={() => onSelect(formatMessage(`ask.starters.${starter}.question`))}
          />
        ))}
      </ScrollView>
    </View>
  );
}
