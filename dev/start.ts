import { networkInterfaces } from 'node:os';

import { concurrently } from 'concurrently';

import { EXPO_VARIABLES } from './expoVariables';
import { createDatabaseIfMissing } from './server/localDatabase';
import { loadSampleData } from './server/sampleData';
import { waitForUrl } from './waitForUrl';
import { runProgram } from '../server/src/command-line/runProgram';
import { readConfig, serverConfigSchema } from '../server/src/config';

const PHONE_BUNDLER_PORT = 8081;
const PREVIEW_PORT = 8082;

function listPhoneUrls(): string[] {
  const hosts = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  return (hosts.length > 0 ? hosts : ['localhost']).map(
    (host) => `http://${host}:${PHONE_BUNDLER_PORT}`,
  );
}

async function printAddresses(apiPort: number): Promise<void> {
  await waitForUrl(`http://localhost:${apiPort}/health`);
  await waitForUrl(`http://localhost:${PHONE_BUNDLER_PORT}/status`);
  await waitForUrl(`http://localhost:${PREVIEW_PORT}/status`);
  console.log(`
Rawi is running. Press Ctrl-C to stop it.
  Preview  http://localhost:${PREVIEW_PORT}
  Phone    open the development build and enter ${listPhoneUrls().join(' or ')}
  API      http://localhost:${apiPort}
`);
}

runProgram(async () => {
  const config = readConfig(serverConfigSchema);
  await createDatabaseIfMissing(config.DATABASE_URL);
  console.log('Loading the sample cities. The first run takes about half a minute.');
  await loadSampleData(config.DATABASE_URL, config.DATA_DIRECTORY);

  const env = { ...EXPO_VARIABLES, EXPO_PUBLIC_API_PORT: config.PORT };
  const { result } = concurrently(
    [
      {
        name: 'api',
        command: 'tsx dev/server/main.ts',
        env: { LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn' },
      },
      {
        name: 'phone',
        command: `expo start dev/phone --dev-client --port ${PHONE_BUNDLER_PORT}`,
        env,
      },
      { name: 'preview', command: `expo start dev/browser --port ${PREVIEW_PORT}`, env },
    ],
    { prefix: 'name', killOthersOn: ['success', 'failure'] },
  );
  printAddresses(config.PORT).catch((error: Error) => console.error(error.message));
  // A process that failed has printed its own cause.
  process.exit(
    await result.then(
      () => 0,
      () => 1,
    ),
  );
});
