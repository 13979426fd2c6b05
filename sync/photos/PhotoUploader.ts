import { OperationError, type Failure } from '@/domain/operations/errors';
import { formatPhotoPath, type PhotoReference } from '@/domain/photos/photos';
import { MINUTE_MS } from '@/domain/time';
import type { LocalState } from '@/sync/LocalState';
import { isAccepted, type OutboxPhoto } from '@/sync/outbox/outboxItem';
import type { SyncDependencies } from '@/sync/ports';
import { RetryTimer } from '@/sync/RetryTimer';
import { applyRequestTimeout } from '@/sync/timeout';

const UPLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

interface Upload {
  clientId: string;
  photo: OutboxPhoto;
}

/** Uploads photos one at a time, each once the server has its record. Operations never wait for it. */
export class PhotoUploader {
  private activeUpload: Upload | null = null;
  private isStopped = false;
  private readonly retryTimer: RetryTimer;

  constructor(
    private readonly dependencies: SyncDependencies,
    private readonly state: LocalState,
    /** Stores an `attachPhoto` operation in the outbox. */
    private readonly submitAttachment: (reference: PhotoReference, url: string) => Promise<void>,
  ) {
    this.retryTimer = new RetryTimer(dependencies);
  }

  requestUpload(): void {
    if (this.isStopped || this.activeUpload || this.retryTimer.isWaiting || !this.state.view) return;
    for (const item of this.state.outbox.subsets.withPhotos.values()) {
      // Uploads keep the order of the outbox, so that a record's latest photo is attached last.
      if (!item.result) return;
      const photo = isAccepted(item) && item.photos.find(({ error }) => !error);
      if (photo) return void this.runUpload({ clientId: item.clientId, photo });
    }
  }

  /** Uploads at once, without waiting for an upload in flight. That is safe because uploads are idempotent. */
  restartUpload(): void {
    this.activeUpload = null;
    this.retryTimer.resetBackoff();
    this.requestUpload();
  }

  stopUpload(): void {
    this.isStopped = true;
    this.activeUpload = null;
    this.retryTimer.cancelRetry();
  }

  private async runUpload(upload: Upload): Promise<void> {
    const { collection, recordId, photoId } = upload.photo;
    this.activeUpload = upload;
    try {
      const outcome = await this.sendPhoto(upload.photo);
      // The first of several attempts to finish counts, so that restarts cannot starve a slow link.
      if (!this.isAwaited(upload)) return;
      if (typeof outcome === 'string')
        await this.submitAttachment({ collection, recordId, photoId }, outcome);
      if (this.isAwaited(upload)) this.finishUpload(upload, typeof outcome === 'string' ? null : outcome);
    } catch {
      if (this.activeUpload !== upload) return;
      this.activeUpload = null;
      this.retryTimer.scheduleRetry(() => this.requestUpload());
    }
  }

  /** Returns the URL of the uploaded file, or a permanent refusal. Throws after a retryable failure. */
  private async sendPhoto(photo: OutboxPhoto): Promise<string | Failure> {
    const { clock, mediaStore } = this.dependencies;
    try {
      const bytes = await this.state.photoFiles.readPhoto(photo);
      if (!bytes) throw new OperationError('photo_file_missing');
      return await applyRequestTimeout(
        clock,
        mediaStore.upload(bytes, formatPhotoPath(photo)),
        UPLOAD_TIMEOUT_MS,
      );
    } catch (error) {
      if (error instanceof OperationError && error.failure.code !== 'server_unreachable')
        return error.failure;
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
    this.restartUpload();
    this.state.scheduleSave();
  }
}
