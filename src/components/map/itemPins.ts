import { getItemKey, type MapItem } from '@/domain/mapItems';
import { formatMessage } from '@/i18n/formatMessage';
import type { MapPin } from '@/services/mapProps';

import { getCategoryImage, getClusterImage } from './pinImages';

/** The pin has the ID and position of the first item, so it does not move when the cluster grows. */
export function createClusterPin(items: MapItem[], selectedKeys: string[]): MapPin {
  const [item] = items;
  const id = getItemKey(item);
  const isSelected = selectedKeys.includes(id);
  const pin = { id, position: item, isOnTop: isSelected };
  if (items.length > 1) {
    const accessibilityLabel = formatMessage('map.cluster', { count: items.length });
    return { ...pin, image: getClusterImage(items.length), accessibilityLabel };
  }
  const category = item.kind === 'place' ? item.category : item.kind;
  return { ...pin, image: getCategoryImage(category, isSelected), accessibilityLabel: item.name };
}
