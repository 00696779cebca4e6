import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { createValhallaConfig } from '../valhallaConfig';

/** The package's `valhalla` command exits with 0 when a tool crashes, so tools are run directly. */
function getToolDirectory(): string {
  const packageDirectory = dirname(require.resolve('@valhallajs/valhallajs'));
  const commandPath = join(packageDirectory, 'bin', 'valhalla-cli.js');
  return execFileSync(process.execPath, [commandPath, 'print_bin_path']).toString().trim();
}

export async function runValhallaTool(
  toolName: 'valhalla_build_admins' | 'valhalla_build_tiles',
  tileSetDirectory: string,
  extractPaths: string[],
): Promise<void> {
  const configFileName = 'valhalla.json';
  const config = createValhallaConfig(tileSetDirectory);
  await writeFile(join(tileSetDirectory, configFileName), JSON.stringify(config));
  const tool = spawn(
    join(getToolDirectory(), toolName),
    ['--config', configFileName, ...extractPaths],
    { cwd: tileSetDirectory, stdio: ['ignore', 'ignore', 'pipe'] },
  );
  let lastOutput = '';
  tool.stderr.on('data', (chunk) => (lastOutput = String(chunk).trim() || lastOutput));
  const [exitCode, signal] = await once(tool, 'close');
  if (exitCode !== 0) {
    throw new Error(`${toolName} ended with ${signal ?? `exit code ${exitCode}`} ${lastOutput}`);
  }
}
