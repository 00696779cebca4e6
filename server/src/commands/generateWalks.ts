import { program } from 'commander';

import { runProgram } from '../command-line/runProgram';
import { withDatabase } from '../command-line/withDatabase';
import { dataDirectoryConfigSchema, readConfig } from '../config';
import { formatImportSummary } from '../importers/importSummary';
import { findCurrentTileSet } from '../routing/tileSets';
import { createValhallaRoutePlanner } from '../routing/valhallaRoutePlanner';
import { generateWalks } from '../walks/generation/generateWalks';

program
  .name('npm run generate:walks --')
  .description('Generates highlight, museum and food walks for each city that has routing tiles.')
  .option('--city <id>', 'only the city with this GeoNames ID')
  .action(async ({ city }: { city?: string }) => {
    const { DATA_DIRECTORY } = readConfig(dataDirectoryConfigSchema);
    if (!findCurrentTileSet(DATA_DIRECTORY)) {
      throw new Error(
        `DATA_DIRECTORY ${DATA_DIRECTORY} holds no routing tiles: run npm run build:routing`,
      );
    }
    const routePlanner = createValhallaRoutePlanner(DATA_DIRECTORY);
    const summary = await withDatabase((database) =>
      generateWalks({ database, routePlanner, onProgress: console.error }, city),
    );
    console.log(formatImportSummary('Walks', summary));
  });

runProgram(() => program.parseAsync());
