import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { PillButton } from '@/design-system/PillButton';
import { formatMessage } from '@/i18n/formatMessage';
import { startEditing } from '@/store/searchStore';

function openCitySearch(): void {
  startEditing();
  router.navigate('/');
}

type CitySearchButtonProps = { variant?: 'outlined' };

/** Focuses Discover's search field, from any tab. */
export function CitySearchButton({ variant }: CitySearchButtonProps): ReactNode {
  return (
    <PillButton
      variant={variant}
      icon="search"
      label={formatMessage('discover.searchCity')}
      onPress={openCitySearch}
    />
  );
}
