import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';

import { createCollection } from '@/database/collectionRepository';
import { RoundButton } from '@/design-system/RoundButton';
import { Sheet } from '@/design-system/Sheet';
import { formatMessage } from '@/i18n/formatMessage';

import { NameForm } from './NameForm';
import { useNameForm } from './useNameForm';

export function NewCollectionButton(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const form = useNameForm({
    writeName: (database, name) => createCollection(database, { id: randomUUID(), name }),
    onSaved: () => setIsOpen(false),
  });
  const title = formatMessage('saved.newCollection');
  return (
    <>
      <RoundButton icon="plus" accessibilityLabel={title} onPress={() => setIsOpen(true)} />
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <NameForm form={form} submitLabel={formatMessage('saved.name.create')} />
      </Sheet>
    </>
  );
}
