import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { readOpenWalkId } from '@/database/walkProgressRepository';
import { useServices } from '@/services/servicesContext';

/**
 * At launch, stops any tracking that a killed process left running, and reopens the walk that it
 * was showing, unless a link opened another screen.
 */
export function useWalkRecovery(): void {
  const { database, walkTracking } = useServices();
  const pathname = usePathname();
  const reopenWalk = useEffectEvent((walkId: string | null) => {
    if (walkId !== null && pathname === '/') router.push(`/walk-mode/${walkId}`);
  });

  useEffect(() => {
    void walkTracking.stopTracking();
    void readOpenWalkId(database).then((walkId) => reopenWalk(walkId));
  }, [database, walkTracking]);
}
