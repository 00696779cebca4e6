import type { ReactNode } from 'react';

import type { Collection } from '@/domain/collections';

import { IconTile } from './IconTile';
import { Thumbnail } from '../photo/Thumbnail';

type CollectionCoverProps = { collection: Collection; size: number };

export function CollectionCover({ collection, size }: CollectionCoverProps): ReactNode {
  const { coverCategory, coverPhoto, isDefault } = collection;
  if (!coverCategory) return <IconTile icon={isDefault ? 'heart' : 'bookmark'} size={size} />;
  return <Thumbnail url={coverPhoto} category={coverCategory} size={size} />;
}
