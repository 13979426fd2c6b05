import type { Session } from '@/domain/operations/protocol';
import type { OperationResult } from '@/domain/operations/types';
import type { KeyValueStore } from '@/sync/ports';
import { SerialQueue } from '@/sync/SerialQueue';

import { isUnsynced, listFailures, parseOutboxItem, type OutboxItem } from './outboxItem';

/** One user's operations in submission order, each stored under its own key. */
export class Outbox {
  unsyncedCount = 0;
  failedCount = 0;
  readonly itemsWithPhotos = new Map<string, OutboxItem>();
  private nextIndex = 1;
  /** Insertion order equals `outboxIndex` order. */
  private readonly itemsByClientId = new Map<string, OutboxItem>();
  private readonly unsavedClientIds = new Set<string>();
  private cachedItems: readonly OutboxItem[] | null = null;
  private readonly writeQueue = new SerialQueue();
  private readonly keyPrefix: string;

  constructor(
    private readonly store: KeyValueStore,
    session: Session,
  ) {
    this.keyPrefix = `outbox/${session.companyId}/${session.userId}/`;
  }

  async loadItems(): Promise<void> {
    const keys = await this.store.listKeys(this.keyPrefix);
    const values = await this.store.getValues(keys);
    const items = keys.map((key, index) =>
      parseOutboxItem(key.slice(this.keyPrefix.length), values[index] ?? null),
    );
    for (const item of items.sort((left, right) => left.outboxIndex - right.outboxIndex)) {
      this.setItem(item.clientId, item);
      this.nextIndex = item.outboxIndex + 1;
    }
  }

  getItem(clientId: string): OutboxItem | undefined {
    return this.itemsByClientId.get(clientId);
  }

  /** The array keeps its identity until an item changes. */
  listItems(): readonly OutboxItem[] {
    return (this.cachedItems ??= Array.from(this.itemsByClientId.values()));
  }

  /**
   * Stores an item and then appends it, calling `onAppended` in the same tick. `replacedItem` must have the
   * same `storageId`, which makes the replacement a single atomic write.
   */
  appendItem(
    fields: Omit<OutboxItem, 'outboxIndex'>,
    onAppended: () => void,
    replacedItem?: OutboxItem,
  ): Promise<void> {
    return this.writeQueue.runTask(async () => {
      const item = { ...fields, outboxIndex: this.nextIndex++ };
      await this.store.setValues([this.toEntry(item)]);
      if (replacedItem) this.setItem(replacedItem.clientId, undefined);
      this.setItem(item.clientId, item);
      onAppended();
    });
  }

  /** Changes an item in memory. `saveChanges` stores it. */
  updateItem(clientId: string, changes: Partial<OutboxItem>): void {
    const item = this.getItem(clientId);
    if (!item) return;
    this.setItem(clientId, { ...item, ...changes });
    this.unsavedClientIds.add(clientId);
  }

  /** Returns the results that were new. */
  recordResults(results: readonly OperationResult[]): OperationResult[] {
    const newResults = results.filter((result) => this.getItem(result.clientId)?.result === null);
    for (const result of newResults) this.updateItem(result.clientId, { result, lastError: result.error });
    return newResults;
  }

  saveChanges(): Promise<void> {
    return this.writeQueue.runTask(async () => {
      const items = Array.from(this.unsavedClientIds).flatMap((clientId) => this.getItem(clientId) ?? []);
      if (items.length === 0) return;
      await this.store.setValues(items.map((item) => this.toEntry(item)));
      for (const item of items) {
        if (this.getItem(item.clientId) === item) this.unsavedClientIds.delete(item.clientId);
      }
    });
  }

  deleteItems(items: readonly OutboxItem[]): Promise<void> {
    return this.writeQueue.runTask(async () => {
      // A retry may have replaced an item under the same key since the caller selected it.
      const currentItems = items.filter((item) => this.itemsByClientId.has(item.clientId));
      if (currentItems.length === 0) return;
      await this.store.deleteValues(currentItems.map((item) => this.keyPrefix + item.storageId));
      for (const item of currentItems) this.setItem(item.clientId, undefined);
    });
  }

  private toEntry(item: OutboxItem): [string, string] {
    return [this.keyPrefix + item.storageId, JSON.stringify(item)];
  }

  private setItem(clientId: string, item: OutboxItem | undefined): void {
    this.adjustCounts(this.getItem(clientId), -1);
    this.adjustCounts(item, 1);
    this.cachedItems = null;
    if (item?.photos.length) this.itemsWithPhotos.set(clientId, item);
    else this.itemsWithPhotos.delete(clientId);
    if (item) {
      this.itemsByClientId.set(clientId, item);
    } else {
      this.itemsByClientId.delete(clientId);
      this.unsavedClientIds.delete(clientId);
    }
  }

  private adjustCounts(item: OutboxItem | undefined, delta: number): void {
    if (item && isUnsynced(item)) this.unsyncedCount += delta;
    if (item && listFailures(item).length > 0) this.failedCount += delta;
  }
}
