import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { RoundButton } from '@/design-system/RoundButton';
import { Tappable } from '@/design-system/Tappable';
import { Typography } from '@/design-system/Typography';
import type { SavedItem } from '@/domain/collections';
import { joinDetails } from '@/i18n/bidirectionalText';
import { formatMessage } from '@/i18n/formatMessage';

import { listItemMoves } from './itemMoves';
import { DRAG_DELAY_MS } from './useDragProps';
import { Thumbnail } from '../photo/Thumbnail';

type SavedItemRowProps = {
  item: SavedItem;
  index: number;
  itemCount: number;
  onMove: (fromIndex: number, toIndex: number) => void;
  onOpenMenu: (item: SavedItem, index: number) => void;
};

export const SavedItemRow = memo(function SavedItemRow({
  item,
  index,
  itemCount,
  onMove,
  onOpenMenu,
}: SavedItemRowProps): ReactNode {
  const startDrag = useReorderableDrag();
  const moves = listItemMoves(index, itemCount);
  return (
    <View className="flex-row items-center gap-1 bg-background px-margin">
      <Tappable
        className="flex-1 flex-row items-center gap-3 py-2"
        accessibilityActions={moves.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) => {
          const move = moves.find(({ name }) => name === nativeEvent.actionName);
          if (move) onMove(index, move.toIndex);
        }}
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={startDrag}
        onPress={() => router.navigate(`/place/${item.placeId}`)}
      >
        <Thumbnail url={item.photo} category={item.category} size={64} />
        <View className="flex-1">
          <Typography testID="saved-item-name" variant="bodyStrong" numberOfLines={2}>
            {item.name}
          </Typography>
          <Typography variant="caption" color="secondary">
            {joinDetails([formatMessage(`common.categories.${item.category}`), item.cityName])}
          </Typography>
          {item.note !== '' && (
            <Typography variant="caption" color="accent">
              {item.note}
            </Typography>
          )}
        </View>
      </Tappable>
      <RoundButton
        icon="more-horizontal"
        variant="plain"
        accessibilityLabel={formatMessage('saved.item.options', { name: item.name })}
        onPress={() => onOpenMenu(item, index)}
      />
    </View>
  );
});
