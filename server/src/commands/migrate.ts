import { program } from 'commander';

import { runProgram } from '../command-line/runProgram';
import { databaseConfigSchema, readConfig } from '../config';
import { connectDatabase } from '../database/database';
import { migrateDatabase } from '../database/migrate';
import { loadGazetteer } from '../importers/gazetteer/loadGazetteer';

program
  .name('npm run db:migrate --')
  .description('Applies pending migrations and, the first time, loads the GeoNames gazetteer.')
  .action(async () => {
    const database = await connectDatabase(readConfig(databaseConfigSchema).DATABASE_URL);
    try {
      console.log(`Migrations: ${await migrateDatabase(database)} applied`);
      console.log(`Cities: ${await loadGazetteer(database, { onProgress: console.error })} added`);
    } finally {
      await database.destroy();
    }
  });

runProgram(() => program.parseAsync());
