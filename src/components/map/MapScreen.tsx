import { type ReactNode, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { useRecord } from '@/api/recordQueries';
import { CITY_SOURCE } from '@/api/recordSources';
import { PillButton } from '@/design-system/PillButton';
import { StatusMessage } from '@/design-system/StatusMessage';
import { getCityCamera } from '@/domain/cityCamera';
import { useRequestPosition } from '@/hooks/useRequestPosition';
import { formatMessage } from '@/i18n/formatMessage';
import { useLocationStore } from '@/store/locationStore';
import { usePreferenceStore } from '@/store/preferenceStore';
import type { CitySummary } from '@contract/cities';
import type { Position } from '@contract/common';

import { getFrameSize, ItemMap, NEAR_ME_ZOOM } from './ItemMap';
import { CitySearchButton } from '../discover/CitySearchButton';
import { useSearchArea } from '../discover/useSearchArea';
import { TabPage } from '../navigation/TabPage';
import { FLOATING_STORY_BAR_CLEARANCE, FloatingStoryBar } from '../story/FloatingStoryBar';

type CityMapProps = { city: CitySummary };

function CityMap({ city }: CityMapProps): ReactNode {
  const topSights = useRecord(CITY_SOURCE, city.id).value?.topSights ?? [];
  const frameSize = getFrameSize(useWindowDimensions());
  return <ItemMap defaultCamera={getCityCamera(city, topSights, frameSize)} />;
}

type NearbyMapProps = { initialPosition: Position };

function NearbyMap({ initialPosition }: NearbyMapProps): ReactNode {
  const [center] = useState(initialPosition);
  return <ItemMap defaultCamera={{ center, zoom: NEAR_ME_ZOOM }} />;
}

/** Opens on the area that Discover shows, and again whenever that area changes. */
export function MapScreen(): ReactNode {
  const area = useSearchArea();
  const city = usePreferenceStore((preferences) => preferences.city);
  const position = useLocationStore((location) => location.position);
  const requestPosition = useRequestPosition();

  if (area === 'nearMe' && position) return <NearbyMap initialPosition={position} />;
  if (city) return <CityMap key={city.id} city={city} />;
  return (
    <TabPage title={formatMessage('common.tabs.map')}>
      <ScrollView
        contentContainerStyle={{
          flexGrow: 1,
          justifyContent: 'center',
          paddingBottom: FLOATING_STORY_BAR_CLEARANCE,
        }}
      >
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
          <CitySearchButton variant="outlined" />
        </StatusMessage>
      </ScrollView>
      <FloatingStoryBar />
    </TabPage>
  );
}
