import { program } from 'commander';

import { resolveInputFiles } from '../command-line/inputFiles';
import { runProgram } from '../command-line/runProgram';
import { withDatabase } from '../command-line/withDatabase';
import { formatImportSummary } from '../importers/importSummary';
import { importWiki } from '../importers/wiki/importWiki';

program
  .name('npm run import:wiki --')
  .description(
    'Imports descriptions, prices, tips, story text, places and city pages from dumps of English ' +
      'Wikivoyage and of English or Arabic Wikipedia.',
  )
  .argument('<files...>', 'MediaWiki .xml or .xml.bz2 files')
  .action(async (files: string[]) => {
    const filePaths = resolveInputFiles(files);
    const summaries = await withDatabase((database) =>
      importWiki(database, filePaths, console.error),
    );
    console.log(formatImportSummary('Wikivoyage listings', summaries.listings));
    console.log(formatImportSummary('Wikipedia articles', summaries.articles));
    console.log(formatImportSummary('City pages', summaries.cityPages));
  });

runProgram(() => program.parseAsync());
