import type { ComponentType } from 'react';

import { GoogleMap } from './google-maps/GoogleMap';
import type { MapProps } from './mapProps';

export type Maps = {
  /** Fills its parent. */
  MapView: ComponentType<MapProps>;
};

export const googleMaps: Maps = { MapView: GoogleMap };
