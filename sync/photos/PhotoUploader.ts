import { createFailure, type Failure } from '@/domain/operations/errors';
import { formatPhotoPath, hasPhotoList, isPhotoCancelled, type PhotoReference } from '@/domain/photos/photos';
import type { LocalState } from '@/sync/LocalState';
import { isAccepted, type OutboxPhoto } from '@/sync/outbox/outboxItem';
import type { SyncDependencies } from '@/sync/ports';

import type { MediaOptions } from './mediaPorts';
import { isPermanentMediaError, MediaQueue } from './MediaQueue';

interface Upload {
  clientId: string;
  photo: OutboxPhoto;
  isSizeReported: boolean;
}

/** Uploads photos one part at a time, each once the server has its record. Operations never wait for it. */
export class PhotoUploader {
  private isStopped = false;
  private readonly queue: MediaQueue;

  constructor(
    private readonly dependencies: SyncDependencies,
    private readonly state: LocalState,
    /** Stores an `attachPhoto` operation in the outbox. */
    private readonly submitAttachment: (reference: PhotoReference, url: string) => Promise<void>,
  ) {
    this.queue = new MediaQueue(dependencies, 1, state.reportChange);
  }

  /** Why uploads keep failing, otherwise null. They are still being retried. */
  get failure(): Failure | null {
    return this.queue.failure;
  }

  requestUpload(): void {
    if (this.isStopped || !this.state.view) return;
    const blockedRecordPaths = new Set<string>();
    for (const item of this.state.outbox.subsets.withPhotos.values()) {
      if (!item.result) return;
      for (const photo of isAccepted(item) ? item.photos : []) {
        const recordPath = `${photo.collection}/${photo.recordId}`;
        if (photo.error || blockedRecordPaths.has(recordPath)) continue;
        // The photos of a record that holds only one keep their order, so that the latest is attached last.
        if (!hasPhotoList(photo.collection)) blockedRecordPaths.add(recordPath);
        this.enqueueUpload({ clientId: item.clientId, photo, isSizeReported: false });
      }
    }
  }

  restartUpload(): void {
    this.requestUpload();
    this.queue.retryNow();
  }

  stopUpload(): void {
    this.isStopped = true;
    this.queue.stopJobs();
  }

  private enqueueUpload(upload: Upload): void {
    const key = `${upload.clientId}/${upload.photo.photoId}`;
    if (this.queue.hasJob(key)) return;
    this.queue.addJob(key, {
      estimatedBytes: 0,
      getPriority: () => (this.state.view && this.isAwaited(upload) ? 0 : null),
      runAttempt: (options) => this.runUpload(upload, options),
    });
  }

  private async runUpload(upload: Upload, options: Required<MediaOptions>): Promise<void> {
    const { collection, recordId, photoId } = upload.photo;
    const outcome = await this.sendPhoto(upload, options);
    if (typeof outcome === 'string' && this.isAwaited(upload))
      await this.submitAttachment({ collection, recordId, photoId }, outcome);
    const record = this.state.view?.getRecord(collection, recordId);
    // Cards never age out of the view, so an absent one was withdrawn or deleted.
    const isCancelled = record ? isPhotoCancelled(record, photoId) : collection === 'certifications';
    if (this.isAwaited(upload))
      this.finishUpload(upload, typeof outcome === 'string' || isCancelled ? null : outcome);
  }

  /** Returns the URL of the uploaded file, or a permanent refusal. Throws after a retryable failure. */
  private async sendPhoto(upload: Upload, options: Required<MediaOptions>): Promise<string | Failure> {
    const { photoFiles } = this.state;
    const bytes = await photoFiles.readFile(photoFiles.getFileName(upload.photo));
    if (!bytes) return createFailure('photo_file_missing');
    if (!upload.isSizeReported) options.onProgress(bytes.length);
    upload.isSizeReported = true;
    try {
      return await this.dependencies.mediaStore.upload(bytes, formatPhotoPath(upload.photo), options);
    } catch (error) {
      if (isPermanentMediaError(error)) return error.failure;
      throw error;
    }
  }

  private listPhotos({ clientId }: Upload): OutboxPhoto[] {
    return this.state.outbox.getItem(clientId)?.photos ?? [];
  }

  private isAwaited(upload: Upload): boolean {
    return (
      !this.isStopped &&
      this.listPhotos(upload).some(({ photoId, error }) => photoId === upload.photo.photoId && !error)
    );
  }

  /** Removes the photo from its item or, with an `error`, keeps it there as a visible failure. */
  private finishUpload(upload: Upload, error: Failure | null): void {
    const otherPhotos = this.listPhotos(upload).filter(({ photoId }) => photoId !== upload.photo.photoId);
    this.state.outbox.updateItem(upload.clientId, {
      photos: error ? [...otherPhotos, { ...upload.photo, error }] : otherPhotos,
    });
    this.state.scheduleSave();
  }
}
