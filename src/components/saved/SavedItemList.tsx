import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';

import { Skeleton, SkeletonBlock } from '@/design-system/Skeleton';
import type { SavedItem } from '@/domain/collections';
import { formatMessage } from '@/i18n/formatMessage';

import { SavedItemMenu } from './SavedItemMenu';
import { SavedItemRow } from './SavedItemRow';
import { useDragProps } from './useDragProps';
import { useOutdatedPlaceRefresh } from './useOutdatedPlaceRefresh';
import { useSavedItems } from './useSavedItems';
import { ReadFailure } from '../feedback/ReadFailure';

/** The height of the rendered rows, in screens. */
const WINDOW_SIZE = 7;

type MenuState = { item: SavedItem; index: number; isOpen: boolean };

type SavedItemListProps = { collectionId: string; header: ReactElement };

export function SavedItemList({ collectionId, header }: SavedItemListProps): ReactNode {
  const { items, isError, retry, loadMoreItems, moveItem } = useSavedItems(collectionId);
  const dragProps = useDragProps(moveItem);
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
        windowSize={WINDOW_SIZE}
        onEndReached={loadMoreItems}
        {...dragProps}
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
