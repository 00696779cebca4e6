import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';

import { COLORS } from '@/design-system/tokens';
import { useServices } from '@/services/servicesContext';
import type { SearchCategory } from '@contract/search';

import { Illustration } from './Illustration';

const FADE_DURATION_MS = 150;

type PhotoProps = {
  /** A card-size URL from a record. */
  url: string | null | undefined;
  /** Picks the illustration shown when there is no photo or it fails to load. */
  category: SearchCategory;
};

/** Fills its parent. */
export function Photo({ url, category }: PhotoProps): ReactNode {
  const { guideApi } = useServices();
  const [failedUrl, setFailedUrl] = useState<string>();
  if (!url || url === failedUrl) return <Illustration category={category} />;
  return (
    <Image
      source={guideApi.resolvePhotoUrl(url)}
      recyclingKey={url}
      cachePolicy="memory-disk"
      transition={FADE_DURATION_MS}
      onError={() => setFailedUrl(url)}
      style={{ flex: 1, backgroundColor: COLORS.control }}
    />
  );
}
