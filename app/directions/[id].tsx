import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DirectionsScreen } from '@/components/directions/DirectionsScreen';

export default function DirectionsRoute(): ReactNode {
  const { id, stepFree } = useLocalSearchParams<{ id: string; stepFree?: string }>();
  return <DirectionsScreen key={id} placeId={id} isStepFree={stepFree === 'true'} />;
}
