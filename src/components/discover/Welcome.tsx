import type { ReactNode } from 'react';

import { PillButton } from '@/design-system/PillButton';
import { StatusMessage } from '@/design-system/StatusMessage';
import { useLinks } from '@/hooks/useLinks';
import { useSearchActions } from '@/hooks/useSearchActions';
import { formatMessage } from '@/i18n/formatMessage';
import { isLocationGranted, useLocationStore } from '@/store/locationStore';

import { CitySearchButton } from './CitySearchButton';

/** Discover's state with no city and no position. */
export function Welcome(): ReactNode {
  const permission = useLocationStore((location) => location.permission);
  const { showNearMe } = useSearchActions();
  const { openSystemSettings } = useLinks();
  const isGranted = isLocationGranted(permission);
  return (
    <StatusMessage
      icon="headphones"
      title={formatMessage('discover.welcome.title')}
      description={formatMessage(
        isGranted ? 'common.location.unavailable' : 'discover.welcome.description',
      )}
    >
      <PillButton
        icon="navigation"
        label={formatMessage(isGranted ? 'common.retry' : 'discover.welcome.allowLocation')}
        onPress={permission === 'blocked' ? openSystemSettings : showNearMe}
      />
      <CitySearchButton variant="outlined" />
    </StatusMessage>
  );
}
