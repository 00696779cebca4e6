import type { SearchCategory } from '@contract/search';

// Pins are bundled images because view markers are slow, and clip or vanish on Android.

type PinImages = { normal: number; highlighted: number };

const CATEGORY_IMAGES: Record<SearchCategory, PinImages> = {
  landmark: {
    normal: require('../../../assets/map/landmark.png'),
    highlighted: require('../../../assets/map/landmark-selected.png'),
  },
  restaurant: {
    normal: require('../../../assets/map/restaurant.png'),
    highlighted: require('../../../assets/map/restaurant-selected.png'),
  },
  cafe: {
    normal: require('../../../assets/map/cafe.png'),
    highlighted: require('../../../assets/map/cafe-selected.png'),
  },
  market: {
    normal: require('../../../assets/map/market.png'),
    highlighted: require('../../../assets/map/market-selected.png'),
  },
  experience: {
    normal: require('../../../assets/map/experience.png'),
    highlighted: require('../../../assets/map/experience-selected.png'),
  },
  walk: {
    normal: require('../../../assets/map/walk.png'),
    highlighted: require('../../../assets/map/walk-selected.png'),
  },
  event: {
    normal: require('../../../assets/map/event.png'),
    highlighted: require('../../../assets/map/event-selected.png'),
  },
};

const CLUSTER_IMAGES: { minCount: number; image: number }[] = [
  { minCount: 2, image: require('../../../assets/map/cluster-2.png') },
  { minCount: 3, image: require('../../../assets/map/cluster-3.png') },
  { minCount: 4, image: require('../../../assets/map/cluster-4.png') },
  { minCount: 5, image: require('../../../assets/map/cluster-5.png') },
  { minCount: 6, image: require('../../../assets/map/cluster-6.png') },
  { minCount: 7, image: require('../../../assets/map/cluster-7.png') },
  { minCount: 8, image: require('../../../assets/map/cluster-8.png') },
  { minCount: 9, image: require('../../../assets/map/cluster-9.png') },
  { minCount: 10, image: require('../../../assets/map/cluster-10.png') },
  { minCount: 20, image: require('../../../assets/map/cluster-20.png') },
  { minCount: 50, image: require('../../../assets/map/cluster-50.png') },
  { minCount: 100, image: require('../../../assets/map/cluster-100.png') },
];

const STOP_IMAGES: number[] = [
  require('../../../assets/map/stop-1.png'),
  require('../../../assets/map/stop-2.png'),
  require('../../../assets/map/stop-3.png'),
  require('../../../assets/map/stop-4.png'),
  require('../../../assets/map/stop-5.png'),
  require('../../../assets/map/stop-6.png'),
  require('../../../assets/map/stop-7.png'),
  require('../../../assets/map/stop-8.png'),
  require('../../../assets/map/stop-9.png'),
  require('../../../assets/map/stop-10.png'),
  require('../../../assets/map/stop-11.png'),
  require('../../../assets/map/stop-12.png'),
  require('../../../assets/map/stop-13.png'),
  require('../../../assets/map/stop-14.png'),
  require('../../../assets/map/stop-15.png'),
];

const CURRENT_STOP_IMAGES: number[] = [
  require('../../../assets/map/stop-1-current.png'),
  require('../../../assets/map/stop-2-current.png'),
  require('../../../assets/map/stop-3-current.png'),
  require('../../../assets/map/stop-4-current.png'),
  require('../../../assets/map/stop-5-current.png'),
  require('../../../assets/map/stop-6-current.png'),
  require('../../../assets/map/stop-7-current.png'),
  require('../../../assets/map/stop-8-current.png'),
  require('../../../assets/map/stop-9-current.png'),
  require('../../../assets/map/stop-10-current.png'),
  require('../../../assets/map/stop-11-current.png'),
  require('../../../assets/map/stop-12-current.png'),
  require('../../../assets/map/stop-13-current.png'),
  require('../../../assets/map/stop-14-current.png'),
  require('../../../assets/map/stop-15-current.png'),
];

export function getCategoryImage(category: SearchCategory, isHighlighted: boolean): number {
  return CATEGORY_IMAGES[category][isHighlighted ? 'highlighted' : 'normal'];
}

/** `itemCount` is at least 2. From 10, the image shows a lower bound such as `20+`. */
export function getClusterImage(itemCount: number): number {
  const candidates = CLUSTER_IMAGES.filter(({ minCount }) => minCount <= itemCount);
  return candidates[candidates.length - 1].image;
}

export function getStopImage(stopIndex: number, isCurrent: boolean): number {
  return (isCurrent ? CURRENT_STOP_IMAGES : STOP_IMAGES)[stopIndex];
}
