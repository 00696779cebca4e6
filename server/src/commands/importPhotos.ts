import { writeFile } from 'node:fs/promises';

import { InvalidArgumentError, program } from 'commander';

import { resolveArgumentPath, resolveInputFiles } from '../command-line/inputFiles';
import { parsePositiveInteger } from '../command-line/parsePositiveInteger';
import { runProgram } from '../command-line/runProgram';
import { withDatabase } from '../command-line/withDatabase';
import { dataDirectoryConfigSchema, readConfig } from '../config';
import { formatImportSummary } from '../importers/importSummary';
import { importPhotos } from '../importers/photos/importPhotos';
import { createMissingPhotoManifest } from '../importers/photos/missingPhotos';
import { createPhotoDownloader } from '../importers/photos/photoDownloader';

type Options = {
  contact?: string;
  replace?: true;
  listMissing?: true;
  city?: string;
  limit: number;
};

function parseContact(text: string): string {
  if (!/^[ -~]+$/.test(text) || !/@|^https?:\/\//.test(text)) {
    throw new InvalidArgumentError('Expected an email address or a URL, in ASCII.');
  }
  return text;
}

async function listMissingPhotos([outputFile]: string[], { city, limit }: Options): Promise<void> {
  if (!city) throw new Error('--list-missing requires --city');
  const manifest = await withDatabase((database) =>
    createMissingPhotoManifest(database, { cityId: city, limit }),
  );
  if (outputFile) await writeFile(resolveArgumentPath(outputFile), manifest, { flag: 'wx' });
  else process.stdout.write(manifest);
}

async function importManifests(files: string[], { contact, replace }: Options): Promise<void> {
  if (files.length === 0) throw new Error("missing required argument 'files'");
  const filePaths = resolveInputFiles(files);
  const options = {
    dataDirectory: readConfig(dataDirectoryConfigSchema).DATA_DIRECTORY,
    downloadPhoto: contact ? createPhotoDownloader({ fetch, contact }) : undefined,
    shouldReplace: replace,
    onProgress: console.error,
  };
  const summary = await withDatabase((database) =>
    importPhotos({ database, ...options }, filePaths),
  );
  console.log(formatImportSummary('Photos', summary));
}

program
  .name('npm run import:photos --')
  .description(
    'Copies photos into DATA_DIRECTORY. A manifest is a CSV file with the columns id (a place, ' +
      'event or Wikidata ID), file (a path relative to the manifest, or an https URL), author, ' +
      'licence and source (a link).',
  )
  .argument('[files...]', 'manifests to import; with --list-missing, a new file to write')
  .option(
    '--contact <address>',
    'your email address or website; required to download',
    parseContact,
  )
  .option('--replace', 'remove the other photos of the IDs that the manifests name')
  .option('--list-missing', 'write a manifest to fill in, for prominent places without a photo')
  .option('--city <id>', 'the GeoNames ID of the city for --list-missing')
  .option('--limit <count>', 'how many places --list-missing lists', parsePositiveInteger, 100)
  .action((files: string[], options: Options) =>
    options.listMissing ? listMissingPhotos(files, options) : importManifests(files, options),
  );

runProgram(() => program.parseAsync());
