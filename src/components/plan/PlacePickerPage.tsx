import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/design-system/PillButton';
import { PillChip } from '@/design-system/PillChip';
import { SelectionRow } from '@/design-system/SelectionRow';
import { Typography } from '@/design-system/Typography';
import { joinDetails } from '@/i18n/bidirectionalText';
import { formatMessage } from '@/i18n/formatMessage';
import { MAX_STOP_COUNT, MIN_STOP_COUNT } from '@contract/limits';
import type { Place } from '@contract/places';

import type { PlanForm } from './usePlanForm';
import { StackPage } from '../navigation/StackPage';
import { Thumbnail } from '../photo/Thumbnail';

type PickerHeaderProps = { form: PlanForm };

function PickerHeader({ form: { cities, city, selectCity } }: PickerHeaderProps): ReactNode {
  const hints = [
    cities.length > 1 && formatMessage('plan.places.cityHint'),
    city.places.length > MAX_STOP_COUNT &&
      formatMessage('plan.places.limitHint', { max: MAX_STOP_COUNT }),
    formatMessage('plan.places.hint'),
  ];
  return (
    <View className="gap-1 px-margin pb-3">
      <Typography accessibilityRole="header" variant="section" color="accent">
        {formatMessage('plan.places.title')}
      </Typography>
      <Typography color="secondary">{hints.filter(Boolean).join(' ')}</Typography>
      {cities.length > 1 && (
        <View className="mt-2 flex-row flex-wrap gap-2">
          {cities.map((option) => (
            <PillChip
              key={option.id}
              label={joinDetails([
                option.name,
                formatMessage('common.placeCount', { count: option.places.length }),
              ])}
              isSelected={option.id === city.id}
              onPress={() => selectCity(option)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

type PlaceRowProps = { place: Place; form: PlanForm };

function PlaceRow({ place, form }: PlaceRowProps): ReactNode {
  return (
    <View className="px-margin">
      <SelectionRow
        leading={<Thumbnail url={place.cardPhotos[0]} category={place.category} />}
        label={place.name}
        description={formatMessage(`common.categories.${place.category}`)}

        accessibilityRole="checkbox"
        isSelected={form.selectedPlaces.includes(place)}
        onPress={() => form.togglePlace(place)}
      />
    </View>
  );
}

type PlacePickerPageProps = { form: PlanForm; onContinue: () => void };

export function PlacePickerPage({ form, onContinue }: PlacePickerPageProps): ReactNode {
  const selected = form.selectedPlaces.length;
  const max = Math.min(form.city.places.length, MAX_STOP_COUNT);
  const hasTooFew = selected < MIN_STOP_COUNT;
  return (
    <StackPage
      title={formatMessage('plan.title')}
      footer={
        <View className="gap-2">
          <Typography
            accessibilityLiveRegion="polite"
            variant="caption"
            color="secondary"
            align="center"
          >
            {formatMessage(hasTooFew ? 'plan.places.tooFew' : 'plan.places.selected', {
              selected,
              max,
            })}
          </Typography>
          <PillButton
            label={formatMessage('plan.places.continue')}
            isDisabled={hasTooFew}
            onPress={onContinue}
          />
        </View>
      }
    >
      <FlashList
        data={form.city.places}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PlaceRow place={item} form={form} />}
        ListHeaderComponent={<PickerHeader form={form} />}
      />
    </StackPage>
  );
}
