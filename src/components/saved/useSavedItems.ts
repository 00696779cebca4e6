import { useCallback, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { reorderItems } from 'react-native-reorderable-list';

import { listSavedItems } from '@/database/savedItemRepository';
import { moveSavedItem } from '@/database/savedItemWrites';
import type { SavedItem } from '@/domain/collections';
import { useLocalMutation, useLocalQuery } from '@/hooks/localData';
import { formatMessage } from '@/i18n/formatMessage';

type SavedItems = {
  items: SavedItem[] | undefined;
  isError: boolean;
  retry: () => void;
  moveItem: (fromIndex: number, toIndex: number) => void;
};

/** A move shows at once. When its write has settled, failed or not, the stored order shows again. */
export function useSavedItems(collectionId: string): SavedItems {
  const query = useLocalQuery(['savedItems', collectionId], (database) =>
    listSavedItems(database, collectionId),
  );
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
              formatMessage('saved.item.moved', { position: toIndex + 1, total: items.length }),
            ),
          onSettled: () => setOptimisticItems(null),
        },
      );
    },
    [collectionId, items, writeMove],
  );

  return { items, isError: query.isError, retry: query.refetch, moveItem };
}
