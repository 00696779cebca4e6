import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import { COLORS } from '@/design-system/tokens';
import { usePhotoSource } from '@/hooks/usePhotoSource';
import type { SearchCategory } from '@contract/search';

import { Illustration } from './Illustration';

const FADE_DURATION_MS = 150;

type PhotoProps = {
  /** A card-size URL from a record. */
  url: string | null | undefined;
  /** Picks the illustration shown when there is no photo or it fails to load. */
  category: SearchCategory;
};

function PhotoImage({ url, category }: PhotoProps & { url: string }): ReactNode {
  const { source, hasFailed, onError } = usePhotoSource(url);
  if (hasFailed) return <Illustration category={category} />;
  return (
    <Image
      testID="photo"
      source={source}
      recyclingKey={url}
      cachePolicy="memory-disk"
      transition={FADE_DURATION_MS}
      onError={onError}
      style={{ flex: 1, backgroundColor: COLORS.control }}
    />
  );
}

/** Fills its parent. */
export function Photo({ url, category }: PhotoProps): ReactNode {
  return url ? <PhotoImage url={url} category={category} /> : <Illustration category={category} />;
}
