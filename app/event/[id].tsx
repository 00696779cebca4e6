import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EventScreen } from '@/components/event/EventScreen';

export default function EventRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EventScreen key={id} eventId={id} />;
}
