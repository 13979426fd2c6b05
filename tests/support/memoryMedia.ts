import { OperationError } from '@/domain/operations/errors';
import { computeFileDigest } from '@/domain/photos/mediaProtocol';

export const MEMORY_THUMBNAIL_BYTES = 10_000;

/** Models the files of the `media` function. A thumbnail is the start of its original. */
export class MemoryMedia {
  filesByUrl = new Map();
  #uploadsByUrl = new Map();
  #digestsByFile = new WeakMap();

  storePart(url, { offset, bytes, byteCount }) {
    if (this.filesByUrl.has(url)) return byteCount;
    const upload = this.#uploadsByUrl.get(url) ?? { file: new Uint8Array(byteCount), storedBytes: 0 };
    this.#uploadsByUrl.set(url, upload);
    if (offset !== upload.storedBytes) return upload.storedBytes;
    upload.file.set(bytes, offset);
    upload.storedBytes += bytes.length;
    if (upload.storedBytes === byteCount) {
      this.filesByUrl.set(url, upload.file);
      this.#uploadsByUrl.delete(url);
    }
    return upload.storedBytes;
  }

  readPart(url, { variant, offset, maxBytes }) {
    const original = this.filesByUrl.get(url);
    if (!original) throw new OperationError('not_found');
    const file = variant === 'thumbnail' ? original.subarray(0, MEMORY_THUMBNAIL_BYTES) : original;
    if (!this.#digestsByFile.has(file)) this.#digestsByFile.set(file, computeFileDigest(file));
    return { ...this.#digestsByFile.get(file), offset, bytes: file.subarray(offset, offset + maxBytes) };
  }
}
