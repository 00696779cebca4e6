import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Scan } from '@/database/scanRepository';
import { formatMessage } from '@/i18n/formatMessage';

import { useThumbnailUri } from './scanQueries';

type ScanImageProps = { scan: Scan };

/** The whole photo over a blurred copy. Once the system has purged its file, the thumbnail replaces it. */
export function ScanImage({ scan }: ScanImageProps): ReactNode {
  const thumbnailUri = useThumbnailUri(scan.id);
  const [isFileMissing, setIsFileMissing] = useState(false);
  return (
    <View className="h-52 overflow-hidden rounded-card bg-card">
      <Image
        source={thumbnailUri}
        blurRadius={20}
        cachePolicy="none"
        style={[StyleSheet.absoluteFill, { opacity: 0.35 }]}
      />
      <Image
        accessible
        accessibilityLabel={formatMessage('scan.result.photo')}
        source={isFileMissing ? thumbnailUri : scan.imageLocalUri}
        contentFit="contain"
        cachePolicy="none"
        onError={() => setIsFileMissing(true)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
