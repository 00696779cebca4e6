import { program } from 'commander';

import { resolveInputFiles } from '../command-line/inputFiles';
import { runProgram } from '../command-line/runProgram';
import { withDatabase } from '../command-line/withDatabase';
import { formatImportSummary } from '../importers/importSummary';
import { importOsm } from '../importers/osm/importOsm';

program
  .name('npm run import:osm --')
  .description(
    'Imports places from OpenStreetMap. A place that has left a re-imported extract leaves search.',
  )
  .argument('<file...>', '.osm.pbf extracts')
  .action(async (fileArguments: string[]) => {
    const filePaths = resolveInputFiles(fileArguments);
    const summary = await withDatabase((database) =>
      importOsm({ database, onProgress: console.error }, filePaths),
    );
    console.log(formatImportSummary('Places', summary));
  });

runProgram(() => program.parseAsync());
