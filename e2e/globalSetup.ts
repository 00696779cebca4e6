import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

import express from 'express';
import type { TestProject } from 'vitest/node';

import { EXPO_VARIABLES } from '../dev/expoVariables';
import { createScratchDatabase } from '../dev/server/localDatabase';
import { loadSampleData } from '../dev/server/sampleData';
import { waitForUrl } from '../dev/waitForUrl';

declare module 'vitest' {
  interface ProvidedContext {
    previewUrl: string;
  }
}

/** Fixed, because the bundler inlines it into output that it caches. */
const API_PORT = '4077';

async function exportPreview(): Promise<string> {
  await promisify(execFile)('npx', ['expo', 'export', 'dev/browser'], {
    env: {
      ...process.env,
      ...EXPO_VARIABLES,
      NODE_ENV: 'production',
      EXPO_PUBLIC_API_PORT: API_PORT,
    },
  });
  return resolve('dev/browser/dist');
}

async function servePreview(root: string): Promise<Server> {
  const server = express()
    .use(express.static(root), (_request, response) => response.sendFile('index.html', { root }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return server;
}

/** Starts the dev server on a scratch database, and serves an export of the browser preview. */
export default async function startEnvironment(project: TestProject): Promise<() => Promise<void>> {
  const previewDirectory = await exportPreview();
  const { databaseUrl, drop } = await createScratchDatabase();
  const dataDirectory = await mkdtemp(join(tmpdir(), 'rawi-e2e-'));
  await loadSampleData(databaseUrl, dataDirectory);

  const api = spawn(process.execPath, ['--import', 'tsx', 'dev/server/main.ts'], {
    stdio: 'inherit',
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      DATA_DIRECTORY: dataDirectory,
      LISTEN_ADDRESS: '127.0.0.1',
      PORT: API_PORT,
      LLM_BASE_URL: '',
      LOG_LEVEL: 'warn',
    },
  });
  await waitForUrl(`http://127.0.0.1:${API_PORT}/health`);
  const preview = await servePreview(previewDirectory);
  project.provide('previewUrl', `http://127.0.0.1:${(preview.address() as AddressInfo).port}`);

  return async () => {
    preview.close();
    api.kill('SIGKILL');
    await Promise.all([drop(), rm(dataDirectory, { recursive: true })]);
  };
}
