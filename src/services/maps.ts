export type Maps = Record<never, never>;

export const googleMaps: Maps = {};
