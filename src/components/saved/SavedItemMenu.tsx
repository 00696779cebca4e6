import { type ReactNode, useState } from 'react';

import { FlatRow } from '@/design-system/FlatRow';
import { Sheet } from '@/design-system/Sheet';
import type { SavedItem } from '@/domain/collections';
import { formatMessage } from '@/i18n/formatMessage';

import { listItemMoves } from './itemMoves';
import { NoteSheet } from './NoteSheet';
import { useRemoveSavedItem } from './useRemoveSavedItem';

type SavedItemMenuProps = {
  collectionId: string;
  item: SavedItem;
  index: number;
  itemCount: number;
  isOpen: boolean;
  onMove: (fromIndex: number, toIndex: number) => void;
  onClose: () => void;
};

export function SavedItemMenu({
  collectionId,
  item,
  index,
  itemCount,
  isOpen,
  onMove,
  onClose,
}: SavedItemMenuProps): ReactNode {
  const [isEditingNote, setIsEditingNote] = useState(false);
  const removeItem = useRemoveSavedItem();

  /** Ignores a tap that lands while the sheet fades out, when `index` is out of date. */
  function runAction(action: () => void): void {
    if (!isOpen) return;
    onClose();
    action();
  }

  return (
    <>
      <Sheet title={item.name} isOpen={isOpen} onClose={onClose}>
        <FlatRow
          icon="edit-3"
          label={formatMessage(item.note ? 'saved.item.editNote' : 'saved.item.addNote')}
          trailing={null}
          onPress={() => runAction(() => setIsEditingNote(true))}
        />
        {listItemMoves(index, itemCount).map(({ name, icon, label, toIndex }) => (
          <FlatRow
            key={name}
            icon={icon}
            label={label}
            trailing={null}
            onPress={() => runAction(() => onMove(index, toIndex))}
          />
        ))}
        <FlatRow
          icon="trash-2"
          label={formatMessage('saved.item.remove')}
          labelColor="danger"
          trailing={null}
          onPress={() => runAction(() => removeItem({ collectionId, placeId: item.placeId }))}
        />
      </Sheet>
      <NoteSheet
        key={item.placeId}
        collectionId={collectionId}
        item={item}
        isOpen={isEditingNote}
        onClose={() => setIsEditingNote(false)}
      />
    </>
  );
}
