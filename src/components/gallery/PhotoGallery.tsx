import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Gallery } from '@contract/common';
import type { SearchCategory } from '@contract/search';

import { FullScreenGallery } from './FullScreenGallery';
import { PhotoCounter } from './PhotoCounter';
import { PhotoPager } from './PhotoPager';
import { Illustration } from '../photo/Illustration';

const PHOTO_HEIGHT = 236;
const ILLUSTRATION_HEIGHT = 156;

type PhotoGalleryProps = { gallery: Gallery; category: SearchCategory };

/** The header of a place, walk or event. A tap opens its photos full screen. */
export function PhotoGallery({ gallery, category }: PhotoGalleryProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isScreenFocused = useIsFocused();
  const [chosenIndex, setChosenIndex] = useState(0);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const photoCount = gallery.photos.length;
  if (photoCount === 0) {
    return (
      <View
        className="bg-control"
        style={{ height: insets.top + ILLUSTRATION_HEIGHT, paddingTop: insets.top }}
      >
        <Illustration category={category} />
      </View>
    );
  }

  // A refresh of the record can shorten the list.
  const selection = { index: Math.min(chosenIndex, photoCount - 1), onIndexChange: setChosenIndex };
  return (
    <View style={{ height: insets.top + PHOTO_HEIGHT }}>
      <PhotoPager
        {...selection}
        urls={gallery.cardPhotos}
        category={category}
        onPress={() => setIsFullScreen(true)}
      />
      <View className="absolute inset-x-0 bg-background/40" style={{ height: insets.top }} />
      <View pointerEvents="box-none" className="absolute inset-x-margin bottom-3 items-end">
        <PhotoCounter {...selection} photoCount={photoCount} />
      </View>
      {isFullScreen && isScreenFocused && (
        <FullScreenGallery
          {...selection}
          gallery={gallery}
          onClose={() => setIsFullScreen(false)}
        />
      )}
    </View>
  );
}
