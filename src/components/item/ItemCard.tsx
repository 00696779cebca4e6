import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/design-system/Tappable';
import { Typography } from '@/design-system/Typography';
import type { SearchCategory } from '@contract/search';
import type { SearchItem } from '@contract/searchItems';

import { ItemCaption } from './ItemCaption';
import { KindBadge } from './KindBadge';
import { OpenTag } from './OpenTag';
import { Photo } from '../photo/Photo';
import { Thumbnail } from '../photo/Thumbnail';

function getCategory(item: SearchItem): SearchCategory {
  return item.kind === 'place' ? item.category : item.kind;
}

type LayoutProps = { item: SearchItem };

function PhotoLayout({ item }: LayoutProps): ReactNode {
  return (
    <>
      <View className="h-40">
        <Photo url={item.photo} category={getCategory(item)} />
        <View className="absolute inset-x-3 top-3 flex-row">
          <KindBadge kind={item.kind} isOverPhoto />
        </View>
      </View>
      <View className="flex-row items-center gap-3 px-4 py-2.5">
        <View className="flex-1">
          <Typography variant="heading" numberOfLines={2}>
            {item.name}
          </Typography>
          <ItemCaption item={item} />
        </View>
        {item.kind === 'place' && <OpenTag schedule={item} />}
      </View>
    </>
  );
}

function CompactLayout({ item }: LayoutProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3.5 p-3">
      <Thumbnail url={item.photo} category={getCategory(item)} size={76} />
      <View className="flex-1">
        <Typography variant="heading" numberOfLines={2}>
          {item.name}
        </Typography>
        <ItemCaption item={item} />
        <View className="mt-1.5 flex-row flex-wrap gap-1.5">
          <KindBadge kind={item.kind} />
          {item.kind === 'place' && <OpenTag schedule={item} />}
        </View>
      </View>
    </View>
  );
}

type ItemCardProps = { item: SearchItem; isCompact?: boolean };

/** Opens the item's detail screen. An item with no photo always gets the compact layout. */
export const ItemCard = memo(function ItemCard({ item, isCompact }: ItemCardProps): ReactNode {
  return (
    <Tappable
      testID="item-card"
      className="overflow-hidden rounded-card border border-line bg-card"
      onPress={() => router.navigate(`/${item.kind}/${item.id}`)}
    >
      {item.photo && !isCompact ? <PhotoLayout item={item} /> : <CompactLayout item={item} />}
    </Tappable>
  );
});
