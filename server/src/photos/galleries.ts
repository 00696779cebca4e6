import type { Gallery } from '@contract/common';

import { getPhotoUrl } from './photoFiles';
import { findPhotos } from './photoRepository';
import type { PhotoRow } from './photoTables';
import type { Database } from '../database/database';

const MAX_GALLERY_LENGTH = 20;

function createGallery(photos: PhotoRow[]): Gallery {
  const photoByFileHash = new Map(photos.map((photo) => [photo.file_hash, photo]));
  const uniquePhotos = [...photoByFileHash.values()].slice(0, MAX_GALLERY_LENGTH);
  return {
    photos: uniquePhotos.map((photo) => getPhotoUrl(photo.file_hash, 'full')),
    cardPhotos: uniquePhotos.map((photo) => getPhotoUrl(photo.file_hash, 'card')),
    photoCredits: uniquePhotos.map((photo) => ({
      author: photo.author,
      licence: photo.licence,
      sourceUrl: photo.source_url,
    })),
  };
}

/**
 * Returns one gallery for each list in `subjectIdLists`, from one query. A gallery holds the photos
 * of its subjects in list order, each photo once.
 */
export async function loadGalleries(
  database: Database,
  subjectIdLists: (string | null)[][],
): Promise<Gallery[]> {
  const subjectIds = subjectIdLists.flat().filter((id) => id !== null);
  const photosBySubjectId = new Map<string | null, PhotoRow[]>(subjectIds.map((id) => [id, []]));
  for (const photo of await findPhotos(database, subjectIds)) {
    photosBySubjectId.get(photo.subject_id)?.push(photo);
  }
  return subjectIdLists.map((ids) =>
    createGallery(ids.flatMap((id) => photosBySubjectId.get(id) ?? [])),
  );
}
