import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { WalkScreen } from '@/components/walk/WalkScreen';

export default function WalkRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WalkScreen key={id} walkId={id} />;
}
