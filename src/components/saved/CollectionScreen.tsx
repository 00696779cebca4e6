import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { PillButton } from '@/design-system/PillButton';
import { StatusMessage } from '@/design-system/StatusMessage';
import { formatMessage } from '@/i18n/formatMessage';

import { CollectionHeader } from './CollectionHeader';
import { CollectionMenu } from './CollectionMenu';
import { SavedItemList } from './SavedItemList';
import { ShareCollectionButton } from './ShareCollectionButton';
import { useCollections } from './useCollections';
import { ReadFailure } from '../feedback/ReadFailure';
import { StackPage } from '../navigation/StackPage';

function EmptyCollection(): ReactNode {
  return (
    <ScrollView>
      <StatusMessage
        icon="bookmark"
        title={formatMessage('saved.collection.emptyTitle')}
        description={formatMessage('saved.hint')}
      >
        <PillButton
          icon="compass"
          label={formatMessage('saved.collection.explore')}
          onPress={() => router.dismissTo('/')}
        />
      </StatusMessage>
    </ScrollView>
  );
}

function MissingCollection(): ReactNode {
  return (
    <StatusMessage icon="bookmark" title={formatMessage('saved.collection.missing')}>
      <PillButton
        label={formatMessage('saved.collection.showAll')}
        onPress={() => router.dismissTo('/saved')}
      />
    </StatusMessage>
  );
}

type CollectionScreenProps = { collectionId: string };

export function CollectionScreen({ collectionId }: CollectionScreenProps): ReactNode {
  const { data: collections, isError, isSuccess, refetch } = useCollections();
  const collection = collections?.find(({ id }) => id === collectionId);
  if (!collection) {
    return (
      <StackPage>
        <ScrollView>
          {isError && <ReadFailure onRetry={refetch} />}
          {isSuccess && <MissingCollection />}
        </ScrollView>
      </StackPage>
    );
  }
  return (
    <StackPage
      title={collection.name}
      actions={
        <>
          {collection.placeCount > 0 && <ShareCollectionButton collection={collection} />}
          {!collection.isDefault && <CollectionMenu collection={collection} />}
        </>
      }
      footer={
        collection.placeCount > 1 && (
          <PillButton
            icon="calendar"
            label={formatMessage('saved.collection.planDay')}
            onPress={() => router.navigate(`/plan/${collectionId}`)}
          />
        )
      }
    >
      {collection.placeCount === 0 ? (
        <EmptyCollection />
      ) : (
        <SavedItemList
          collectionId={collectionId}
          header={<CollectionHeader collection={collection} />}
        />
      )}
    </StackPage>
  );
}
