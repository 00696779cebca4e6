import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CollectionScreen } from '@/components/saved/CollectionScreen';

export default function CollectionRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CollectionScreen key={id} collectionId={id} />;
}
