import type { ReactNode } from 'react';

import { FlatRow } from '@/design-system/FlatRow';
import { Icon } from '@/design-system/Icon';
import { COLORS } from '@/design-system/tokens';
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
      {collections.map((collection) => {
        const isChecked = checkedIds.includes(collection.id);
        return (
          <FlatRow
            key={collection.id}
            leading={<CollectionCover collection={collection} size={COVER_SIZE} />}
            label={collection.name}
            description={formatMessage('common.placeCount', { count: collection.placeCount })}
            trailing={
              <Icon
                name={isChecked ? 'check-circle' : 'circle'}
                size={22}
                color={isChecked ? COLORS.accent : COLORS.secondary}
              />
            }
            accessibilityRole="checkbox"
            accessibilityState={{ checked: isChecked }}
            onPress={() => onToggle(collection)}
          />
        );
      })}
    </>
  );
}
