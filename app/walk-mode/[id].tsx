import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { WalkModeScreen } from '@/components/walk/mode/WalkModeScreen';

export default function WalkModeRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WalkModeScreen key={id} walkId={id} />;
}
