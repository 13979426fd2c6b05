import { noop, orderBy } from 'es-toolkit';

import { OperationError } from '@/domain/operations/errors';
import { isTruncatedImage } from '@/domain/photos/imageFormats';
import { PHOTO_VARIANTS, type PhotoVariant } from '@/domain/photos/mediaProtocol';
import {
  listPhotoSources,
  PHOTO_COLLECTIONS,
  type PhotoCollection,
  type PhotoSource,
} from '@/domain/photos/photos';
import type { RecordSource } from '@/domain/records/RecordStore';
import { TaskMutex } from '@/domain/TaskMutex';
import type { Outbox } from '@/sync/outbox/Outbox';
import type { FileInfo, SyncDependencies } from '@/sync/ports';

export const MAX_PHOTO_CACHE_BYTES = 100 * 1024 * 1024;
/** Bounds the time of a listing, which thousands of thumbnails would otherwise lengthen. */
export const MAX_CACHED_FILE_COUNT = 1500;
/** An eviction lists every file, so it runs only after this many bytes were added. */
export const EVICTION_INTERVAL_BYTES = 5 * 1024 * 1024;
/** Photos of these records must open offline. They are never evicted and do not count as cache. */
const PINNED_COLLECTIONS: PhotoCollection[] = ['certifications', 'planSheets'];

/** A re-encoded photo that is about to be submitted with an operation. */
export interface LocalPhoto {
  /** A new UUID, which the operation's payload also names. */
  photoId: string;
  bytes: Uint8Array;
}

interface PhotoOwner {
  readonly outbox: Outbox;
  readonly view: RecordSource | null;
  readonly isClosed: boolean;
}

/**
 * One user's photo files: those that wait for upload, and a bounded cache of those that the server has. The name of
 * a thumbnail or of a downloaded part is that of its original, followed by a dot and a suffix.
 */
export class PhotoFiles {
  /** Files that this process wrote, or has read and found complete. */
  private readonly completeFileNames = new Set<string>();
  /** Files of the submission in progress, which no outbox item lists yet. */
  private stagedFileNames: string[] = [];
  /** The order of use since the app started. Other files are ordered by their modification time. */
  private readonly useIndexesByFileName = new Map<string, number>();
  private useCount = 0;
  private addedBytes = 0;
  private readonly cacheMutex = new TaskMutex();
  private readonly fileNamePrefix: string;

  constructor(
    private readonly dependencies: SyncDependencies,
    private readonly owner: PhotoOwner,
  ) {
    this.fileNamePrefix = `${dependencies.session.companyId}.${dependencies.session.userId}.`;
  }

  /** Writes `photos` and then runs `storeItem`, which must list them in the outbox. Calls must not overlap. */
  async stagePhotos(photos: readonly LocalPhoto[], storeItem: () => Promise<void>): Promise<void> {
    this.stagedFileNames = photos.map((photo) => this.getFileName(photo));
    try {
      for (const photo of photos) await this.writeFile(this.getFileName(photo), photo.bytes);
      await storeItem();
      this.stagedFileNames = [];
    } catch (error) {
      this.stagedFileNames = [];
      await this.deletePhotos(photos).catch(noop);
      throw error;
    }
  }

  getFileName({ photoId }: { photoId: string }, variant: PhotoVariant = 'original'): string {
    return this.fileNamePrefix + (variant === 'original' ? photoId : `${photoId}.${variant}`);
  }

  readFile(fileName: string): Promise<Uint8Array | null> {
    return this.dependencies.fileStore.readFile(fileName);
  }

  /** Returns the URI of the stored file, or null. An original stands in for its absent thumbnail. */
  async findPhotoUri(source: PhotoSource, variant: PhotoVariant): Promise<string | null> {
    const fileName = this.getFileName(source, variant);
    const uri = await this.dependencies.fileStore.getFileUri(fileName);
    if (!uri) return variant === 'original' ? null : this.findPhotoUri(source, 'original');
    if (variant === 'original' && source.url && !(await this.isFileComplete(fileName))) return null;
    this.useIndexesByFileName.set(fileName, ++this.useCount);
    return uri;
  }

  /** Stores downloaded bytes, unless the user's access has ended meanwhile. */
  cacheFile(fileName: string, bytes: Uint8Array): Promise<void> {
    return this.cacheMutex.runTask(async () => {
      if (this.owner.view && !this.owner.isClosed) await this.writeFile(fileName, bytes);
    });
  }

