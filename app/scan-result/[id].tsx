import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ScanResultScreen } from '@/components/scan/ScanResultScreen';

export default function ScanResultRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ScanResultScreen key={id} scanId={id} />;
}
