import { readDetails } from './details';
import type { OsmElement } from './extractReader';
import type { FacilityFinder } from './facilities';
import { readNames } from './names';
import { findClosureReason, type PlaceKind } from './placeKinds';
import { calculateProminence } from './prominence';
import { readReferences } from './references';
import { readTexts } from './texts';
import { isEatery, type PlaceRecord } from '../place-records/placeRecord';

/** Converts an element of the given `kind`, or says why it is not a place. */
export function convertElement(
  { type, id, tags, position }: OsmElement,
  kind: PlaceKind,
  findNearbyFacilities: FacilityFinder,
): PlaceRecord | { skipReason: string } {
  const closureReason = findClosureReason(tags, kind);
  if (closureReason) return { skipReason: closureReason };
  const names = readNames(tags);
  if (!names) return { skipReason: 'no usable name' };
  if (!position) return { skipReason: 'no position in the extract' };
  const record: PlaceRecord = {
    sourceKind: 'osm',
    id: `osm-${type[0]}${id}`,
    source: {
      name: 'OpenStreetMap contributors',
      url: `https://www.openstreetmap.org/${type}/${id}`,
      licence: 'ODbL',
      isModelWritten: false,
    },
    position,
    category: kind.category,
    placeType: kind.placeType,
    nearbyAmenities: findNearbyFacilities(position),
    ...names,
    ...readReferences(tags),
    ...readDetails(tags),
    ...readTexts(tags, { isSight: !isEatery(kind) }),
  };
  record.prominence = calculateProminence(tags, kind, record);
  return record;
}
