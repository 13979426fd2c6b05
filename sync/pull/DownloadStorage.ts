import { attempt, isEqual, noop, range } from 'es-toolkit';

import type { Session } from '@/domain/operations/protocol';
import { fillFieldDefaults } from '@/domain/registry/documents';
import { getReplicaFingerprint, type ReplicaFingerprint } from '@/domain/registry/replicaFingerprint';
import type { SerializedPage } from '@/domain/registry/replicaPages';
import type { TaskMutex } from '@/domain/TaskMutex';
import type { KeyValueStore } from '@/sync/ports';
import { getReplicaKeyPrefix, REPLICA_FORMAT_VERSION } from '@/sync/replica/manifest';
import type { ReplicaPage } from '@/sync/replica/Replica';

import { Download, type DownloadState } from './Download';

interface StoredDownloadState {
  formatVersion: number;
  fingerprint: ReplicaFingerprint;
  state: DownloadState;
  pageCount: number;
}

/** The fragments of a large record that have arrived so far. */
export interface PartialRecord {
  hash: string;
  text: string;
}

/**
 * Stores what has arrived but is not in the replica yet, so that a restart resumes after it. Its calls queue
 * behind the replica's saves. None of them fails: without storage, the download goes on in memory.
 */
export class DownloadStorage {
  private pageCount = 0;
  /** The keys that may exist. */
  private keys = new Set<string>();
  private readonly keyPrefix: string;
  private readonly stateKey: string;
  private readonly partialRecordKey: string;

  constructor(
    private readonly store: KeyValueStore,
    session: Session,
    private readonly mutex: TaskMutex,
  ) {
    this.keyPrefix = `${getReplicaKeyPrefix(session)}download/`;
    this.stateKey = `${this.keyPrefix}state`;
    this.partialRecordKey = `${this.keyPrefix}partialRecord`;
  }

  loadProgress(): Promise<{ download: Download | null; partialRecord: PartialRecord | null }> {
    return this.mutex.runTask(async () => {
      this.keys = new Set(await this.store.listKeys(this.keyPrefix).catch(() => []));
      const download = await this.readDownload().catch(() => null);
      const [json] = await this.store.getValues([this.partialRecordKey]).catch(() => []);
      const [, partialRecord] = attempt(() => JSON.parse(json ?? '') as PartialRecord | null);
      return { download, partialRecord: partialRecord?.text ? partialRecord : null };
    });
  }

  /** Stores `newPages`, which are the last pages of `download`, and then its state. */
  saveDownload({ state, pages }: Download, newPages: SerializedPage[]): void {
    const pageCount = pages.length;
    const firstIndex = pageCount - newPages.length;
    const fingerprint = getReplicaFingerprint(state.viewer);
    const stored: StoredDownloadState = {
      formatVersion: REPLICA_FORMAT_VERSION,
      fingerprint,
      state,
      pageCount,
    };
    void this.runTask(async () => {
      if (firstIndex === 0) await this.deleteKeys(false);
      // Earlier pages were refused, or deleted to make room for the outbox.
      if (firstIndex !== this.pageCount) return;
      this.pageCount = 0;
      await this.writeValues(
        newPages.map(({ collection, recordsJson }, index) => [
          this.getPageKey(firstIndex + index),
          `{"collection":"${collection}","records":${recordsJson}}`,
        ]),
      );
      await this.writeValues([[this.stateKey, JSON.stringify(stored)]]);
      this.pageCount = pageCount;
    });
  }

  savePartialRecord(partialRecord: PartialRecord): void {
    void this.runTask(() => this.writeValues([[this.partialRecordKey, JSON.stringify(partialRecord)]]));
  }

  /** Keeps the partial record, which may belong to the backfill. */
  deleteDownload(): void {
    void this.runTask(() => this.deleteKeys(false));
  }

  deleteProgress(): Promise<void> {
    return this.runTask(() => this.deleteKeys(true));
  }

  private readonly getPageKey = (index: number): string => this.keyPrefix + index;

  private runTask(task: () => Promise<void>): Promise<void> {
    return this.mutex.runTask(task).catch(noop);
  }

  private async readDownload(): Promise<Download | null> {
    const [json] = await this.store.getValues([this.stateKey]);
    const { formatVersion, fingerprint, state, pageCount } = JSON.parse(json ?? '') as StoredDownloadState;
    if (
      formatVersion !== REPLICA_FORMAT_VERSION ||
      !isEqual(fingerprint, getReplicaFingerprint(state.viewer))
    )
      return null;
    const pages: ReplicaPage[] = [];
    // One read per page, so that the interface runs in between.
    for (const key of range(pageCount).map(this.getPageKey)) {
      const page = JSON.parse((await this.store.getValues([key]))[0] ?? '') as ReplicaPage;
      fillFieldDefaults(page.collection, page.records);
      pages.push(page);
    }
    this.pageCount = pageCount;
    return new Download(state, pages);
  }

  private async writeValues(entries: [string, string][]): Promise<void> {
    for (const [key] of entries) this.keys.add(key);
    if (entries.length > 0) await this.store.setValues(entries);
  }

  private async deleteKeys(includesPartialRecord: boolean): Promise<void> {
    const keys = Array.from(this.keys).filter(
      (key) => includesPartialRecord || key !== this.partialRecordKey,
    );
    this.pageCount = 0;
    if (keys.length > 0) await this.store.deleteValues(keys);
    for (const key of keys) this.keys.delete(key);
  }
}
