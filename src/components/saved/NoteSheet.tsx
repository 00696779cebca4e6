import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { writeNote } from '@/database/savedItemWrites';
import { PillButton } from '@/design-system/PillButton';
import { Sheet } from '@/design-system/Sheet';
import { TextField } from '@/design-system/TextField';
import { MAX_NOTE_LENGTH, type SavedItem } from '@/domain/collections';
import { useLocalMutation } from '@/hooks/localData';
import { formatMessage } from '@/i18n/formatMessage';

type NoteSheetProps = {
  collectionId: string;
  item: SavedItem;
  isOpen: boolean;
  onClose: () => void;
};

/** Dismissing the sheet saves the note too. After a failed write it closes and keeps the draft. */
export function NoteSheet({ collectionId, item, isOpen, onClose }: NoteSheetProps): ReactNode {
  const [note, setNote] = useState(item.note);
  const { isError, isPending, mutate, reset } = useLocalMutation(writeNote);

  function saveNote(): void {
    mutate({ collectionId, placeId: item.placeId, note }, { onSuccess: onClose });
  }

  function dismissSheet(): void {
    if (note !== item.note && !isError) return saveNote();
    reset();
    onClose();
  }

  return (
    <Sheet title={item.name} isOpen={isOpen} onClose={dismissSheet}>
      <View className="gap-4">
        <TextField
          autoFocus
          multiline
          label={formatMessage('saved.item.note')}
          placeholder={formatMessage('saved.item.notePlaceholder')}
          maxLength={MAX_NOTE_LENGTH}
          value={note}
          onChangeText={setNote}
        />
        <PillButton label={formatMessage('common.save')} isLoading={isPending} onPress={saveNote} />
      </View>
    </Sheet>
  );
}
