import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import { usePhotoSource } from '@/hooks/usePhotoSource';
import { useServices } from '@/services/servicesContext';

const DEFAULT_ASPECT_RATIO = 3 / 2;

type FullSizePhotoProps = { url: string; cardUrl: string };

/** Draws the full-size photo over its card-size copy, which shows while that loads and offline. */
export function FullSizePhoto({ url, cardUrl }: FullSizePhotoProps): ReactNode {
  const { guideApi } = useServices();
  const cardPhoto = usePhotoSource(cardUrl);
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  const size = fitContainer(aspectRatio, useWindowDimensions());
  return (
    <View className="bg-control" style={size}>
      <Image
        source={cardPhoto.source}
        onError={cardPhoto.onError}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        style={StyleSheet.absoluteFill}
      />
      <Image source={guideApi.resolvePhotoUrl(url)} style={StyleSheet.absoluteFill} />
    </View>
  );
}
