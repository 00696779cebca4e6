import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SelectionRow } from '@/design-system/SelectionRow';
import { canStartFrom, type StartPoint } from '@/domain/planOptions';
import { useRequestPosition } from '@/hooks/useRequestPosition';
import { formatMessage } from '@/i18n/formatMessage';
import { useLocationStore } from '@/store/locationStore';
import { showSnackbar } from '@/store/snackbarStore';
import type { Position } from '@contract/common';
import type { Place } from '@contract/places';

import { Thumbnail } from '../photo/Thumbnail';
import { IconTile } from '../saved/IconTile';

/** The sheet renders every row at once. */
const MAX_PLACE_ROW_COUNT = 50;
const TILE_SIZE = 44;

type StartPointPickerProps = {
  start: StartPoint;
  /** The places to visit, which are listed before the city's other saved places. */
  selectedPlaces: Place[];
  cityPlaces: Place[];
  onSelect: (start: StartPoint) => void;
};

export function StartPointPicker({
  start,
  selectedPlaces,
  cityPlaces,
  onSelect,
}: StartPointPickerProps): ReactNode {
  const positionRequest = useMutation({ mutationFn: useRequestPosition() });
  const isTooFar = useLocationStore(
    ({ position }) => position !== null && !canStartFrom(position, selectedPlaces),
  );
  const places = [...new Set([...selectedPlaces, ...cityPlaces])]
    .slice(0, MAX_PLACE_ROW_COUNT)
    .filter((place) => canStartFrom(place, selectedPlaces));

  function selectPosition(position: Position | null): void {
    if (!position) return;
    if (canStartFrom(position, selectedPlaces)) onSelect({ kind: 'myPosition', position });
    else showSnackbar(formatMessage('plan.options.tooFar'));
  }

  return (
    <View accessibilityRole="radiogroup">
      <SelectionRow
        accessibilityRole="radio"
        leading={<IconTile icon="flag" size={TILE_SIZE} />}
        label={formatMessage('plan.options.firstStop')}
        description={formatMessage('plan.options.firstStopHint')}
        isSelected={start.kind === 'firstStop'}
        onPress={() => onSelect({ kind: 'firstStop' })}
      />
      {!isTooFar && (
        <SelectionRow
          accessibilityRole="radio"
          leading={<IconTile icon="crosshair" size={TILE_SIZE} />}
          label={formatMessage('plan.options.myPosition')}
          description={positionRequest.isPending ? formatMessage('common.loading') : undefined}
          isSelected={start.kind === 'myPosition'}
          onPress={() => positionRequest.mutate(undefined, { onSuccess: selectPosition })}
        />
      )}
      {places.map((place) => (
        <SelectionRow
          accessibilityRole="radio"
          key={place.id}
          leading={
            <Thumbnail url={place.cardPhotos[0]} category={place.category} size={TILE_SIZE} />
          }
          label={place.name}
          isSelected={start.kind === 'place' && start.position.id === place.id}
          onPress={() => onSelect({ kind: 'place', position: place })}
        />
      ))}
    </View>
  );
}
