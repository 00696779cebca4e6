import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { Photo } from './Photo';

type ThumbnailProps = ComponentProps<typeof Photo> & { size?: number };

export function Thumbnail({ size = 48, ...photoProps }: ThumbnailProps): ReactNode {
  return (
    <View className="overflow-hidden rounded-[14px]" style={{ width: size, height: size }}>
      <Photo {...photoProps} />
    </View>
  );
}
