import { program } from 'commander';

import { resolveInputFiles } from '../command-line/inputFiles';
import { runProgram } from '../command-line/runProgram';
import { withDatabase } from '../command-line/withDatabase';
import { dataDirectoryConfigSchema, readConfig } from '../config';
import { importGuides } from '../importers/guide/importGuides';
import { formatImportSummary } from '../importers/importSummary';
import { createValhallaRoutePlanner } from '../routing/valhallaRoutePlanner';

program
  .name('npm run import:guide --')
  .description(
    'Imports places, corrections, walks and city pages. A file replaces the previous guide of its city.',
  )
  .argument('<file...>', 'YAML guide files, one for each city (see docs/guide-files.md)')
  .action(async (fileArguments: string[]) => {
    const filePaths = resolveInputFiles(fileArguments);
    const routePlanner = createValhallaRoutePlanner(
      readConfig(dataDirectoryConfigSchema).DATA_DIRECTORY,
    );
    const { places, walks } = await withDatabase((database) =>
      importGuides({ database, routePlanner }, filePaths),
    );
    console.log(`${formatImportSummary('Places', places)}\n${formatImportSummary('Walks', walks)}`);
  });

runProgram(() => program.parseAsync());
