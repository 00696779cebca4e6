import { decode as decodePolyline } from '@mapbox/polyline';

import { isolateText, joinDetails } from '@/i18n/bidirectionalText';
import { formatMessage } from '@/i18n/formatMessage';
import type { Position } from '@contract/common';
import { calculateDistanceMeters } from '@contract/distance';
import { POLYLINE_PRECISION } from '@contract/protocol';
import type { Route, RouteStep } from '@contract/routes';

import { formatDistance, formatDuration } from './measurements';
import type { Units } from './preferences';

export function decodeRouteLine({ polyline }: Route): Position[] {
  return decodePolyline(polyline, POLYLINE_PRECISION).map(([lat, lng]) => ({ lat, lng }));
}

export function describeStep({ maneuver, streetName }: RouteStep): string {
  return streetName
    ? formatMessage(`directions.stepsWithStreet.${maneuver}`, { street: isolateText(streetName) })
    : formatMessage(`directions.steps.${maneuver}`);
}

/** Returns a line such as `650 m · 9 min`. */
export function describeRouteTotals(route: Route, units: Units): string {
  return joinDetails([
    formatDistance(route.distanceMeters, units),
    formatDuration(route.durationSeconds / 60),
  ]);
}

export function describeStraightLine(from: Position, to: Position, units: Units): string {
  const distance = formatDistance(calculateDistanceMeters(from, to), units);
  return formatMessage('directions.straightLine', { distance });
}

/** Returns a link to walking directions in the maps app of `platform`, which supplies the origin. */
export function createSystemDirectionsUrl(destination: Position, platform: string): string {
  const coordinates = `${destination.lat.toFixed(6)},${destination.lng.toFixed(6)}`;
  return platform === 'ios'
    ? `https://maps.apple.com/?daddr=${coordinates}&dirflg=w`
    : `https://www.google.com/maps/dir/?api=1&destination=${encodeURIComponent(coordinates)}&travelmode=walking`;
}
