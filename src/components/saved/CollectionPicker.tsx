import type { ReactNode } from 'react';

import { FlatRow } from '@/design-system/FlatRow';
import { SelectionRow } from '@/design-system/SelectionRow';
import type { Collection } from '@/domain/collections';
import { formatMessage } from '@/i18n/formatMessage';

import { CollectionCover } from './CollectionCover';
import { IconTile } from './IconTile';
import { useCollections } from './useCollections';
import { ReadFailure } from '../feedback/ReadFailure';

const COVER_SIZE = 48;

type CollectionPickerProps = {
  checkedIds: string[];
  onToggle: (collection: Collection) => void;
  onCreate: () => void;
};

export function CollectionPicker({
  checkedIds,
  onToggle,
  onCreate,
}: CollectionPickerProps): ReactNode {
  const { data: collections = [], isError, refetch } = useCollections();
  if (isError) return <ReadFailure onRetry={refetch} />;
  return (
    <>
      <FlatRow
        leading={<IconTile icon="plus" size={COVER_SIZE} />}
        label={formatMessage('saved.newCollection')}
        labelColor="accent"
        trailing={null}
        onPress={onCreate}
      />
      {collections.map((collection) => (
        <SelectionRow
          key={collection.id}
          leading={<CollectionCover collection={collection} size={COVER_SIZE} />}
          label={collection.name}
          description={formatMessage('common.placeCount', { count: collection.placeCount })}

          accessibilityRole="checkbox"
          isSelected={checkedIds.includes(collection.id)}
          onPress={() => onToggle(collection)}
        />
      ))}
    </>
  );
}
