import { Platform } from 'react-native';

import {
  addUsageCounts,
  deleteUsageCounts,
  listUsageCounts,
  subtractUsageCounts,
} from '@/database/usageCountRepository';
import { usePreferenceStore } from '@/store/preferenceStore';
import { recordUsage, useUsageStore } from '@/store/usageStore';
import { TELEMETRY_NAMES } from '@contract/protocol';

import type { Services } from './services';

/** Also the delay of the first batch, which therefore never competes with the requests of a launch. */
export const TELEMETRY_INTERVAL_MS = 60_000;

/** How long a fatal error waits for its count to be stored before it ends the app. */
const CRASH_WRITE_TIMEOUT_MS = 500;

type TelemetryServices = Pick<Services, 'buildConfig' | 'database' | 'guideApi'>;

function isTelemetryEnabled(): boolean {
  return usePreferenceStore.getState().isTelemetryEnabled;
}

/** Telemetry never shows a failure to the user. Unsent counts go out with the next batch. */
function ignoreFailure(): void {}

/** Moves the counts from memory to SQLite, or discards them if the user has opted out. */
async function storeCounts({ database }: TelemetryServices): Promise<void> {
  const countsByName = useUsageStore.getState();
  const counts = TELEMETRY_NAMES.map((name) => ({ name, count: countsByName[name] ?? 0 })).filter(
    ({ count }) => count > 0,
  );
  if (counts.length === 0) return;
  useUsageStore.setState({}, true);
  if (isTelemetryEnabled()) await addUsageCounts(database, counts);
}

async function sendCounts({ buildConfig, database, guideApi }: TelemetryServices): Promise<void> {
  const counts = await listUsageCounts(database);
  if (counts.length === 0 || !isTelemetryEnabled()) return;
  await guideApi.sendTelemetry({
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    appVersion: buildConfig.appVersion,
    counts,
  });
  await subtractUsageCounts(database, counts);
}

/** Counts each uncaught error, then hands it to the previous handler. Returns a function that stops this. */
function countUncaughtErrors({ database }: TelemetryServices): () => void {
  const previousHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    if (isTelemetryEnabled()) {
      await Promise.race([
        addUsageCounts(database, [{ name: 'uncaughtError', count: 1 }]).catch(ignoreFailure),
        new Promise((resolve) => setTimeout(resolve, CRASH_WRITE_TIMEOUT_MS)),
      ]);
    }
    previousHandler(error, isFatal);
  });
  return () => ErrorUtils.setGlobalHandler(previousHandler);
}

/** Counts the launch, stores each count as it is recorded, and sends batches. Returns a function that stops it. */
export function startTelemetry(services: TelemetryServices): () => void {
  const timer = setInterval(() => sendCounts(services).catch(ignoreFailure), TELEMETRY_INTERVAL_MS);
  const stopStoring = useUsageStore.subscribe(() => storeCounts(services).catch(ignoreFailure));
  const stopWatchingOptOut = usePreferenceStore.subscribe((preferences, previous) => {
    if (previous.isTelemetryEnabled && !preferences.isTelemetryEnabled) {
      deleteUsageCounts(services.database).catch(ignoreFailure);
    }
  });
  const stopCountingErrors = countUncaughtErrors(services);
  recordUsage('appOpened');
  return () => {
    clearInterval(timer);
    stopStoring();
    stopWatchingOptOut();
    stopCountingErrors();
  };
}
