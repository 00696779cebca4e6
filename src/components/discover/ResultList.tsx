import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused, useScrollToTop } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { RefreshControl, View } from 'react-native';

import { useSearchPages } from '@/api/searchQueries';
import { Skeleton, SkeletonBlock } from '@/design-system/Skeleton';
import { COLORS, SCREEN_MARGIN } from '@/design-system/tokens';
import { sortByDistance } from '@/domain/itemDistance';
import { formatMessage } from '@/i18n/formatMessage';
import { useLocationStore } from '@/store/locationStore';
import type { SearchItem } from '@contract/searchItems';

import { NoResults } from './NoResults';
import { ResultListHeader } from './ResultListHeader';
import { useDiscoverQuery } from './useDiscoverQuery';
import { useRememberCity } from './useRememberCity';
import { useSearchArea } from './useSearchArea';
import { Welcome } from './Welcome';
import { RequestFailure } from '../feedback/RequestFailure';
import { ItemCard } from '../item/ItemCard';
import { FLOATING_STORY_BAR_CLEARANCE } from '../story/FloatingStoryBar';

function renderItem({ item }: { item: SearchItem }): ReactElement {
  return (
    <View className="pb-3.5">
      <ItemCard item={item} />
    </View>
  );
}

export function ResultList(): ReactNode {
  const isScreenFocused = useIsFocused();
  const area = useSearchArea();
  const query = useDiscoverQuery(area);
  const search = useSearchPages(query);
  const [isPulled, setIsPulled] = useState(false);
  useRememberCity(search.data?.pages[0].city, area === 'nearMe');

  // The server sorts from the search origin, while the cards show distances from the live position.
  const sortOrigin = useLocationStore(({ position }) =>
    query?.sort === 'distance' ? position : null,
  );
  const items = useMemo(() => {
    const loadedItems = search.data?.pages.flatMap((page) => page.items) ?? [];
    return sortOrigin ? sortByDistance(loadedItems, sortOrigin) : loadedItems;
  }, [search.data, sortOrigin]);

  // A different search starts at the top; a move of the search origin does not.
  const listRef = useRef<FlashListRef<SearchItem>>(null);
  const searchKey = JSON.stringify({ ...query, lat: undefined, lng: undefined });
  useEffect(() => listRef.current?.scrollToTop(), [searchKey]);
  useScrollToTop(listRef);

  async function refreshResults(): Promise<void> {
    setIsPulled(true);
    if (query) await search.refetch();
    setIsPulled(false);
  }

  function loadNextPage(): void {
    if (search.hasNextPage && !search.isFetching && !search.isError) void search.fetchNextPage();
  }

  function renderStatus(): ReactNode {
    if (search.isError && !search.isFetching) {
      return (
        <RequestFailure
          error={search.error}
          onRetry={search.isFetchNextPageError ? search.fetchNextPage : search.refetch}
        />
      );
    }
    if (area === 'locating' || search.isLoading || search.hasNextPage) {
      return (
        <Skeleton accessibilityLabel={formatMessage('common.loading')}>
          <SkeletonBlock className="h-56" />
          <SkeletonBlock className="h-56" />
        </Skeleton>
      );
    }
    if (!query) return <Welcome />;
    return items.length === 0 && <NoResults query={query} />;
  }

  return (
    <FlashList
      ref={listRef}
      testID="result-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => `${item.kind}/${item.id}`}
      getItemType={(item) => (item.photo ? 'photo' : 'compact')}
      ListHeaderComponent={ResultListHeader}
      ListFooterComponent={<>{renderStatus()}</>}
      // Behind another screen the rows can measure zero, so the end would be reached after every page.
      onEndReached={isScreenFocused ? loadNextPage : undefined}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        <RefreshControl
          refreshing={isPulled}
          onRefresh={refreshResults}
          tintColor={COLORS.accent}
          colors={[COLORS.accent]}
          progressBackgroundColor={COLORS.raised}
        />
      }
      contentContainerStyle={{
        paddingHorizontal: SCREEN_MARGIN,
        paddingBottom: FLOATING_STORY_BAR_CLEARANCE,
      }}
    />
  );
}
