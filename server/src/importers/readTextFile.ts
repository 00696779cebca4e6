import { readFile, stat } from 'node:fs/promises';

/** Reads a UTF-8 file of at most `maxBytes`, without its byte order mark. */
export async function readTextFile(filePath: string, maxBytes: number): Promise<string> {
  const { size } = await stat(filePath);
  if (size > maxBytes) {
    throw new Error(`${filePath}: size must be at most ${maxBytes} bytes, received ${size}`);
  }
  const bytes = await readFile(filePath);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new Error(`${filePath}: the encoding must be UTF-8; save the file as UTF-8`, { cause });
  }
}
