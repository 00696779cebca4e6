import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { Skeleton, SkeletonBlock } from '@/design-system/Skeleton';
import type { SavedItem } from '@/domain/collections';
import { formatMessage } from '@/i18n/formatMessage';

import { SavedItemMenu } from './SavedItemMenu';
import { DRAG_DELAY_MS, SavedItemRow } from './SavedItemRow';
import { useOutdatedPlaceRefresh } from './useOutdatedPlaceRefresh';
import { useSavedItems } from './useSavedItems';
import { ReadFailure } from '../feedback/ReadFailure';

/** The pan starts just after a row's long press, which leaves scrolling and swipe-back alone. */
const PAN_DELAY_MS = DRAG_DELAY_MS + 20;

/** The height of the rendered rows, in screens. */
const WINDOW_SIZE = 7;

type MenuState = { item: SavedItem; index: number; isOpen: boolean };

type SavedItemListProps = { collectionId: string; header: ReactElement };

export function SavedItemList({ collectionId, header }: SavedItemListProps): ReactNode {
  const { items, isError, retry, moveItem } = useSavedItems(collectionId);
  const [panGesture] = useState(() => Gesture.Pan().activateAfterLongPress(PAN_DELAY_MS));
  const [menu, setMenu] = useState<MenuState | null>(null);
  const openMenu = useCallback(
    (item: SavedItem, index: number) => setMenu({ item, index, isOpen: true }),
    [],
  );
  useOutdatedPlaceRefresh(collectionId);

  if (isError) return <ReadFailure onRetry={retry} />;
  if (!items) {
    return (
      <View className="px-margin">
        <Skeleton accessibilityLabel={formatMessage('common.loading')}>
          <SkeletonBlock className="h-5 w-1/2" />
          <SkeletonBlock className="h-16" />
          <SkeletonBlock className="h-16" />
        </Skeleton>
      </View>
    );
  }
  return (
    <>
      <ReorderableList
        testID="saved-item-list"
        data={items}
        keyExtractor={({ placeId }) => placeId}
        renderItem={({ item, index }) => (
          <SavedItemRow
            item={item}
            index={index}
            itemCount={items.length}
            onMove={moveItem}
            onOpenMenu={openMenu}
          />
        )}
        ListHeaderComponent={header}
        panGesture={panGesture}
        windowSize={WINDOW_SIZE}
        onReorder={({ from, to }) => moveItem(from, to)}
      />
      {menu && (
        <SavedItemMenu
          {...menu}
          collectionId={collectionId}
          itemCount={items.length}
          onMove={moveItem}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
    </>
  );
}
