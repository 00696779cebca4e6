import { createHash } from 'node:crypto';

const HASH_LENGTH = 20;

/** Returns a short hexadecimal SHA-256 of `content`, for stable IDs and file names. */
export function hashContent(content: string | Buffer): string {
  return createHash('sha256').update(content).digest('hex').slice(0, HASH_LENGTH);
}
