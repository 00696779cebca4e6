import type { TelemetryName } from '@contract/telemetry';

import { createResettableStore } from './resettableStore';

/** Usage and error counts that are not stored yet. */
export const useUsageStore = createResettableStore<Partial<Record<TelemetryName, number>>>({});

export function recordUsage(name: TelemetryName): void {
  useUsageStore.setState((counts) => ({ [name]: (counts[name] ?? 0) + 1 }));
}
