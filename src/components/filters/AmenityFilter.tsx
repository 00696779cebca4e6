import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/design-system/PillButton';
import { PillChip } from '@/design-system/PillChip';
import { Sheet } from '@/design-system/Sheet';
import { SwitchRow } from '@/design-system/SwitchRow';
import { Typography } from '@/design-system/Typography';
import { formatMessage } from '@/i18n/formatMessage';
import { toggleAmenity, useFilterStore } from '@/store/filterStore';
import { AMENITIES } from '@contract/protocol';

import { AMENITY_ICONS } from '../place/amenityIcons';

/** The Filters chip, and the sheet that it opens. */
export function AmenityFilter(): ReactNode {
  const amenities = useFilterStore((filters) => filters.amenities);
  const [isOpen, setIsOpen] = useState(false);
  const title = formatMessage('discover.filters.title');
  const isActive = amenities.length > 0;
  return (
    <>
      <PillChip
        icon="sliders"
        label={
          isActive ? formatMessage('discover.filters.active', { count: amenities.length }) : title
        }
        isSelected={isActive}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {AMENITIES.map((amenity) => (
          <SwitchRow
            key={amenity}
            icon={AMENITY_ICONS[amenity]}
            label={formatMessage(`common.amenities.${amenity}`)}
            isOn={amenities.includes(amenity)}
            onChange={() => toggleAmenity(amenity)}
          />
        ))}
        <Typography variant="caption" color="secondary" className="mb-4 mt-2">
          {formatMessage('discover.filters.help')}
        </Typography>
        <View className="flex-row flex-wrap gap-2.5">
          <PillButton
            isGrowing
            variant="outlined"
            label={formatMessage('discover.filters.reset')}
            isDisabled={!isActive}
            onPress={() => useFilterStore.setState({ amenities: [] })}
          />
          <PillButton
            isGrowing
            label={formatMessage('common.done')}
            onPress={() => setIsOpen(false)}
          />
        </View>
      </Sheet>
    </>
  );
}
