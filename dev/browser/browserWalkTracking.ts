export const browserWalkTracking = {};
