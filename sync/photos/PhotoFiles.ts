import type { PhotoSource } from '@/domain/photos/photos';
import type { SyncDependencies } from '@/sync/ports';

/** A re-encoded photo that is about to be submitted with an operation. */
export interface LocalPhoto {
  /** A new UUID, which the operation's payload also names. */
  photoId: string;
  bytes: Uint8Array;
}

/** One user's photo files: those that wait for upload, and copies of downloaded ones for offline use. */
export class PhotoFiles {
  private readonly downloadsByPhotoId = new Map<string, Promise<void>>();
  private readonly fileNamePrefix: string;

  constructor(private readonly dependencies: SyncDependencies) {
    this.fileNamePrefix = `${dependencies.session.userId}.`;
  }

  writePhoto({ photoId, bytes }: LocalPhoto): Promise<void> {
    return this.dependencies.fileStore.writeFile(this.fileNamePrefix + photoId, bytes);
  }

  readPhoto(photoId: string): Promise<Uint8Array | null> {
    return this.dependencies.fileStore.readFile(this.fileNamePrefix + photoId);
  }

  deletePhoto(photoId: string): Promise<void> {
    return this.dependencies.fileStore.deleteFile(this.fileNamePrefix + photoId);
  }

  /** Returns a local URI, downloading the photo once. Returns null for another phone's pending photo. */
  async getPhotoUri({ photoId, url }: PhotoSource): Promise<string | null> {
    const { fileStore } = this.dependencies;
    const localUri = await fileStore.getFileUri(this.fileNamePrefix + photoId);
    if (localUri || !url) return localUri;
    await this.downloadPhoto(photoId, url);
    return fileStore.getFileUri(this.fileNamePrefix + photoId);
  }

  async deletePhotosExcept(retainedPhotoIds: ReadonlySet<string>): Promise<void> {
    const photoIds = (await this.dependencies.fileStore.listFileNames())
      .filter((fileName) => fileName.startsWith(this.fileNamePrefix))
      .map((fileName) => fileName.slice(this.fileNamePrefix.length));
    await Promise.all(
      photoIds
        .filter((photoId) => !retainedPhotoIds.has(photoId))
        .map((photoId) => this.deletePhoto(photoId)),
    );
  }

  private downloadPhoto(photoId: string, url: string): Promise<void> {
    const download =
      this.downloadsByPhotoId.get(photoId) ??
      this.dependencies.mediaStore
        .download(url)
        .then((bytes) => this.writePhoto({ photoId, bytes }))
        .finally(() => this.downloadsByPhotoId.delete(photoId));
    this.downloadsByPhotoId.set(photoId, download);
    return download;
  }
}
