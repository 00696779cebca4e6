import type { DeviceLocation, LocationPermission } from '@/services/location';
import type { Position } from '@contract/common';

export type FakeLocation = DeviceLocation & {
  permission: LocationPermission;
  /** What the user answers when asked for the permission. */
  promptAnswer: LocationPermission;
  position: Position | null;
  moveTo: (position: Position) => void;
};

export function createFakeLocation(): FakeLocation {
  const listeners = new Set<(position: Position) => void>();
  const location: FakeLocation = {
    permission: 'undetermined',
    promptAnswer: 'precise',
    position: null,
    getPermission: async () => location.permission,
    requestPermission: async () => (location.permission = location.promptAnswer),
    getPosition: async () => location.position,
    async watchPosition(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    moveTo(position) {
      location.position = position;
      for (const listener of listeners) listener(position);
    },
  };
  return location;
}
