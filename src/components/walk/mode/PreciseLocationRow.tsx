import type { ReactNode } from 'react';

import { FlatRow } from '@/design-system/FlatRow';
import { useLinks } from '@/hooks/useLinks';
import { formatMessage } from '@/i18n/formatMessage';
import { useLocationStore } from '@/store/locationStore';

/** Explains why Auto-play is disabled under approximate location. Renders nothing otherwise. */
export function PreciseLocationRow(): ReactNode {
  const isApproximate = useLocationStore(({ permission }) => permission === 'approximate');
  const { openSystemSettings } = useLinks();
  if (!isApproximate) return null;
  return (
    <FlatRow
      icon="crosshair"
      label={formatMessage('walk.autoPlay.needsPreciseLocation')}
      labelColor="accent"
      onPress={openSystemSettings}
    />
  );
}
