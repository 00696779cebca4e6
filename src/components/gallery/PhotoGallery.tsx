import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Gallery } from '@contract/common';
import type { SearchCategory } from '@contract/search';

import { Photo } from '../photo/Photo';

type PhotoGalleryProps = { gallery: Gallery; category: SearchCategory };

export function PhotoGallery({ gallery, category }: PhotoGalleryProps): ReactNode {
  return (
    <View className="h-64">
      <Photo url={gallery.cardPhotos[0]} category={category} />
    </View>
  );
}
