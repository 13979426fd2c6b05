import { mapValues, noop } from 'es-toolkit';

import { OperationError } from '@/domain/operations/errors';
import type { Session } from '@/domain/operations/protocol';
import type { OperationResult } from '@/domain/operations/types';
import { isAnonymousOperation } from '@/domain/registry/operations';
import { TaskMutex } from '@/domain/TaskMutex';
import type { KeyValueStore } from '@/sync/ports';

import { groupFailedItems, type FailureGroup } from './failureGroups';
import { isUnreadable, isUnsynced, listFailures, type OutboxItem } from './outboxItem';
import { parseOutboxItem } from './parseOutboxItem';

const SUBSET_PREDICATES = {
  unacknowledged: (item) => !item.result && !isAnonymousOperation(item),
  unacknowledgedAnonymous: (item) => !item.result && isAnonymousOperation(item),
  acknowledged: (item) => item.result !== null,
  unsynced: isUnsynced,
  failed: (item) => listFailures(item).length > 0,
  withPhotos: (item) => item.photos.length > 0,
  unreadable: isUnreadable,
} satisfies Record<string, (item: OutboxItem) => boolean>;
const SUBSET_NAMES = Object.keys(SUBSET_PREDICATES) as (keyof typeof SUBSET_PREDICATES)[];

/** One user's operations in submission order, each stored under its own key. */
export class Outbox {
  /** The items that match each predicate, by `clientId`, so that no submission scans the whole outbox. */
  readonly subsets = mapValues(SUBSET_PREDICATES, () => new Map<string, OutboxItem>());
  /** The highest `occurredAt` since the last moment without unacknowledged items, otherwise zero. */
  latestOccurredAt = 0;
  private nextIndex = 1;
  /** Insertion order equals `outboxIndex` order. */
  private readonly itemsByClientId = new Map<string, OutboxItem>();
  private readonly unsavedClientIds = new Set<string>();
  private cachedItems: readonly OutboxItem[] | null = null;
  private cachedFailureGroups: readonly FailureGroup[] | null = null;
  private readonly writeMutex = new TaskMutex();
  private readonly keyPrefix: string;

  constructor(
    private readonly store: KeyValueStore,
    private readonly session: Session,
  ) {
    this.keyPrefix = `outbox/${session.companyId}/${session.userId}/`;
  }

  async loadItems(): Promise<void> {
    const keys = await this.store.listKeys(this.keyPrefix);
    const values = await this.readValues(keys);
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

  /** The array keeps its identity until a failed item changes. */
  listFailureGroups(): readonly FailureGroup[] {
    return (this.cachedFailureGroups ??= groupFailedItems(
      this.session.userId,
      Array.from(this.subsets.failed.values()),
    ));
  }

  listDependentItems(clientId: string): readonly OutboxItem[] {
    return this.listFailureGroups().find(({ item }) => item.clientId === clientId)?.dependentItems ?? [];
  }

  /**
   * Stores `newItems` in one write and then appends them, calling `onAppended` in the same tick. `replacedItem` must have
   * the `storageId` of the only new item, which makes the replacement atomic. Throws `storage_failed`.
   */
  appendItems(
    newItems: readonly Omit<OutboxItem, 'outboxIndex'>[],
    onAppended: () => void,
    replacedItem?: OutboxItem,
  ): Promise<void> {
    return this.writeMutex.runTask(async () => {
      const items = newItems.map((fields) => ({ ...fields, outboxIndex: this.nextIndex++ }));
      try {
        await this.writeItems(items);
      } catch {
        // AsyncStorage on iOS keeps a refused value in memory and saves it with the next write. The user is
        // told that the change failed, so it must not be sent after a restart.
        await (replacedItem ? this.writeItems([replacedItem]) : this.deleteStoredItems(items)).catch(noop);
        throw new OperationError('storage_failed');
      }
      if (replacedItem) this.setItem(replacedItem.clientId, undefined);
      for (const item of items) this.setItem(item.clientId, item);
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
    return this.writeMutex.runTask(async () => {
      const items = Array.from(this.unsavedClientIds).flatMap((clientId) => this.getItem(clientId) ?? []);
      if (items.length === 0) return;
      await this.writeItems(items);
      for (const item of items) {
        if (this.getItem(item.clientId) === item) this.unsavedClientIds.delete(item.clientId);
      }
    });
  }

  /** Deletes the stored items and then removes them, calling `onDeleted` in the same tick. */
  deleteItems(items: readonly OutboxItem[], onDeleted?: () => void): Promise<void> {
    return this.writeMutex.runTask(async () => {
      // A retry may have replaced an item under the same key since the caller selected it.
      const currentItems = items.filter((item) => this.itemsByClientId.has(item.clientId));
      if (currentItems.length === 0) return;
      await this.deleteStoredItems(currentItems);
      for (const item of currentItems) this.setItem(item.clientId, undefined);
      onDeleted?.();
    });
  }

  /** One unreadable value fails a whole read. Bisection isolates it, so that the other items stay readable. */
  private async readValues(keys: string[]): Promise<(string | null)[]> {
    try {
      return await this.store.getValues(keys);
    } catch {
      if (keys.length <= 1) return [null];
      const middleIndex = Math.floor(keys.length / 2);
      return (await this.readValues(keys.slice(0, middleIndex))).concat(
        await this.readValues(keys.slice(middleIndex)),
      );
    }
  }

  private getKey(item: OutboxItem): string {
    return this.keyPrefix + item.storageId;
  }

  private writeItems(items: OutboxItem[]): Promise<void> {
    return this.store.setValues(items.map((item) => [this.getKey(item), JSON.stringify(item)]));
  }

  private deleteStoredItems(items: OutboxItem[]): Promise<void> {
    return this.store.deleteValues(items.map((item) => this.getKey(item)));
  }

  private setItem(clientId: string, item: OutboxItem | undefined): void {
    this.cachedItems = null;
    if (this.subsets.failed.has(clientId) || (item && SUBSET_PREDICATES.failed(item)))
      this.cachedFailureGroups = null;
    for (const name of SUBSET_NAMES) {
      if (item && SUBSET_PREDICATES[name](item)) this.subsets[name].set(clientId, item);
      else this.subsets[name].delete(clientId);
    }
    this.latestOccurredAt =
      this.subsets.unacknowledged.size > 0 ? Math.max(this.latestOccurredAt, item?.occurredAt ?? 0) : 0;
    if (item) {
      this.itemsByClientId.set(clientId, item);
    } else {
      this.itemsByClientId.delete(clientId);
      this.unsavedClientIds.delete(clientId);
    }
  }
}
