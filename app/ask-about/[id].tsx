import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AskAboutPlaceScreen } from '@/components/ask/AskAboutPlaceScreen';

export default function AskAboutPlaceRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AskAboutPlaceScreen key={id} placeId={id} />;
}
