import { basename } from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { idSchema } from '@contract/common';

import { type ManifestRow, readManifest } from './photoManifest';
import { copyPhoto, type PhotoSourceDependencies } from './photoSources';
import { deletePhotoFiles } from './photoStorage';
import type { Database } from '../../database/database';
import { findEventSeriesId } from '../../events/eventRepository';
import {
  deletePhoto,
  findPhotos,
  isPhotoFileReferenced,
  upsertPhoto,
} from '../../photos/photoRepository';
import type { PhotoRow } from '../../photos/photoTables';
import { findPlaceRow } from '../../places/placeRepository';
import {
  countSkipped,
  createImportSummary,
  type ImportSummary,
  type ProgressListener,
} from '../importSummary';
import { getSkipReason, SkippedRecordError } from '../skippedRecordError';

type PhotoImportOptions = PhotoSourceDependencies & {
  /** Removes the photos that the manifests no longer list, for the IDs that they name. */
  shouldReplace?: boolean;
  onProgress?: ProgressListener;
};

type PhotoImport = PhotoImportOptions & { summary: ImportSummary };

const PROGRESS_SUBJECT_INTERVAL = 20;

/** A Wikidata ID needs no place yet. An event's photo belongs to all of its occurrences. */
async function findSubjectId(database: Database, id: string): Promise<string | undefined> {
  if (/^Q\d+$/i.test(id)) return id.toUpperCase();
  if (!idSchema.safeParse(id).success) return undefined;
  return (await findPlaceRow(database, id))?.id ?? (await findEventSeriesId(database, id));
}

function readCredit(row: ManifestRow): Pick<PhotoRow, 'author' | 'licence' | 'source_url'> {
  for (const column of ['file', 'author', 'licence'] as const) {
    if (!row[column]) throw new SkippedRecordError(`${column} is empty`);
  }
  if (row.source && !(/^https?:\/\//i.test(row.source) && URL.canParse(row.source))) {
    throw new SkippedRecordError('source is not an http or https URL');
  }
  const sourceUrl = row.source ? new URL(row.source).href : null;
  return { author: row.author, licence: row.licence, source_url: sourceUrl };
}

function skipRow({ summary, onProgress }: PhotoImport, row: ManifestRow, reason: string): void {
  countSkipped(summary, reason);
  onProgress?.(`${basename(row.manifestPath)}: row ${row.rowNumber} skipped: ${reason}`);
}

async function removePhotos(photoImport: PhotoImport, photos: PhotoRow[]): Promise<void> {
  const { database, dataDirectory, summary } = photoImport;
  for (const photo of photos) {
    await deletePhoto(database, photo);
    summary.removedCount++;
    if (!(await isPhotoFileReferenced(database, photo.file_hash))) {
      await deletePhotoFiles(dataDirectory, photo.file_hash);
    }
  }
}

async function importGallery(
  photoImport: PhotoImport,
  subjectId: string,
  rows: ManifestRow[],
): Promise<void> {
  const { database, summary, shouldReplace } = photoImport;
  const storedPhotos = await findPhotos(database, [subjectId]);
  const fileHashes = new Set<string>();
  for (const [sortIndex, row] of rows.entries()) {
    try {
      const credit = readCredit(row);
      const fileHash = await copyPhoto(photoImport, row);
      if (fileHashes.has(fileHash)) throw new SkippedRecordError('duplicate of an earlier row');
      fileHashes.add(fileHash);

      const photo = {
        subject_id: subjectId,
        file_hash: fileHash,
        sort_index: sortIndex,
        ...credit,
      };
      const storedPhoto = storedPhotos.find((candidate) => candidate.file_hash === fileHash);
      if (isDeepStrictEqual(photo, storedPhoto)) {
        summary.unchangedCount++;
      } else {
        await upsertPhoto(database, photo);
        summary[storedPhoto ? 'updatedCount' : 'addedCount']++;
      }
    } catch (error) {
      skipRow(photoImport, row, getSkipReason(error));
    }
  }

  // A skipped row may stand for a stored photo, so an incomplete gallery replaces nothing.
  const isComplete = fileHashes.size === rows.filter((row) => row.file).length;
  if (shouldReplace && isComplete) {
    const unlistedPhotos = storedPhotos.filter((photo) => !fileHashes.has(photo.file_hash));
    await removePhotos(photoImport, unlistedPhotos);
  }
}

/**
 * Imports the photos that the manifests at `filePaths` list. Every manifest is parsed before the
 * first write. Each photo is committed by itself, so an interrupted import resumes.
 */
export async function importPhotos(
  options: PhotoImportOptions,
  filePaths: string[],
): Promise<ImportSummary> {
  const photoImport = { ...options, summary: createImportSummary() };
  const manifests = await Promise.all(filePaths.map(readManifest));

  const rowsBySubjectId = new Map<string, ManifestRow[]>();
  for (const row of manifests.flat()) {
    const subjectId = await findSubjectId(options.database, row.id);
    if (subjectId) rowsBySubjectId.set(subjectId, [...(rowsBySubjectId.get(subjectId) ?? []), row]);
    else skipRow(photoImport, row, 'id is not a known place, a known event or a Wikidata ID');
  }

  for (const [index, [subjectId, rows]] of [...rowsBySubjectId].entries()) {
    if (index > 0 && index % PROGRESS_SUBJECT_INTERVAL === 0) {
      options.onProgress?.(`${index} of ${rowsBySubjectId.size} galleries imported`);
    }
    await importGallery(photoImport, subjectId, rows);
  }
  return photoImport.summary;
}
