import { buf as computeCrc32 } from 'crc-32';

import type { Failure } from '@/domain/operations/errors';

/** The HTTP statuses of the media function's responses whose body is a `Failure`. */
export const MEDIA_FAILURE_STATUSES = { permanent: 422, rateLimited: 429 };
/**
 * Marks every response of the media function, which tells it from a captive portal's. In a download its value is
 * the `FileDigest` as JSON.
 */
export const MEDIA_RESPONSE_HEADER = 'X-Toolmuster-Media';
/** Only the last part of a file may be shorter. This bounds the number of parts. */
export const MIN_MEDIA_PART_BYTES = 2 * 1024;

export const PHOTO_VARIANTS = ['original', 'thumbnail'] as const;
export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];

/** Describes a whole file, so that its receiver can verify what it assembled. */
export interface FileDigest {
  byteCount: number;
  checksum: number;
}

/** The `bytes` from `offset` on, with the digest of their whole file. */
export interface MediaPart extends FileDigest {
  offset: number;
  bytes: Uint8Array;
}

export interface MediaRange {
  variant: PhotoVariant;
  offset: number;
  maxBytes: number;
}

export function computeFileDigest(bytes: Uint8Array): FileDigest {
  return { byteCount: bytes.length, checksum: computeCrc32(bytes) >>> 0 };
}

export function isSameDigest(first: FileDigest | undefined, second: FileDigest): boolean {
  return first?.byteCount === second.byteCount && first.checksum === second.checksum;
}

/** Returns the file that `parts` make up, or null when it does not match `digest`. */
export function assembleFile(parts: readonly Uint8Array[], digest: FileDigest): Uint8Array | null {
  const file = new Uint8Array(parts.reduce((byteCount, part) => byteCount + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    file.set(part, offset);
    offset += part.length;
  }
  return isSameDigest(computeFileDigest(file), digest) ? file : null;
}

/** Release 1.0.0 ends an upload for good at status 422, whatever the code, and retries at any other. */
export function getMediaFailureStatus({ code }: Failure): number {
  return code === 'rate_limited' ? MEDIA_FAILURE_STATUSES.rateLimited : MEDIA_FAILURE_STATUSES.permanent;
}
