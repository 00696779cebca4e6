import { type Cluster, getItemKey, type MapItem } from '@/domain/mapItems';
import { formatMessage } from '@/i18n/formatMessage';
import type { MapPin } from '@/services/mapProps';

import { getCategoryImage, getClusterImage } from './pinImages';

/** A cluster takes the ID of its first item, which outlasts changes to its other items. */
export function getClusterId({ items }: Cluster<MapItem>): string {
  return getItemKey(items[0]);
}

export function createClusterPin(cluster: Cluster<MapItem>, isSelected: boolean): MapPin {
  const { position, items } = cluster;
  const pin = { id: getClusterId(cluster), position, isOnTop: isSelected };
  if (items.length > 1) {
    const accessibilityLabel = formatMessage('map.cluster', { count: items.length });
    return { ...pin, image: getClusterImage(items.length), accessibilityLabel };
  }
  const [item] = items;
  const category = item.kind === 'place' ? item.category : item.kind;
  return { ...pin, image: getCategoryImage(category, isSelected), accessibilityLabel: item.name };
}
