import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { PillButton } from '@/design-system/PillButton';
import { StatusMessage } from '@/design-system/StatusMessage';
import { useRequestPosition } from '@/hooks/useRequestPosition';
import { formatMessage } from '@/i18n/formatMessage';
import { useLocationStore } from '@/store/locationStore';
import { usePreferenceStore } from '@/store/preferenceStore';
import { startEditing } from '@/store/searchStore';

import { ItemMap, NEAR_ME_ZOOM } from './ItemMap';
import { useSearchArea } from '../discover/useSearchArea';
import { TabPage } from '../navigation/TabPage';
import { FLOATING_STORY_BAR_CLEARANCE, FloatingStoryBar } from '../story/FloatingStoryBar';

const CITY_ZOOM = 13;

function openCitySearch(): void {
  startEditing();
  router.navigate('/');
}

/** Opens on the area that Discover shows, and again whenever that area changes. */
export function MapScreen(): ReactNode {
  const area = useSearchArea();
  const city = usePreferenceStore((preferences) => preferences.city);
  const position = useLocationStore((location) => location.position);
  const requestPosition = useRequestPosition();

  if (area === 'nearMe' && position) {
    return <ItemMap key={area} initialCamera={{ center: position, zoom: NEAR_ME_ZOOM }} />;
  }
  if (city) return <ItemMap key={city.id} initialCamera={{ center: city, zoom: CITY_ZOOM }} />;
  return (
    <TabPage title={formatMessage('common.tabs.map')}>
      <ScrollView contentContainerStyle={{ paddingBottom: FLOATING_STORY_BAR_CLEARANCE }}>
        <StatusMessage
          icon="map"
          title={formatMessage('map.noCity.title')}
          description={formatMessage('map.noCity.description')}
        >
          <PillButton
            icon="navigation"
            label={formatMessage('common.nearMe')}
            isLoading={area === 'locating'}
            onPress={requestPosition}
          />
          <PillButton
            variant="outlined"
            icon="search"
            label={formatMessage('map.noCity.search')}
            onPress={openCitySearch}
          />
        </StatusMessage>
      </ScrollView>
      <FloatingStoryBar />
    </TabPage>
  );
}
