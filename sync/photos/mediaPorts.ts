import type { MediaPart, MediaRange, PhotoVariant } from '@/domain/photos/mediaProtocol';

export interface MediaOptions {
  signal?: AbortSignal;
  /** Called between parts. Aborting `signal` in it wastes no bytes. */
  onProgress?(remainingBytes: number): void;
}

/** The first parts of a download, kept between attempts. */
export interface PartialFile {
  listParts(): Promise<readonly Uint8Array[]>;
  appendPart(bytes: Uint8Array): Promise<void>;
  deleteParts(): Promise<void>;
}

interface DownloadOptions extends MediaOptions {
  variant?: PhotoVariant;
  partialFile?: PartialFile;
}

/** Throws `OperationError` for a refusal. Any other error is retryable. */
export interface MediaStore {
  /** Returns a URL that ends with `path`. */
  upload(file: Uint8Array, path: string, options?: MediaOptions): Promise<string>;
  download(url: string, options?: DownloadOptions): Promise<Uint8Array>;
  remove(url: string): Promise<void>;
}

/** The single requests of the `media` function. */
export interface MediaTransport {
  /** Returns how many of the file's first bytes the server has. An empty part only asks for that number. */
  uploadPart(path: string, part: MediaPart, signal: AbortSignal): Promise<number>;
  downloadPart(url: string, range: MediaRange, signal: AbortSignal): Promise<MediaPart>;
  removeFile(url: string, signal: AbortSignal): Promise<void>;
}
