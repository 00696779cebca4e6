import type { ReactNode } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { getItemKey, type MapItem } from '@/domain/mapItems';

import { ItemCard } from '../item/ItemCard';

const MAX_HEIGHT_FRACTION = 0.36;

type PreviewCardsProps = { items: MapItem[] };

/** The cards of the selected pin: one, or all of the items that share its position. */
export function PreviewCards({ items }: PreviewCardsProps): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <View
      className="mx-3 mb-2 shrink overflow-hidden rounded-card"
      style={{ maxHeight: height * MAX_HEIGHT_FRACTION }}
    >
      <FlatList
        data={items}
        keyExtractor={getItemKey}
        renderItem={({ item }) => <ItemCard item={item} isCompact />}
        alwaysBounceVertical={false}
        contentContainerClassName="gap-1.5"
      />
    </View>
  );
}
