import { sumBy } from 'es-toolkit';

import { OperationError } from '@/domain/operations/errors';
import { assembleFile, computeFileDigest, MIN_MEDIA_PART_BYTES } from '@/domain/photos/mediaProtocol';
import { MAX_PHOTO_BYTES, MEDIA_URL_PREFIX } from '@/domain/photos/photos';
import { SECOND_MS } from '@/domain/time';
import { AdaptiveSize } from '@/sync/AdaptiveSize';
import type { Clock } from '@/sync/ports';
import { sendAbortableRequest } from '@/sync/timeout';

import type { MediaStore, MediaTransport } from './mediaPorts';

const PART_SIZE_BOUNDS = { minSize: MIN_MEDIA_PART_BYTES, initialSize: 8 * 1024, maxSize: 256 * 1024 };
/** A slower part shrinks the next one, because another photo can go first only between parts. */
const SLOW_PART_MS = 3 * SECOND_MS;

/** Moves files in parts whose size follows the link. After a failure, the next call resumes. */
export function createResumableMediaStore(transport: MediaTransport, clock: Clock): MediaStore {
  const uploadPartSize = new AdaptiveSize(PART_SIZE_BOUNDS);
  const downloadPartSize = new AdaptiveSize(PART_SIZE_BOUNDS);

  /** Adapts `partSize` to the outcome of `request`, which resolves to the `bytes` that it moved. */
  async function movePart<Part extends { bytes: Uint8Array }>(
    partSize: AdaptiveSize,
    request: (maxBytes: number, signal: AbortSignal) => Promise<Part>,
    signal?: AbortSignal,
  ): Promise<Part> {
    // An abort between parts says nothing about the link. One during a part is the caller's timeout.
    if (signal?.aborted) throw new Error('The signal was aborted before the request');
    const maxBytes = partSize.value;
    const startTime = clock.getTime();
    try {
      const part = await sendAbortableRequest(clock, (requestSignal) => request(maxBytes, requestSignal), {
        signal,
      });
      const durationMs = clock.getTime() - startTime;
      if (durationMs > SLOW_PART_MS) partSize.recordFailure(maxBytes);
      else partSize.recordSuccess(part.bytes.length, durationMs);
      return part;
    } catch (error) {
      partSize.recordFailure(maxBytes);
      throw error;
    }
  }

  return {
    async upload(file, path, { signal, onProgress } = {}) {
      if (file.length > MAX_PHOTO_BYTES) throw new OperationError('photo_too_large');
      const digest = computeFileDigest(file);
      let offset = 0;
      async function uploadPart(maxBytes: number, requestSignal: AbortSignal) {
        const bytes = file.slice(offset, offset + maxBytes);
        return {
          bytes,
          storedBytes: await transport.uploadPart(path, { ...digest, offset, bytes }, requestSignal),
        };
      }
      const probe = await sendAbortableRequest(clock, (requestSignal) => uploadPart(0, requestSignal), {
        signal,
      });
      offset = probe.storedBytes;
      while (offset < file.length) {
        onProgress?.(file.length - offset);
        const { storedBytes } = await movePart(uploadPartSize, uploadPart, signal);
        if (storedBytes <= offset)
          throw new Error(`Expected the server to have more than ${offset} bytes, found ${storedBytes}`);
        offset = storedBytes;
      }
      return MEDIA_URL_PREFIX + path;
    },

    async download(url, { variant = 'original', partialFile, signal, onProgress } = {}) {
      const parts = [...((await partialFile?.listParts()) ?? [])];
      let offset = sumBy(parts, (part) => part.length);
      async function downloadPart(maxBytes: number, requestSignal: AbortSignal) {
        const part = await transport.downloadPart(url, { variant, offset, maxBytes }, requestSignal);
        const expectedBytes = Math.min(maxBytes, part.byteCount - offset);
        // On Android, expo/fetch resolves a body that was cut as if it were complete.
        if (part.bytes.length < expectedBytes)
          throw new Error(`Expected a body of ${expectedBytes} bytes, received ${part.bytes.length}`);
        return part;
      }
      for (;;) {
        const part = await movePart(downloadPartSize, downloadPart, signal);
        parts.push(part.bytes);
        offset += part.bytes.length;
        if (offset >= part.byteCount) {
          const file = assembleFile(parts, part);
          if (file) return file;
          await partialFile?.deleteParts();
          throw new Error(`The ${offset} downloaded bytes do not match the file's digest`);
        }
        await partialFile?.appendPart(part.bytes);
        onProgress?.(part.byteCount - offset);
      }
    },

    remove: (url) => sendAbortableRequest(clock, (signal) => transport.removeFile(url, signal)),
  };
}
