import { noop, orderBy } from 'es-toolkit';

import { OperationError } from '@/domain/operations/errors';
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

/** One user's photo files: those that wait for upload, and a bounded cache of those that the server has. */
export class PhotoFiles {
  private readonly downloadsByPhotoId = new Map<string, Promise<void>>();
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
    this.stagedFileNames = photos.map(this.getFileName);
    try {
      for (const photo of photos) await this.writePhoto(photo);
      await storeItem();
      this.stagedFileNames = [];
    } catch (error) {
      this.stagedFileNames = [];
      await this.deletePhotos(photos).catch(noop);
      throw error;
    }
  }

  readPhoto(photo: { photoId: string }): Promise<Uint8Array | null> {
    return this.dependencies.fileStore.readFile(this.getFileName(photo));
  }

  /** Returns a local URI, downloading the photo once. Returns null for another phone's pending photo. */
  async getPhotoUri(source: PhotoSource): Promise<string | null> {
    const { fileStore } = this.dependencies;
    const fileName = this.getFileName(source);
    this.useIndexesByFileName.set(fileName, ++this.useCount);
    const localUri = await fileStore.getFileUri(fileName);
    if (localUri || !source.url) return localUri;
    await this.downloadPhoto(source.photoId, source.url);
    return fileStore.getFileUri(fileName);
  }

  deletePhotos(photos: readonly { photoId: string }[]): Promise<void> {
    return this.deleteFiles(photos.map(this.getFileName));
  }

  /** Deletes the least recently used photos until the cache holds at most `maxBytes`. */
  evictPhotos(maxBytes = MAX_PHOTO_CACHE_BYTES): Promise<void> {
    this.addedBytes = 0;
    return this.sweepFiles(PINNED_COLLECTIONS, (files) => {
      let retainedBytes = 0;
      return orderBy(
        files,
        [({ fileName }) => this.useIndexesByFileName.get(fileName) ?? 0, 'modifiedAt'],
        ['desc', 'desc'],
      ).filter(({ byteCount }) => (retainedBytes += byteCount) > maxBytes);
    });
  }

  /** Deletes the photos that neither the view nor the outbox names. Without a view, that is the whole cache. */
  deleteOrphans(): Promise<void> {
    return this.sweepFiles(PHOTO_COLLECTIONS, (files) => files);
  }

  waitUntilIdle(): Promise<void> {
    return this.cacheMutex.waitUntilIdle();
  }

  private readonly getFileName = ({ photoId }: { photoId: string }): string => this.fileNamePrefix + photoId;

  private async writePhoto(photo: LocalPhoto): Promise<void> {
    const fileName = this.getFileName(photo);
    await this.dependencies.fileStore.writeFile(fileName, photo.bytes).catch(() => {
      throw new OperationError('storage_failed');
    });
    this.useIndexesByFileName.set(fileName, ++this.useCount);
    this.addedBytes += photo.bytes.length;
    if (this.addedBytes >= EVICTION_INTERVAL_BYTES) this.evictPhotos().catch(noop);
  }

  private downloadPhoto(photoId: string, url: string): Promise<void> {
    const { owner } = this;
    const download =
      this.downloadsByPhotoId.get(photoId) ??
      this.dependencies.mediaStore
        .download(url)
        .then((bytes) =>
          this.cacheMutex.runTask(async () => {
            if (owner.view && !owner.isClosed) await this.writePhoto({ photoId, bytes });
          }),
        )
        .finally(() => this.downloadsByPhotoId.delete(photoId));
    this.downloadsByPhotoId.set(photoId, download);
    return download;
  }

  /** Deletes a selection of this user's files that no record of `retainedCollections` shows. */
  private sweepFiles(
    retainedCollections: readonly PhotoCollection[],
    selectFiles: (files: FileInfo[]) => FileInfo[],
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
      await this.deleteFiles(selectFiles(candidates).map(({ fileName }) => fileName));
    });
  }

  /** Never deletes a file that waits for upload, because no other copy of it exists. */
  private async deleteFiles(fileNames: string[]): Promise<void> {
    if (fileNames.length === 0) return;
    const queuedFileNames = this.getQueuedFileNames();
    for (const fileName of fileNames) {
      if (!queuedFileNames.has(fileName)) await this.dependencies.fileStore.deleteFile(fileName);
    }
  }

  private getQueuedFileNames(): Set<string> {
    const photos = Array.from(this.owner.outbox.subsets.withPhotos.values()).flatMap((item) => item.photos);
    return new Set([...this.stagedFileNames, ...photos.map(this.getFileName)]);
  }
}
