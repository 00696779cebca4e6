import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { reorderItems } from 'react-native-reorderable-list';

import { INITIAL_ITEM_LIMIT, listSavedItems } from '@/database/savedItemRepository';
import { moveSavedItem } from '@/database/savedItemWrites';
import type { SavedItem } from '@/domain/collections';
import { LOCAL_QUERY_KEY, useLocalMutation } from '@/hooks/localData';
import { formatMessage } from '@/i18n/formatMessage';
import { useServices } from '@/services/servicesContext';

type SavedItems = {
  items: SavedItem[] | undefined;
  isError: boolean;
  retry: () => void;
  loadMoreItems: () => void;
  moveItem: (fromIndex: number, toIndex: number) => void;
};

/** A move shows at once. When its write has settled, failed or not, the stored order shows again. */
export function useSavedItems(collectionId: string): SavedItems {
  const { database } = useServices();
  const [limit, setLimit] = useState(INITIAL_ITEM_LIMIT);
  const query = useQuery({
    queryKey: [...LOCAL_QUERY_KEY, 'savedItems', collectionId, limit],
    queryFn: () => listSavedItems(database, collectionId, limit),
    placeholderData: keepPreviousData,
    // Rows kept from an earlier visit could show an outdated order.
    gcTime: 0,
  });
  const { mutate: writeMove } = useLocalMutation(moveSavedItem);
  const [optimisticItems, setOptimisticItems] = useState<SavedItem[] | null>(null);
  const items = optimisticItems ?? query.data;

  const moveItem = useCallback(
    (fromIndex: number, toIndex: number) => {
      if (!items) return;
      setOptimisticItems(reorderItems(items, fromIndex, toIndex));
      writeMove(
        { collectionId, placeId: items[fromIndex].placeId, toIndex },
        {
          onSuccess: () =>
            AccessibilityInfo.announceForAccessibility(
              formatMessage('saved.item.moved', { position: toIndex + 1 }),
            ),
          onSettled: () => setOptimisticItems(null),
        },
      );
    },
    [collectionId, items, writeMove],
  );

  /** Doubling keeps the cost of scrolling to the end linear in the item count. */
  function loadMoreItems(): void {
    if (items?.length === limit) setLimit(limit * 2);
  }

  return { items, isError: query.isError, retry: query.refetch, loadMoreItems, moveItem };
}
