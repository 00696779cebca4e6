import type { MapStyleElement } from 'react-native-maps';

import { COLORS } from '@/design-system/tokens';

/** Google's own points of interest are hidden, so that every pin on the map is one of Rawi's. */
export const DARK_MAP_STYLE: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: COLORS.background }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { elementType: 'labels.text.fill', stylers: [{ color: COLORS.secondary }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: COLORS.background }] },
  {
    featureType: 'administrative',
    elementType: 'geometry.stroke',
    stylers: [{ color: COLORS.outline }],
  },
  {
    featureType: 'landscape.man_made',
    elementType: 'geometry.stroke',
    stylers: [{ color: COLORS.line }],
  },
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
  { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: COLORS.card }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: COLORS.raised }] },
  { featureType: 'transit', elementType: 'geometry', stylers: [{ color: COLORS.control }] },
  {
    featureType: 'water',
    elementType: 'geometry',
    stylers: [{ color: COLORS.walk }, { lightness: -80 }],
  },
];
