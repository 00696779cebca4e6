import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRecord } from '@/api/recordQueries';
import { CITY_SOURCE } from '@/api/recordSources';
import { Section } from '@/design-system/Section';
import { StatusMessage } from '@/design-system/StatusMessage';
import { Typography } from '@/design-system/Typography';
import { isolateText, joinDetails } from '@/i18n/bidirectionalText';
import { formatMessage } from '@/i18n/formatMessage';

import { CityTextSection } from './CityTextSection';
import { PendingRecordPage } from '../feedback/PendingRecordPage';
import { ItemCard } from '../item/ItemCard';
import { DetailPage } from '../navigation/DetailPage';
import { Photo } from '../photo/Photo';
import { SourceSection } from '../sources/SourceSection';

const HEADER_HEIGHT = 180;

type CityScreenProps = { cityId: string };

export function CityScreen({ cityId }: CityScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { value: city, error, retry } = useRecord(CITY_SOURCE, cityId);
  if (!city) return <PendingRecordPage error={error} onRetry={retry} />;

  const { name, countryName, placeCount, sections, topSights } = city;
  const header = (
    <View style={{ height: insets.top + HEADER_HEIGHT }}>
      <Photo url={topSights.find(({ photo }) => photo)?.photo} category="landmark" />
    </View>
  );
  return (
    <DetailPage title={name} header={header}>
      <Typography variant="caption" color="secondary">
        {joinDetails([
          countryName,
          placeCount > 0 && formatMessage('common.placeCount', { count: placeCount }),
        ])}
      </Typography>
      {sections.map((section, index) => (
        <CityTextSection key={index} section={section} />
      ))}
      {topSights.length > 0 && (
        <Section title={formatMessage('city.topSights')}>
          <View className="gap-3">
            {topSights.map((item) => (
              <ItemCard key={item.id} item={item} isCompact />
            ))}
          </View>
        </Section>
      )}
      {sections.length + topSights.length === 0 && (
        <StatusMessage
          icon="book-open"
          title={formatMessage('discover.noContent.city', { city: isolateText(name) })}
          description={formatMessage('discover.noContent.description')}
        />
      )}
      <SourceSection sources={city.sources} />
    </DetailPage>
  );
}
