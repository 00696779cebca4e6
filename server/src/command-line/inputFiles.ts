import { statSync } from 'node:fs';
import { resolve } from 'node:path';

/** Resolves `filePath` against the directory where the command was typed, which npm leaves. */
export function resolveArgumentPath(filePath: string): string {
  return resolve(process.env.INIT_CWD ?? '.', filePath);
}

/** Returns absolute paths, or throws for the first of `filePaths` that is not a file. */
export function resolveInputFiles(filePaths: string[]): string[] {
  return filePaths.map(resolveArgumentPath).map((filePath) => {
    if (!statSync(filePath, { throwIfNoEntry: false })?.isFile()) {
      throw new Error(`${filePath}: no such file`);
    }
    return filePath;
  });
}
