import { program } from 'commander';
import { stringify } from 'csv-stringify/sync';

import { parseDayCount } from '../command-line/parseDayCount';
import { runProgram } from '../command-line/runProgram';
import { withDatabase } from '../command-line/withDatabase';
import { listDailyTotals } from '../telemetry/telemetryRepository';

program
  .name('npm run list:telemetry --')
  .description('Prints the daily usage and error totals as CSV.')
  .option('--days <count>', 'how many days to print', parseDayCount, 30)
  .action(async ({ days }: { days: number }) => {
    const totals = await withDatabase((database) => listDailyTotals(database, days));
    const columns = ['day', 'name', 'platform', 'appVersion', 'total'];
    process.stdout.write(stringify(totals, { header: true, columns }));
  });

runProgram(() => program.parseAsync());
