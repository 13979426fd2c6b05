import { OperationError } from '@/domain/operations/errors';
import { SCHEMA_VERSION, type Operation, type OperationOutcome } from '@/domain/operations/types';
import type { CollectionName, RecordTypes } from '@/domain/records/types';

import type { LocalState } from './LocalState';
import { createOutboxItem } from './outbox/createOutboxItem';
import type { OutboxItem } from './outbox/outboxItem';
import type { LocalPhoto, PhotoFiles } from './photos/PhotoFiles';
import type { SyncDependencies } from './ports';
import { SerialQueue } from './SerialQueue';

/** An operation that is stored in the outbox and visible in the view. */
export interface Submission {
  clientId: string;
  /** The outcome on this phone. The server can still decide otherwise. */
  outcome: OperationOutcome;
  listWrittenRecords<C extends CollectionName>(collection: C): RecordTypes[C][];
}

/** Applies the user's actions to the outbox, one at a time. Methods throw `OperationError` on a refusal. */
export class Submitter {
  private readonly queue = new SerialQueue();

  constructor(
    private readonly dependencies: SyncDependencies,
    private readonly state: LocalState,
    private readonly photoFiles: PhotoFiles,
  ) {}

  submitOperation(op: string, payload: unknown, photos: readonly LocalPhoto[]): Promise<Submission> {
    const operation: Operation = {
      clientId: this.dependencies.createUuid(),
      op,
      // The JSON round trip gives this run, a run after a restart and the server the same payload.
      payload: JSON.parse(JSON.stringify(payload)),
      schemaVersion: SCHEMA_VERSION,
      occurredAt: this.dependencies.clock.getTime(),
    };
    return this.queue.runTask(() => this.storeOperation(operation, photos));
  }

  /** Submits a rejected item again under a new `clientId`, or an accepted item's refused photos. */
  retryItem(clientId: string): Promise<void> {
    return this.queue.runTask(async () => {
      const item = this.state.outbox.getItem(clientId);
      if (item?.result?.status === 'rejected') {
        const { op, payload, schemaVersion, occurredAt } = item;
        await this.storeOperation(
          { op, payload, schemaVersion, occurredAt, clientId: this.dependencies.createUuid() },
          [],
          item,
        );
      } else if (item) {
        this.state.outbox.updateItem(clientId, {
          photos: item.photos.map((photo) => ({ ...photo, error: null })),
        });
        this.state.scheduleSave();
      }
    });
  }

  /** Removes the failures of an item. The part of it that the server accepted is unaffected. */
  dismissItem(clientId: string): Promise<void> {
    return this.queue.runTask(async () => {
      const { outbox } = this.state;
      const item = outbox.getItem(clientId);
      if (!item?.result) return;
      const retainedPhotos =
        item.result.status === 'rejected' ? [] : item.photos.filter((photo) => !photo.error);
      if (item.result.status === 'rejected') await outbox.deleteItems([item]);
      else
        outbox.updateItem(clientId, {
          result: { ...item.result, rejectedLines: [] },
          photos: retainedPhotos,
        });
      this.state.scheduleSave();
      const discardedPhotos = item.photos.filter((photo) => !retainedPhotos.includes(photo));
      await Promise.all(discardedPhotos.map(({ photoId }) => this.photoFiles.deletePhoto(photoId)));
    });
  }

  waitUntilIdle(): Promise<void> {
    return this.queue.waitUntilIdle();
  }

  private async storeOperation(
    operation: Operation,
    photos: readonly LocalPhoto[],
    replacedItem?: OutboxItem,
  ): Promise<Submission> {
    const { state } = this;
    const { view } = state;
    if (!view) throw new OperationError('permission_denied');
    const { revision } = view;
    const effect = view.previewOperation(operation);
    const { outcome, writes } = effect;
    if (effect.unexpectedError) throw effect.unexpectedError;
    if (outcome.error) throw new OperationError(outcome.error.code, outcome.error.params);

    const photoIds = (replacedItem?.photos ?? photos).map((photo) => photo.photoId);
    const item = {
      ...createOutboxItem(operation, writes, photoIds, view),
      storageId: replacedItem?.storageId ?? operation.clientId,
    };
    function updateView(): void {
      // Changes from the server may have arrived while the item was being stored.
      const isPreviewCurrent = state.view === view && view?.revision === revision;
      state.view?.applyEffect(operation, isPreviewCurrent ? effect : state.view.previewOperation(operation));
    }
    try {
      await state.writeWithPriority(async () => {
        for (const photo of photos) await this.photoFiles.writePhoto(photo);
        await state.outbox.appendItem(item, updateView, replacedItem);
      });
    } catch {
      throw new OperationError('storage_failed');
    } finally {
      state.reportChange();
    }
    return {
      clientId: operation.clientId,
      outcome,
      listWrittenRecords: <C extends CollectionName>(collection: C) =>
        writes
          .filter((write) => write.collection === collection)
          .map((write) => write.record as RecordTypes[C]),
    };
  }
}
