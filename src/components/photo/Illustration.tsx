import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { SearchCategory } from '@contract/search';

const ILLUSTRATIONS: Record<SearchCategory, number> = {
  landmark: require('../../../assets/categories/landmark.png'),
  restaurant: require('../../../assets/categories/restaurant.png'),
  cafe: require('../../../assets/categories/cafe.png'),
  market: require('../../../assets/categories/market.png'),
  experience: require('../../../assets/categories/experience.png'),
  walk: require('../../../assets/categories/walk.png'),
  event: require('../../../assets/categories/event.png'),
};

const IMAGE_STYLE = { width: '100%', height: '100%', maxHeight: 132 } as const;

type IllustrationProps = { category: SearchCategory };

/** Fills its parent with the drawing for `category`. */
export function Illustration({ category }: IllustrationProps): ReactNode {
  return (
    <View className="flex-1 justify-center bg-control">
      <Image source={ILLUSTRATIONS[category]} contentFit="contain" style={IMAGE_STYLE} />
    </View>
  );
}
