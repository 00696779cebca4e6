import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PillButton } from '@/design-system/PillButton';
import { RoundButton } from '@/design-system/RoundButton';
import { Tag } from '@/design-system/Tag';
import { COLORS } from '@/design-system/tokens';
import type { MapItem } from '@/domain/mapItems';
import { formatMessage } from '@/i18n/formatMessage';
import { useLocationStore } from '@/store/locationStore';

import { PreviewCards } from './PreviewCards';
import type { ViewportItems } from './useViewportItems';
import { ViewportNotice } from './ViewportNotice';
import { AmenityFilter } from '../filters/AmenityFilter';
import { CategoryChips } from '../filters/CategoryChips';
import { RAISED_TAB_OVERLAP } from '../navigation/TabBar';
import { StoryBar } from '../story/StoryBar';

type MapControlsProps = {
  viewport: ViewportItems;
  selectedItems: MapItem[];
  onNearMe: () => void;
  onClosePreview: () => void;
};

/** All that floats over the Map tab. Touches between the controls reach the map. */
export function MapControls({
  viewport,
  selectedItems,
  onNearMe,
  onClosePreview,
}: MapControlsProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isLocating = useLocationStore((location) => location.isLocating);
  const selectedCount = selectedItems.length;
  return (
    <View
      pointerEvents="box-none"
      className="flex-1"
      style={{ paddingTop: insets.top + 12, paddingBottom: RAISED_TAB_OVERLAP }}
    >
      <CategoryChips />
      <View pointerEvents="box-none" className="grow gap-2 px-margin pt-2">
        <View pointerEvents="box-none" className="flex-row items-center justify-between">
          <AmenityFilter />
          {(viewport.status === 'loading' || isLocating) && (
            <View className="h-11 w-11 items-center justify-center rounded-full bg-control">
              <ActivityIndicator
                color={COLORS.accent}
                accessibilityLabel={formatMessage('common.loading')}
              />
            </View>
          )}
        </View>
        <ViewportNotice viewport={viewport} />
      </View>
      <View pointerEvents="box-none" className="flex-row items-center justify-end gap-2 px-3 pb-2">
        {selectedCount > 1 && (
          <Tag
            isOverPhoto
            color="accent"
            label={formatMessage('map.cluster', { count: selectedCount })}
          />
        )}
        {selectedCount > 0 ? (
          <RoundButton
            icon="x"
            accessibilityLabel={formatMessage('map.closePreview')}
            onPress={onClosePreview}
          />
        ) : (
          <PillButton
            variant="tonal"
            icon="navigation"
            label={formatMessage('common.nearMe')}
            onPress={onNearMe}
          />
        )}
      </View>
      {selectedCount > 0 && <PreviewCards items={selectedItems} />}
      <StoryBar />
    </View>
  );
}
