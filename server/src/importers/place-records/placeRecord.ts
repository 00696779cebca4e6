import type { Amenity, Position, Source } from '@contract/common';
import type { PlaceCategory } from '@contract/places';

import type { Localized, PlaceText } from '../../places/placeTables';
import type { SourceKind } from '../../sourceKinds';

/** What one source says about one place. Records of the same place merge into one `places` row. */
export type PlaceRecord = {
  sourceKind: SourceKind;
  /** Stable within `sourceKind`. It becomes the place ID when no other record matches. */
  id: string;
  source: Source;
  position?: Position;
  cityId?: string;
  category?: PlaceCategory;
  placeType?: string;
  localName?: string;
  names?: Localized<string>;
  alternateNames?: string[];
  wikidataId?: string;
  /** In the form `en:Colosseum`. */
  wikipediaTitles?: string[];
  imageName?: string;
  address?: string;
  website?: string;
  phone?: string;
  cuisines?: string[];
  diets?: string[];
  openingHours?: string;
  amenities?: Amenity[];
  nearbyAmenities?: Amenity[];
  visitMinutes?: number;
  prominence?: number;
  texts?: Localized<PlaceText>;
  storySource?: Localized<string>;
};
