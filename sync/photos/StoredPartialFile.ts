import type { PartialFile } from './mediaPorts';
import type { PhotoFiles } from './PhotoFiles';

/** Keeps each part of a download in a file that is named by its offset, so that it survives a kill. */
export class StoredPartialFile implements PartialFile {
  private readonly partsByFileName = new Map<string, Uint8Array>();
  private byteCount = 0;

  constructor(
    private readonly photoFiles: PhotoFiles,
    private readonly fileName: string,
  ) {}

  async listParts(): Promise<Uint8Array[]> {
    for (;;) {
      const bytes = await this.photoFiles.readFile(this.nextFileName);
      if (!bytes?.length) return Array.from(this.partsByFileName.values());
      this.recordPart(bytes);
    }
  }

  async appendPart(bytes: Uint8Array): Promise<void> {
    await this.photoFiles.cacheFile(this.nextFileName, bytes);
    this.recordPart(bytes);
  }

  deleteParts(): Promise<void> {
    const fileNames = Array.from(this.partsByFileName.keys());
    this.partsByFileName.clear();
    this.byteCount = 0;
    return this.photoFiles.deleteFiles(fileNames);
  }

  private get nextFileName(): string {
    return `${this.fileName}.part-${this.byteCount}`;
  }

  private recordPart(bytes: Uint8Array): void {
    this.partsByFileName.set(this.nextFileName, bytes);
    this.byteCount += bytes.length;
  }
}
