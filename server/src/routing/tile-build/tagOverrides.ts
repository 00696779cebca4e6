import type { Tags } from '../../importers/osm/pbf/primitiveBlock';

export type TagOverride = { key: string; value: string };

const VEHICLE_ACCESS_KEYS = ['access', 'vehicle', 'motor_vehicle', 'motorcar'];
const RESTRICTED_ACCESS_PATTERN = /^(private|destination|customers|delivery|permit|residents)$/;
const PUBLIC_ACCESS_PATTERN = /^(yes|designated|permissive)$/;

/** Every key and value that `listTagOverrides` can return. */
export const OVERRIDE_STRINGS = [...VEHICLE_ACCESS_KEYS, 'wheelchair', 'yes', 'no'];

/** Returns the tags to set on a street so that Valhalla routes pedestrians correctly on it. */
export function listTagOverrides(tags: Tags): TagOverride[] {
  // Valhalla keeps wheelchairs off steps, but not off escalators.
  if (tags.highway === 'steps' && tags.conveying) return [{ key: 'wheelchair', value: 'no' }];
  if (!PUBLIC_ACCESS_PATTERN.test(tags.foot ?? tags.access ?? 'yes')) return [];
  // Valhalla takes a pedestrian up to ten minutes around a street that restricts only vehicles.
  return VEHICLE_ACCESS_KEYS.filter((key) => RESTRICTED_ACCESS_PATTERN.test(tags[key] ?? '')).map(
    (key) => ({ key, value: 'yes' }),
  );
}
