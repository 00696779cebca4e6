import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { FlatRow } from '@/design-system/FlatRow';
import { Section } from '@/design-system/Section';
import { Skeleton, SkeletonBlock } from '@/design-system/Skeleton';
import { Typography } from '@/design-system/Typography';
import { formatMessage } from '@/i18n/formatMessage';

import { CollectionCover } from './CollectionCover';
import { useCollections } from './useCollections';
import { ReadFailure } from '../feedback/ReadFailure';

export function CollectionSection(): ReactNode {
  const { data: collections, isPending, isError, refetch } = useCollections();
  if (isError) return <ReadFailure onRetry={refetch} />;
  return (
    <Section title={formatMessage('saved.collections')}>
      {isPending && (
        <Skeleton accessibilityLabel={formatMessage('common.loading')}>
          <SkeletonBlock className="my-2 h-16" />
        </Skeleton>
      )}
      {collections?.map((collection) => (
        <FlatRow
          key={collection.id}
          leading={<CollectionCover collection={collection} size={64} />}
          label={collection.name}
          description={formatMessage('common.placeCount', { count: collection.placeCount })}
          onPress={() => router.navigate(`/collection/${collection.id}`)}
        />
      ))}
      {collections?.every(({ placeCount }) => placeCount === 0) && (
        <Typography color="secondary" className="mt-1">
          {formatMessage('saved.hint')}
        </Typography>
      )}
    </Section>
  );
}
