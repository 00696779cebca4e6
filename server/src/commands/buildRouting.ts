import { program } from 'commander';

import { resolveInputFiles } from '../command-line/inputFiles';
import { runProgram } from '../command-line/runProgram';
import { dataDirectoryConfigSchema, readConfig } from '../config';
import { formatImportSummary } from '../importers/importSummary';
import { buildTiles } from '../routing/tile-build/buildTiles';

program
  .name('npm run build:routing --')
  .description(
    'Builds routing tiles in DATA_DIRECTORY. Areas from earlier builds stay, unless a given ' +
      'extract covers them. A running server uses the new tiles at once.',
  )
  .argument('<files...>', 'OpenStreetMap extracts (.osm.pbf)')
  .option('--replace-all', 'drop the areas of earlier builds', false)
  .action(async (files: string[], { replaceAll }: { replaceAll: boolean }) => {
    const { DATA_DIRECTORY } = readConfig(dataDirectoryConfigSchema);
    const summary = await buildTiles(
      { dataDirectory: DATA_DIRECTORY, replacesAll: replaceAll, onProgress: console.error },
      resolveInputFiles(files),
    );
    console.log(formatImportSummary('Extracts', summary));
  });

runProgram(() => program.parseAsync());
