import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { PillButton } from '@/design-system/PillButton';
import { StatusMessage } from '@/design-system/StatusMessage';
import { formatMessage } from '@/i18n/formatMessage';
import { startEditing } from '@/store/searchStore';

function openCitySearch(): void {
  router.navigate('/');
  startEditing();
}

/** The state of Ask with no current city. */
export function CityPrompt(): ReactNode {
  return (
    <ScrollView contentContainerClassName="grow justify-center">
      <StatusMessage
        icon="globe"
        title={formatMessage('ask.noCity.title')}
        description={formatMessage('ask.noCity.description')}
      >
        <PillButton
          icon="search"
          label={formatMessage('discover.noContent.action')}
          onPress={openCitySearch}
        />
      </StatusMessage>
    </ScrollView>
  );
}
