import { program } from 'commander';

import { parseDayCount } from '../command-line/parseDayCount';
import { parsePositiveInteger } from '../command-line/parsePositiveInteger';
import { runProgram } from '../command-line/runProgram';
import { withDatabase } from '../command-line/withDatabase';
import { formatReportsAsCsv } from '../reports/reportCsv';
import { listReports } from '../reports/reportRepository';

program
  .name('npm run list:reports --')
  .description('Prints the reports on answers, explanations and stories as CSV, newest first.')
  .option('--days <count>', 'how many days to print', parseDayCount, 30)
  .option('--limit <count>', 'the most reports to print', parsePositiveInteger, 1000)
  .action(async ({ days, limit }: { days: number; limit: number }) => {
    const reports = await withDatabase((database) =>
      listReports(database, { dayCount: days, limit }),
    );
    process.stdout.write(formatReportsAsCsv(reports));
    if (reports.length === limit) console.error(`Stopped at --limit ${limit}`);
  });

runProgram(() => program.parseAsync());