  deletePhotos(photos: readonly { photoId: string }[]): Promise<void> {
    return this.deleteFiles(photos.map((photo) => this.getFileName(photo)));
  }

  /** Deletes every variant of `photos`. */
  async deleteCachedPhotos(photos: readonly PhotoSource[]): Promise<void> {
    const fileNames = photos.flatMap((photo) =>
      PHOTO_VARIANTS.map((variant) => this.getFileName(photo, variant)),
    );
    if (fileNames.length > 0) await this.cacheMutex.runTask(() => this.deleteFiles(fileNames));
  }

  /** Never deletes a file that waits for upload, because no other copy of it exists. */
  async deleteFiles(fileNames: string[]): Promise<void> {
    if (fileNames.length === 0) return;
    const queuedFileNames = this.getQueuedFileNames();
    for (const fileName of fileNames) {
      if (queuedFileNames.has(fileName)) continue;
      await this.dependencies.fileStore.deleteFile(fileName);
      this.useIndexesByFileName.delete(fileName);
      this.completeFileNames.delete(fileName);
    }
  }

  /** Deletes the least recently used files until the cache holds at most `maxBytes`. */
  evictPhotos(maxBytes = MAX_PHOTO_CACHE_BYTES): Promise<void> {
    this.addedBytes = 0;
    return this.sweepFiles(PINNED_COLLECTIONS, (files) => {
      let retainedBytes = 0;
      return orderBy(
        files,
        [({ fileName }) => this.useIndexesByFileName.get(fileName) ?? 0, 'modifiedAt'],
        ['desc', 'desc'],
      ).filter(
        ({ byteCount }, index) => (retainedBytes += byteCount) > maxBytes || index >= MAX_CACHED_FILE_COUNT,
      );
    });
  }

  /** Deletes the photos that neither the view nor the outbox names. Without a view, that is the whole cache. */
  deleteOrphans(): Promise<void> {
    return this.sweepFiles(PHOTO_COLLECTIONS, (files, retainedFileNames) =>
      files.filter(({ fileName }) => {
        const [photoId = ''] = fileName.slice(this.fileNamePrefix.length).split('.');
        return !retainedFileNames.has(this.getFileName({ photoId }));
      }),
    );
  }

  waitUntilIdle(): Promise<void> {
    return this.cacheMutex.waitUntilIdle();
  }

  /** Release 1.0.0 could store a download that was cut. Such a file counts as absent, so a download replaces it. */
  private async isFileComplete(fileName: string): Promise<boolean> {
    if (this.completeFileNames.has(fileName)) return true;
    const bytes = await this.readFile(fileName);
    if (bytes && !isTruncatedImage(bytes)) this.completeFileNames.add(fileName);
    return this.completeFileNames.has(fileName);
  }

  private async writeFile(fileName: string, bytes: Uint8Array): Promise<void> {
    await this.dependencies.fileStore.writeFile(fileName, bytes).catch(() => {
      throw new OperationError('storage_failed');
    });
    this.completeFileNames.add(fileName);
    this.useIndexesByFileName.set(fileName, ++this.useCount);
    this.addedBytes += bytes.length;
    if (this.addedBytes >= EVICTION_INTERVAL_BYTES) this.evictPhotos().catch(noop);
  }

  /** Deletes a selection of this user's files, except the originals that a record of `retainedCollections` shows. */
  private sweepFiles(
    retainedCollections: readonly PhotoCollection[],
    selectFiles: (files: FileInfo[], retainedFileNames: ReadonlySet<string>) => FileInfo[],
  ): Promise<void> {
    return this.cacheMutex.runTask(async () => {
      const files = (await this.dependencies.fileStore.listFiles()).filter(({ fileName }) =>
        fileName.startsWith(this.fileNamePrefix),
      );
      if (files.length === 0) return;
      const retainedFileNames = this.getQueuedFileNames();
      for (const collection of retainedCollections) {
        for (const source of this.owner.view?.listRecords(collection).flatMap(listPhotoSources) ?? [])
          retainedFileNames.add(this.getFileName(source));
      }
      const candidates = files.filter(({ fileName }) => !retainedFileNames.has(fileName));
      await this.deleteFiles(selectFiles(candidates, retainedFileNames).map(({ fileName }) => fileName));
    });
  }

  private getQueuedFileNames(): Set<string> {
    const photos = Array.from(this.owner.outbox.subsets.withPhotos.values()).flatMap((item) => item.photos);
    return new Set([...this.stagedFileNames, ...photos.map((photo) => this.getFileName(photo))]);
  }
}
