import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { StatusMessage } from '@/design-system/StatusMessage';
import { formatMessage } from '@/i18n/formatMessage';

import { CitySearchButton } from '../discover/CitySearchButton';

/** The state of Ask with no current city. */
export function CityPrompt(): ReactNode {
  return (
    <ScrollView contentContainerClassName="grow justify-center">
      <StatusMessage
        icon="globe"
        title={formatMessage('ask.noCity.title')}
        description={formatMessage('ask.noCity.description')}
      >
        <CitySearchButton />
      </StatusMessage>
    </ScrollView>
  );
}
