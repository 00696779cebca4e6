import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

/**
 * Each successful build is a numbered directory under `routing/`, and the highest number is
 * current. A build appears by one rename, so no reader sees a partial one.
 */
export type TileSet = { version: number; directory: string };

export function getRoutingDirectory(dataDirectory: string): string {
  return join(dataDirectory, 'routing');
}

export function findCurrentTileSet(dataDirectory: string): TileSet | undefined {
  const routingDirectory = getRoutingDirectory(dataDirectory);
  const names = existsSync(routingDirectory) ? readdirSync(routingDirectory) : [];
  const versions = names.map(Number).filter(Number.isInteger);
  if (versions.length === 0) return undefined;
  const version = Math.max(...versions);
  return { version, directory: join(routingDirectory, String(version)) };
}
