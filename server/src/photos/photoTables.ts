export type PhotoTables = {
  photos: {
    /** A place ID, an event ID, an event series ID or a Wikidata ID. */
    subject_id: string;
    /** The stem of the file names under `DATA_DIRECTORY/photos`. */
    file_hash: string;
    sort_index: number;
    author: string;
    licence: string;
    source_url: string | null;
  };
  /** Finished downloads, so that a repeated or resumed import requests no URL twice. */
  photo_downloads: { url_hash: string; file_hash: string };
};

export type PhotoRow = PhotoTables['photos'];
