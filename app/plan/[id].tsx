import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PlanScreen } from '@/components/plan/PlanScreen';

export default function PlanRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PlanScreen key={id} collectionId={id} />;
}
