import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const [exportDirectory] = process.argv.slice(2);

function readBundledSources(platform: string): string[] {
  const bundleDirectory = join(exportDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(join(bundleDirectory, fileName), 'utf8')).sources,
    );
}

for (const platform of ['ios', 'android']) {
  const sources = readBundledSources(platform);
  // Fails if the form of the paths changes, which would make the next check pass for nothing.
  if (!sources.includes('/src/App.tsx'))
    throw new Error(`The ${platform} source map lacks /src/App.tsx`);
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0)
    throw new Error(`The ${platform} bundle includes ${devSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
