import type { IconName } from '@/design-system/Icon';
import type { Amenity } from '@contract/common';

export const AMENITY_ICONS: Record<Amenity, IconName> = {
  parking: 'truck',
  restroom: 'users',
  stepFree: 'trending-up',
};
