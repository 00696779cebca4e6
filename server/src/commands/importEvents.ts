import { InvalidArgumentError, program } from 'commander';
import { z } from 'zod';

import { resolveInputFiles } from '../command-line/inputFiles';
import { runProgram } from '../command-line/runProgram';
import { withDatabase } from '../command-line/withDatabase';
import { importEvents } from '../importers/events/importEvents';
import { HORIZON_DAYS } from '../importers/events/occurrences';
import { formatImportSummary } from '../importers/importSummary';

type Options = { city: string; from?: string; ticketLinks: boolean };

function parseDate(text: string): string {
  if (!z.iso.date().safeParse(text).success)
    throw new InvalidArgumentError('Expected a date as YYYY-MM-DD.');
  return text;
}

program
  .name('npm run import:events --')
  .description(
    `Imports a city's events from iCalendar files, with recurrences for ${HORIZON_DAYS} days. ` +
      'A re-import removes cancelled events, and those that have left the file at the same path.',
  )
  .argument('<files...>', '.ics files')
  .requiredOption('--city <id>', 'the GeoNames ID of the city')
  .option('--from <date>', 'the first day to import, as YYYY-MM-DD (default: today)', parseDate)
  .option('--ticket-links', "use each event's https URL as its ticket link", false)
  .action(async (files: string[], { city, from, ticketLinks }: Options) => {
    const filePaths = resolveInputFiles(files);
    const options = { cityId: city, from, hasTicketLinks: ticketLinks, onProgress: console.error };
    const summary = await withDatabase((database) => importEvents(database, options, filePaths));
    console.log(formatImportSummary('Events', summary));
  });

runProgram(() => program.parseAsync());
