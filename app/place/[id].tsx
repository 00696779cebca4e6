import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PlaceScreen } from '@/components/place/PlaceScreen';

export default function PlaceRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PlaceScreen key={id} placeId={id} />;
}
