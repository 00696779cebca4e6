import type { Maneuver, Route, RouteStep } from '@contract/routes';

import type { Leg } from './routePlanner';

type ValhallaManeuver = { type: number; street_names?: string[]; length: number; time: number };

export type ValhallaTrip = {
  summary: { length: number; time: number };
  legs: { shape: string; maneuvers: ValhallaManeuver[] }[];
};

/** The values of `DirectionsLeg.Maneuver.Type` in Valhalla's directions.proto. */
const VALHALLA_TYPES: [Maneuver, number[]][] = [
  ['depart', [1, 2, 3]],
  ['arrive', [4, 5, 6]],
  ['slightRight', [9, 18, 20, 23, 37]],
  ['right', [10]],
  ['sharpRight', [11]],
  ['uTurn', [12, 13]],
  ['sharpLeft', [14]],
  ['left', [15]],
  ['slightLeft', [16, 19, 21, 24, 38]],
  ['roundabout', [26]],
  ['ferry', [28]],
  ['elevator', [39]],
  ['steps', [40]],
  ['escalator', [41]],
];

const MANEUVER_BY_TYPE = new Map(
  VALHALLA_TYPES.flatMap(([maneuver, types]) => types.map((type) => [type, maneuver] as const)),
);

export function convertToLeg(kilometers: number, seconds: number): Leg {
  return { distanceMeters: Math.round(kilometers * 1000), durationSeconds: Math.round(seconds) };
}

function convertToStep({ type, street_names, length, time }: ValhallaManeuver): RouteStep {
  return {
    maneuver: MANEUVER_BY_TYPE.get(type) ?? 'continue',
    streetName: street_names?.[0] ?? null,
    ...convertToLeg(length, time),
  };
}

/** Converts a trip between two locations. */
export function convertToRoute({ summary, legs: [leg] }: ValhallaTrip): Route {
  return {
    polyline: leg.shape,
    ...convertToLeg(summary.length, summary.time),
    steps: leg.maneuvers.map(convertToStep),
  };
}
