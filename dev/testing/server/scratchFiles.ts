import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

/** Creates a directory that is deleted after the running test. */
export function createScratchDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'rawi-test-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}

/** Writes a file, by default into a new scratch directory, and returns its path. */
export function writeScratchFile(
  fileName: string,
  content: string | Buffer,
  directory = createScratchDirectory(),
): string {
  const filePath = join(directory, fileName);
  writeFileSync(filePath, content);
  return filePath;
}
