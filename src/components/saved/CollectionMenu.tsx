import { type ReactNode, useState } from 'react';

import { deleteCollection, renameCollection } from '@/database/collectionRepository';
import { ConfirmDialog } from '@/design-system/ConfirmDialog';
import { FlatRow } from '@/design-system/FlatRow';
import { RoundButton } from '@/design-system/RoundButton';
import { Sheet } from '@/design-system/Sheet';
import type { Collection } from '@/domain/collections';
import { useLocalMutation } from '@/hooks/localData';
import { isolateText } from '@/i18n/bidirectionalText';
import { formatMessage } from '@/i18n/formatMessage';

import { NameForm } from './NameForm';
import { useNameForm } from './useNameForm';
import { useLeaveScreen } from '../navigation/useLeaveScreen';

type CollectionMenuProps = { collection: Collection };

/** Rename and Delete, for a collection other than the default one. */
export function CollectionMenu({ collection }: CollectionMenuProps): ReactNode {
  const leaveScreen = useLeaveScreen();
  const [overlay, setOverlay] = useState<'menu' | 'rename' | 'delete' | null>(null);

  function closeOverlay(): void {
    setOverlay(null);
  }

  const nameForm = useNameForm({
    initialName: collection.name,
    writeName: (database, name) => renameCollection(database, { id: collection.id, name }),
    onSaved: closeOverlay,
  });
  const { mutate: deleteAndLeave } = useLocalMutation(async (database) => {
    await deleteCollection(database, collection.id);
    leaveScreen();
  });

  function confirmDeletion(): void {
    closeOverlay();
    deleteAndLeave();
  }

  const renameLabel = formatMessage('saved.collection.rename');
  return (
    <>
      <RoundButton
        icon="more-horizontal"
        accessibilityLabel={formatMessage('saved.collection.options')}
        onPress={() => setOverlay('menu')}
      />
      <Sheet title={collection.name} isOpen={overlay === 'menu'} onClose={closeOverlay}>
        <FlatRow
          icon="edit-2"
          label={renameLabel}
          trailing={null}
          onPress={() => setOverlay('rename')}
        />
        <FlatRow
          icon="trash-2"
          label={formatMessage('saved.collection.delete')}
          labelColor="danger"
          trailing={null}
          onPress={() => setOverlay('delete')}
        />
      </Sheet>
      <Sheet title={renameLabel} isOpen={overlay === 'rename'} onClose={closeOverlay}>
        <NameForm form={nameForm} submitLabel={formatMessage('common.save')} />
      </Sheet>
      <ConfirmDialog
        isOpen={overlay === 'delete'}
        title={formatMessage('saved.collection.deleteTitle', {
          name: isolateText(collection.name),
        })}
        message={formatMessage('saved.collection.deleteMessage')}
        confirmLabel={formatMessage('common.delete')}
        onConfirm={confirmDeletion}
        onCancel={closeOverlay}
      />
    </>
  );
}
