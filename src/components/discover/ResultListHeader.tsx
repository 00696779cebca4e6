import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PillChip } from '@/design-system/PillChip';
import { Typography } from '@/design-system/Typography';
import { formatMessage } from '@/i18n/formatMessage';
import { useLocationStore } from '@/store/locationStore';
import { useSearchStore } from '@/store/searchStore';

import { AmenityFilter } from '../filters/AmenityFilter';
import { ActiveWalkCard } from '../walk/ActiveWalkCard';

const SORT_OPTIONS = ['relevance', 'distance'] as const;

export function ResultListHeader(): ReactNode {
  const hasPosition = useLocationStore(({ position }) => position !== null);
  const activeSort = useSearchStore(({ sort }) => (hasPosition ? sort : 'relevance'));
  return (
    <>
      <View className="gap-2 pb-3.5">
        <View className="flex-row flex-wrap justify-between gap-2">
          <View className="flex-row rounded-full bg-control">
            {SORT_OPTIONS.map((sort) => (
              <PillChip
                key={sort}
                label={formatMessage(`discover.sort.${sort}`)}
                isSelected={sort === activeSort}
                isDisabled={sort === 'distance' && !hasPosition}
                onPress={() => useSearchStore.setState({ sort })}
              />
            ))}
          </View>
          <AmenityFilter />
        </View>
        {!hasPosition && (
          <Typography variant="caption" color="secondary">
            {formatMessage('discover.sort.needsLocation')}
          </Typography>
        )}
      </View>
      <ActiveWalkCard />
    </>
  );
}
