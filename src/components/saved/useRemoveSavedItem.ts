import type { SavedItemKey } from '@/database/savedItemRepository';
import { removeSavedItem, restoreSavedItem } from '@/database/savedItemWrites';
import { useLocalMutation } from '@/hooks/localData';
import { isolateText } from '@/i18n/bidirectionalText';
import { formatMessage } from '@/i18n/formatMessage';
import { showSnackbar } from '@/store/snackbarStore';

/** Returns a function that removes an item and offers Undo. */
export function useRemoveSavedItem(): (key: SavedItemKey) => void {
  const { mutate: restoreItem } = useLocalMutation(restoreSavedItem);
  const { mutate: removeItem } = useLocalMutation(async (database, key: SavedItemKey) => {
    const item = await removeSavedItem(database, key);
    if (!item) return;
    showSnackbar(formatMessage('saved.item.removed', { name: isolateText(item.place.name) }), {
      label: formatMessage('common.undo'),
      onPress: () => restoreItem(item),
    });
  });
  return removeItem;
}
