import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/design-system/PillButton';
import { Tag } from '@/design-system/Tag';
import { Typography } from '@/design-system/Typography';
import { formatCuisine } from '@/domain/cuisines';
import { useDistanceText } from '@/hooks/useDistanceText';
import { joinDetails } from '@/i18n/bidirectionalText';
import { formatMessage } from '@/i18n/formatMessage';
import { getTextAlignment } from '@/i18n/textAlignment';
import type { Amenity } from '@contract/common';
import type { Place } from '@contract/places';

import { AMENITY_ICONS } from './amenityIcons';

function describeAmenity(place: Place, amenity: Amenity): string {
  const label = formatMessage(`common.amenities.${amenity}`);
  return place.nearbyAmenities.includes(amenity)
    ? formatMessage('place.nearbyAmenity', { amenity: label })
    : label;
}

type PlaceIntroductionProps = { place: Place };

export function PlaceIntroduction({ place }: PlaceIntroductionProps): ReactNode {
  const distanceText = useDistanceText(place);
  const category = formatMessage(`common.categories.${place.category}`);
  return (
    <View className="gap-3 pb-2">
      <View>
        {place.localName !== null && (
          <Typography selectable variant="reading">
            {place.localName}
          </Typography>
        )}
        <Typography variant="caption" color="secondary">
          {joinDetails([category, ...place.cuisines.map(formatCuisine), distanceText])}
        </Typography>
      </View>
      {place.amenities.length + place.diets.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {place.amenities.map((amenity) => (
            <Tag
              key={amenity}
              color="secondary"
              icon={AMENITY_ICONS[amenity]}
              label={describeAmenity(place, amenity)}
            />
          ))}
          {place.diets.map((diet) => (
            <Tag key={diet} color="secondary" icon="check" label={formatCuisine(diet)} />
          ))}
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">
        <PillButton
          isGrowing
          variant={place.storyId === null ? 'primary' : 'outlined'}
          icon="navigation"
          label={formatMessage('place.directions')}
          onPress={() => router.navigate(`/directions/${place.id}`)}
        />
        <PillButton
          isGrowing
          variant="outlined"
          icon="message-circle"
          label={formatMessage('place.ask')}
          onPress={() => router.navigate(`/ask-about/${place.id}`)}
        />
      </View>
      {place.description !== null && (
        <Typography color="secondary" align={getTextAlignment(place.description)}>
          {place.description}
        </Typography>
      )}
    </View>
  );
}
