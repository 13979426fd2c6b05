import { OperationError, type Failure } from '@/domain/operations/errors';
import { formatPhotoPath, type PhotoReference } from '@/domain/photos/photos';
import type { LocalState } from '@/sync/LocalState';
import { isAccepted, type OutboxPhoto } from '@/sync/outbox/outboxItem';
import type { SyncDependencies } from '@/sync/ports';
import { RetryTimer } from '@/sync/RetryTimer';

import type { PhotoFiles } from './PhotoFiles';

/** Uploads photos one at a time, each once the server has its record. Operations never wait for it. */
export class PhotoUploader {
  private activePhoto: OutboxPhoto | null = null;
  private isStopped = false;
  private readonly retryTimer: RetryTimer;

  constructor(
    private readonly dependencies: SyncDependencies,
    private readonly state: LocalState,
    private readonly photoFiles: PhotoFiles,
    /** Stores an `attachPhoto` operation in the outbox. */
    private readonly submitAttachment: (reference: PhotoReference, url: string) => Promise<unknown>,
  ) {
    this.retryTimer = new RetryTimer(dependencies);
  }

  requestUpload(): void {
    if (this.isStopped || this.activePhoto || this.retryTimer.isWaiting || !this.state.view) return;
    for (const item of this.state.outbox.itemsWithPhotos.values()) {
      const photo = isAccepted(item) && item.photos.find(({ error }) => !error);
      if (photo) return void this.uploadPhoto(item.clientId, { ...photo });
    }
  }

  /** Uploads at once. An upload in flight is abandoned, which is safe because uploads are idempotent. */
  restartUpload(): void {
    this.activePhoto = null;
    this.retryTimer.resetBackoff();
    this.requestUpload();
  }

  stopUpload(): void {
    this.isStopped = true;
    this.activePhoto = null;
    this.retryTimer.cancelRetry();
  }

  private async uploadPhoto(clientId: string, photo: OutboxPhoto): Promise<void> {
    const { collection, recordId, photoId } = photo;
    this.activePhoto = photo;
    try {
      const bytes = await this.photoFiles.readPhoto(photoId);
      if (!bytes) throw new OperationError('photo_file_missing');
      const url = await this.dependencies.mediaStore.upload(bytes, formatPhotoPath(photo));
      if (this.activePhoto !== photo) return;
      await this.submitAttachment({ collection, recordId, photoId }, url);
      this.finishPhoto(clientId, photo, null);
    } catch (error) {
      if (this.activePhoto !== photo) return;
      const isPermanent =
        error instanceof OperationError && error.failure.code !== 'storage_failed' && this.state.view;
      if (isPermanent) return this.finishPhoto(clientId, photo, error.failure);
      this.activePhoto = null;
      this.retryTimer.scheduleRetry(() => this.requestUpload());
    }
  }

  /** Removes `photo` from its item or, with an `error`, keeps it there as a visible failure. */
  private finishPhoto(clientId: string, photo: OutboxPhoto, error: Failure | null): void {
    if (this.activePhoto !== photo) return;
    const otherPhotos =
      this.state.outbox.getItem(clientId)?.photos.filter(({ photoId }) => photoId !== photo.photoId) ?? [];
    this.state.outbox.updateItem(clientId, {
      photos: error ? [...otherPhotos, { ...photo, error }] : otherPhotos,
    });
    this.state.scheduleSave();
    this.restartUpload();
  }
}
