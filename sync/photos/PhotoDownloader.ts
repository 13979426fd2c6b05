import type { PhotoVariant } from '@/domain/photos/mediaProtocol';
import type { PhotoSource } from '@/domain/photos/photos';
import type { LocalState } from '@/sync/LocalState';
import type { SyncDependencies } from '@/sync/ports';

import type { MediaOptions } from './mediaPorts';
import { isPermanentMediaError, MediaQueue } from './MediaQueue';
import { StoredPartialFile } from './StoredPartialFile';

export const MAX_PARALLEL_DOWNLOAD_COUNT = 4;
/** An original counts as small until its first part gives its size, but not as small as a thumbnail. */
const ESTIMATED_BYTES: Record<PhotoVariant, number> = { thumbnail: 10_000, original: 50_000 };

export interface PhotoRequest {
  variant?: PhotoVariant;
  /** The photo is not on screen, so it waits for those that are. */
  isPrefetch?: boolean;
  /** Aborted when the photo is no longer needed. */
  signal?: AbortSignal;
}

interface Waiter {
  isPrefetch: boolean;
  /** Ends the wait, with the server's refusal if there is one. */
  settleWait(error?: Error): void;
}

/** Downloads a photo for as long as a caller waits for it. */
export class PhotoDownloader {
  private readonly waitersByFileName = new Map<string, Set<Waiter>>();
  private readonly queue: MediaQueue;
  private isStopped = false;

  constructor(
    private readonly dependencies: SyncDependencies,
    private readonly state: LocalState,
  ) {
    this.queue = new MediaQueue(dependencies, MAX_PARALLEL_DOWNLOAD_COUNT, state.reportChange);
  }

  /**
   * Returns a local URI, however long the download takes. Returns null for another phone's pending photo and
   * after an abort. Throws `OperationError` when the server or the storage refuses.
   */
  async getPhotoUri(source: PhotoSource, request: PhotoRequest = {}): Promise<string | null> {
    const { photoFiles } = this.state;
    const { variant = 'original', signal } = request;
    const localUri = await photoFiles.findPhotoUri(source, variant);
    if (localUri || !source.url || signal?.aborted || this.isStopped) return localUri;
    const fileName = photoFiles.getFileName(source, variant);
    const completion = this.waitForFile(fileName, request);
    if (!this.queue.hasJob(fileName)) this.enqueueDownload(fileName, source.url, variant);
    if (this.queue.failure) this.state.reportChange();
    await completion;
    return photoFiles.findPhotoUri(source, variant);
  }

  /** Returns whether the photo waits for a download while downloads keep failing. */
  isPhotoStalled(source: PhotoSource, variant: PhotoVariant): boolean {
    const fileName = this.state.photoFiles.getFileName(source, variant);
    return this.queue.failure !== null && this.waitersByFileName.has(fileName);
  }

  restartDownloads(): void {
    this.queue.retryNow();
  }

  stopDownloads(): void {
    this.isStopped = true;
    this.queue.stopJobs();
    for (const fileName of this.waitersByFileName.keys()) this.settleWaiters(fileName);
  }

  private waitForFile(fileName: string, { isPrefetch = false, signal }: PhotoRequest): Promise<void> {
    const waiters = this.waitersByFileName.get(fileName) ?? new Set();
    return new Promise((resolve, reject) => {
      const abortWait = () => {
        waiter.settleWait();
        this.queue.startAttempts();
      };
      const waiter: Waiter = {
        isPrefetch,
        settleWait: (error) => {
          signal?.removeEventListener('abort', abortWait);
          waiters.delete(waiter);
          if (waiters.size === 0) this.waitersByFileName.delete(fileName);
          if (error) reject(error);
          else resolve();
        },
      };
      this.waitersByFileName.set(fileName, waiters.add(waiter));
      signal?.addEventListener('abort', abortWait);
    });
  }

  private listWaiters(fileName: string): Waiter[] {
    return Array.from(this.waitersByFileName.get(fileName) ?? []);
  }

  private settleWaiters(fileName: string, error?: Error): void {
    for (const waiter of this.listWaiters(fileName)) waiter.settleWait(error);
  }

  private enqueueDownload(fileName: string, url: string, variant: PhotoVariant): void {
    const { photoFiles } = this.state;
    const partialFile = new StoredPartialFile(photoFiles, fileName);
    this.queue.addJob(fileName, {
      estimatedBytes: ESTIMATED_BYTES[variant],
      getPriority: () => {
        const waiters = this.listWaiters(fileName);
        return waiters.length === 0 ? null : Number(waiters.every(({ isPrefetch }) => isPrefetch));
      },
      runAttempt: async (options: MediaOptions) => {
        try {
          const bytes = await this.dependencies.mediaStore.download(url, {
            ...options,
            variant,
            partialFile,
          });
          // The parts go first, so that the file never needs twice its size in storage.
          await partialFile.deleteParts();
          await photoFiles.cacheFile(fileName, bytes);
          this.settleWaiters(fileName);
        } catch (error) {
          if (!isPermanentMediaError(error)) throw error;
          this.settleWaiters(fileName, error);
        }
      },
    });
  }
}
