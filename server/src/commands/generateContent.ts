import { program } from 'commander';

import { parsePositiveInteger } from '../command-line/parsePositiveInteger';
import { runProgram } from '../command-line/runProgram';
import { withDatabase } from '../command-line/withDatabase';
import { languageModelConfigSchema, readConfig } from '../config';
import { generateContent } from '../content-generation/generateContent';
import { formatImportSummary } from '../importers/importSummary';
import { createChatCompletionsModel } from '../language-model/chatCompletionsModel';

type Options = { city?: string; places: number; maxCalls: number };

program
  .name('npm run generate:content --')
  .description(
    'Generates stories, tips and Arabic text for the most prominent places. Run it again to resume.',
  )
  .option('--city <id>', 'a GeoNames ID (default: every city that has places)')
  .option('--places <count>', 'how many places in each city', parsePositiveInteger, 50)
  .option('--max-calls <count>', 'the most model calls in this run', parsePositiveInteger, 500)
  .action(async ({ city, places, maxCalls }: Options) => {
    const languageModel = createChatCompletionsModel(readConfig(languageModelConfigSchema));
    const summary = await withDatabase((database) =>
      generateContent(
        { database, languageModel },
        { cityId: city, placesPerCity: places, maxCallCount: maxCalls, onProgress: console.error },
      ),
    );
    console.log(formatImportSummary('City names and pages', summary.cities));
    console.log(formatImportSummary('Place texts', summary.places));
    console.log(formatImportSummary('Stories', summary.stories));
    console.log(`Model calls: ${summary.callCount}`);
    if (summary.isStoppedAtLimit) console.log('Stopped at --max-calls. Run it again to resume.');
  });

runProgram(() => program.parseAsync());
