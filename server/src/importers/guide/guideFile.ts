import { type Document, isNode, LineCounter, parseDocument } from 'yaml';
import { z } from 'zod';

import type { Source } from '@contract/common';

import { type Guide, guideSchema } from './guideSchema';
import { readTextFile } from '../readTextFile';

const MAX_GUIDE_BYTES = 5_000_000;

type FieldPath = PropertyKey[];

export type GuideFile = Guide & {
  filePath: string;
  sourceKind: 'guide' | 'modelGuide';
  source: Source;
  /** Returns an error that names the file, the line and the field at `path`. */
  createError: (path: FieldPath, message: string) => Error;
};

/** Returns the offset of the field at `path`, or of its nearest ancestor when it is missing. */
function findOffset(document: Document, path: FieldPath): number {
  const node = document.getIn(path, true);
  if (isNode(node) && node.range) return node.range[0];
  return path.length === 0 ? 0 : findOffset(document, path.slice(0, -1));
}

/** A misspelt key also makes the intended key missing, so unknown keys are reported first. */
function describeFirstIssue({ issues }: z.ZodError): [FieldPath, string] {
  const unknownKeyIssue = issues.find((issue) => issue.code === 'unrecognized_keys');
  if (unknownKeyIssue) return [[...unknownKeyIssue.path, unknownKeyIssue.keys[0]], 'unknown key'];
  return [issues[0].path, issues[0].message];
}

function describeMissingValue({ input }: { input: unknown }): string | undefined {
  if (input === null) return 'must not be empty';
  return input === undefined ? 'is required' : undefined;
}

function convertDocument(document: Document, filePath: string): unknown {
  try {
    return document.toJS() ?? {};
  } catch (cause) {
    // An unresolved alias, or aliases that expand beyond the library's limit.
    throw new Error(`${filePath}: ${(cause as Error).message}`, { cause });
  }
}

export function parseGuideFile(filePath: string, text: string): GuideFile {
  const lineCounter = new LineCounter();
  const document = parseDocument(text.replace(/\r\n?/g, '\n').normalize(), {
    lineCounter,
    schema: 'failsafe',
    customTags: ['null'],
    prettyErrors: false,
  });
  const formatLocation = (offset: number): string =>
    `${filePath}:${Math.max(1, lineCounter.linePos(offset).line)}`;
  const createError = (path: FieldPath, message: string): Error => {
    const field = z.core.toDotPath(path) || 'top level';
    return new Error(`${formatLocation(findOffset(document, path))}: ${field}: ${message}`);
  };

  const [syntaxError] = document.errors;
  if (syntaxError) throw new Error(`${formatLocation(syntaxError.pos[0])}: ${syntaxError.message}`);
  const result = guideSchema.safeParse(convertDocument(document, filePath), {
    error: describeMissingValue,
  });
  if (!result.success) throw createError(...describeFirstIssue(result.error));

  const { modelWritten } = result.data;
  return {
    ...result.data,
    filePath,
    sourceKind: modelWritten ? 'modelGuide' : 'guide',
    source: { name: 'Rawi', url: null, licence: null, isModelWritten: modelWritten },
    createError,
  };
}

export async function readGuideFile(filePath: string): Promise<GuideFile> {
  return parseGuideFile(filePath, await readTextFile(filePath, MAX_GUIDE_BYTES));
}
