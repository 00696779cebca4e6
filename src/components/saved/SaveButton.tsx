import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';

import { findSavedItemKeys } from '@/database/savedItemRepository';
import { savePlace, savePlaceToNewCollection } from '@/database/savedItemWrites';
import { RoundButton } from '@/design-system/RoundButton';
import { Sheet } from '@/design-system/Sheet';
import type { Collection } from '@/domain/collections';
import { useLocalMutation, useLocalQuery } from '@/hooks/localData';
import { isolateText } from '@/i18n/bidirectionalText';
import { formatMessage } from '@/i18n/formatMessage';
import { showSnackbar } from '@/store/snackbarStore';
import { recordUsage } from '@/store/usageStore';
import type { Place } from '@contract/places';

import { CollectionPicker } from './CollectionPicker';
import { NameForm } from './NameForm';
import { useNameForm } from './useNameForm';
import { useRemoveSavedItem } from './useRemoveSavedItem';

function confirmSave(collectionName: string): void {
  recordUsage('placeSaved');
  showSnackbar(formatMessage('saved.button.added', { name: isolateText(collectionName) }));
}

type SaveButtonProps = { place: Place };

/** The bookmark in a place's top bar, and the sheet that picks or creates a collection. */
export function SaveButton({ place }: SaveButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [isCreating, setIsCreating] = useState(false);
  const { data: itemKeys = [] } = useLocalQuery(
    ['savedItemKeys', place.id, place.formerIds],
    (database) => findSavedItemKeys(database, place),
  );
  const { mutate: addItem } = useLocalMutation(savePlace);
  const removeItem = useRemoveSavedItem();
  const nameForm = useNameForm({
    writeName: (database, name) =>
      savePlaceToNewCollection(database, { id: randomUUID(), name }, place),
    onSaved(name) {
      setIsOpen(false);
      confirmSave(name);
    },
  });

  function openPicker(): void {
    setIsCreating(false);
    setIsOpen(true);
  }

  function toggleCollection({ id, name }: Collection): void {
    // The second tap of a double tap lands while the sheet fades out, and must not undo the first.
    if (!isOpen) return;
    setIsOpen(false);
    const itemKey = itemKeys.find(({ collectionId }) => collectionId === id);
    if (itemKey) removeItem(itemKey);
    else addItem({ collectionId: id, place }, { onSuccess: () => confirmSave(name) });
  }

  const isSaved = itemKeys.length > 0;
  return (
    <>
      <RoundButton
        icon="bookmark"
        variant={isSaved ? 'accent' : 'overlay'}
        accessibilityLabel={formatMessage(isSaved ? 'saved.button.saved' : 'common.save')}
        onPress={openPicker}
      />
      <Sheet
        title={formatMessage(isCreating ? 'saved.newCollection' : 'saved.button.title')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        {isCreating ? (
          <NameForm form={nameForm} submitLabel={formatMessage('saved.button.createAndSave')} />
        ) : (
          <CollectionPicker
            checkedIds={itemKeys.map(({ collectionId }) => collectionId)}
            onToggle={toggleCollection}
            onCreate={() => setIsCreating(true)}
          />
        )}
      </Sheet>
    </>
  );
}
