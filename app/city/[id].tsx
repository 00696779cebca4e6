import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CityScreen } from '@/components/city/CityScreen';

export default function CityRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CityScreen key={id} cityId={id} />;
}
