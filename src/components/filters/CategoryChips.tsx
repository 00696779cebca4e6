import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { PillChip } from '@/design-system/PillChip';
import { formatMessage } from '@/i18n/formatMessage';
import { useFilterStore } from '@/store/filterStore';

const CHIP_CATEGORIES = [
  undefined,
  'landmark',
  'restaurant',
  'cafe',
  'market',
  'event',
  'walk',
] as const;

export function CategoryChips(): ReactNode {
  const selectedCategory = useFilterStore((filters) => filters.category);
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-margin"
      >
        {CHIP_CATEGORIES.map((category) => (
          <PillChip
            key={category ?? 'all'}
            label={formatMessage(`discover.chips.${category ?? 'all'}`)}
            isSelected={category === selectedCategory}
            onPress={() => useFilterStore.setState({ category })}
          />
        ))}
      </ScrollView>
    </View>
  );
}
