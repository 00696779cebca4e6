import { parse } from 'csv-parse/sync';

import { readTextFile } from '../readTextFile';

export const MANIFEST_COLUMNS = ['id', 'file', 'author', 'licence', 'source'] as const;
type Column = (typeof MANIFEST_COLUMNS)[number];

export type ManifestRow = Record<Column, string> & { manifestPath: string; rowNumber: number };

const MAX_MANIFEST_BYTES = 20_000_000;
const DELIMITERS = [',', ';', '\t'];
const REQUIRED_COLUMNS: Column[] = ['id', 'file', 'author', 'licence'];

/** The accepted headings of each column, in lower case and with letters only. */
const COLUMN_HEADINGS: Record<Column, string[]> = {
  id: ['id'],
  file: ['file', 'path', 'url'],
  author: ['author'],
  licence: ['licence', 'license'],
  source: ['source', 'sourceurl', 'sourcelink'],
};

/** Returns the index of `column` in `headerCells`, or -1. */
function findColumnIndex(headerCells: string[], column: Column): number {
  const headings = headerCells.map((cell) => cell.toLowerCase().replace(/[^a-z]/g, ''));
  const heading = COLUMN_HEADINGS[column].find((candidate) => headings.includes(candidate));
  return heading === undefined ? -1 : headings.indexOf(heading);
}

/** Finds the header, which a title or a `sep=` line may precede, and the delimiter that it uses. */
function findHeader(lines: string[]): { lineIndex: number; delimiter: string } {
  for (const [lineIndex, line] of lines.entries()) {
    const delimiter = DELIMITERS.find((candidate) =>
      REQUIRED_COLUMNS.every((column) => findColumnIndex(line.split(candidate), column) >= 0),
    );
    if (delimiter) return { lineIndex, delimiter };
  }
  throw new Error(`expected a header row with the columns ${MANIFEST_COLUMNS.join(', ')}`);
}

function parseManifest(text: string, manifestPath: string): ManifestRow[] {
  const lines = text.split(/\r*\n|\r/);
  const { lineIndex, delimiter } = findHeader(lines);
  const [headerCells, ...records] = parse(lines.join('\n'), {
    delimiter,
    fromLine: lineIndex + 1,
    relaxColumnCount: true,
    relaxQuotes: true,
    trim: true,
  });
  const columnIndexes = MANIFEST_COLUMNS.map((column) => findColumnIndex(headerCells, column));

  return records.flatMap((cells, recordIndex) => {
    const rowNumber = lineIndex + recordIndex + 2;
    if (cells.slice(headerCells.length).some(Boolean)) {
      throw new Error(
        `row ${rowNumber} has more cells than the header; quote values that contain "${delimiter}"`,
      );
    }
    const values = columnIndexes.map((columnIndex) => cells[columnIndex]?.trim() ?? '');
    if (!values.some(Boolean)) return [];
    const [id, file, author, licence, source] = values;
    return { id, file, author, licence, source, manifestPath, rowNumber };
  });
}

/** Reads the non-blank rows of a CSV manifest. */
export async function readManifest(manifestPath: string): Promise<ManifestRow[]> {
  const text = await readTextFile(manifestPath, MAX_MANIFEST_BYTES);
  try {
    return parseManifest(text, manifestPath);
  } catch (cause) {
    throw new Error(`${manifestPath}: ${(cause as Error).message}`, { cause });
  }
}
