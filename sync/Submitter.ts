import { noop } from 'es-toolkit';

import { OperationError } from '@/domain/operations/errors';
import { SCHEMA_VERSION, type Operation, type OperationOutcome } from '@/domain/operations/types';
import type { PhotoReference } from '@/domain/photos/photos';
import { RecordOverlay } from '@/domain/records/RecordOverlay';
import type { CollectionName, RecordReader, RecordTypes } from '@/domain/records/types';
import type { OperationName, OperationPayload } from '@/domain/registry/operations';
import { TaskMutex } from '@/domain/TaskMutex';

import type { LocalState } from './LocalState';
import { createOutboxItem } from './outbox/createOutboxItem';
import { RetryIdMapper } from './outbox/failureGroups';
import { listSupersededItems } from './outbox/listSupersededItems';
import { listRejectedPhotos, toOperation, type OutboxItem } from './outbox/outboxItem';
import type { LocalPhoto } from './photos/PhotoFiles';
import type { SyncDependencies } from './ports';
import type { OperationPreview, OptimisticView } from './view/OptimisticView';

/** The number of unsent anonymous items at which superseded ones are first deleted. */
export const MIN_COMPACTION_ITEM_COUNT = 25;

/** An operation that is stored in the outbox and visible in the view. */
export interface Submission {
  clientId: string;
  /** The outcome on this phone. The server can still decide otherwise. */
  outcome: OperationOutcome;
  listWrittenRecords<C extends CollectionName>(collection: C): RecordTypes[C][];
}

export interface SubmissionRequest<Name extends OperationName = OperationName> {
  op: Name;
  payload: OperationPayload<Name>;
  photos?: readonly LocalPhoto[];
}

/** An outbox item that is not stored yet, with its effect and its new photo files. */
interface PreparedItem {
  item: Omit<OutboxItem, 'outboxIndex'>;
  preview: OperationPreview;
  photos: readonly LocalPhoto[];
}

function prepareItem(
  operation: Operation,
  preview: OperationPreview,
  photos: readonly LocalPhoto[],
  reader: RecordReader,
): PreparedItem {
  const photoIds = photos.map((photo) => photo.photoId);
  return { item: createOutboxItem(operation, preview.writes, photoIds, reader), preview, photos };
}

function toSubmission({ clientId }: Operation, { outcome, writes }: OperationPreview): Submission {
  return {
    clientId,
    outcome,
    listWrittenRecords: <C extends CollectionName>(collection: C) =>
      writes
        .filter((write) => write.collection === collection)
        .map((write) => write.record as RecordTypes[C]),
  };
}

function assertAccepted({ outcome, unexpectedError }: OperationPreview): void {
  if (unexpectedError) throw unexpectedError;
  if (outcome.error) throw new OperationError(outcome.error.code, outcome.error.params);
}

/** Applies the user's actions to the outbox, one at a time. A rejected action throws `OperationError`. */
export class Submitter {
  private readonly mutex = new TaskMutex();
  private compactionItemCount = MIN_COMPACTION_ITEM_COUNT;
  private isStopped = false;

  constructor(
    private readonly dependencies: SyncDependencies,
    private readonly state: LocalState,
  ) {}

  /** Judges each request after the accepted ones before it, then stores and publishes those together. Never rejects. */
  submitOperations(requests: readonly SubmissionRequest[]): Promise<PromiseSettledResult<Submission>[]> {
    return this.runAction(async () => {
      const view = this.requireView();
      const overlay = new RecordOverlay(view);
      const preparedItems: PreparedItem[] = [];
      const results = requests.map(({ op, payload, photos = [] }): PromiseSettledResult<Submission> => {
        try {
          const operation = this.createOperation(op, payload, preparedItems.at(-1)?.item.occurredAt);
          const preview = view.previewOperation(operation, overlay);
          assertAccepted(preview);
          preparedItems.push(prepareItem(operation, preview, photos, overlay));
          for (const { collection, record } of view.listReadableWrites(preview))
            overlay.writeRecord(collection, record);
          return { status: 'fulfilled', value: toSubmission(operation, preview) };
        } catch (reason) {
          return { status: 'rejected', reason };
        }
      });
      if (preparedItems.length > 0) await this.storeItems(preparedItems);
      // The operations are stored, so a failed compaction must not report them as refused.
      await this.compactOutbox().catch(noop);
      return results;
    }).catch((reason: unknown) => requests.map(() => ({ status: 'rejected', reason })));
  }

  submitAttachment(reference: PhotoReference, url: string): Promise<void> {
    return this.runAction(() => this.storePhotoOperation('attachPhoto', { ...reference, url }));
  }

  /** Submits a rejected item and its dependent items again, or an accepted item's refused photos. */
  retryItem(clientId: string): Promise<void> {
    return this.runAction(async () => {
      const item = this.state.outbox.getItem(clientId);
      if (item?.result?.status === 'rejected') {
        const dependentItems = this.state.outbox.listDependentItems(clientId);
        const idMapper = new RetryIdMapper(this.dependencies.session.userId);
        await this.resubmitItem(item, idMapper);
        // One that is refused again stays in the outbox, as a failure of its own.
        for (const dependentItem of dependentItems.filter(({ result }) => result?.status === 'rejected'))
          await this.resubmitItem(dependentItem, idMapper).catch(noop);
      } else if (item) {
        this.state.outbox.updateItem(clientId, {
          photos: item.photos.map((photo) => ({ ...photo, error: null })),
        });
        this.state.scheduleSave();
      }
    });
  }

  /** Removes the failures of an item and its dependent items. What the server accepted is unaffected. */
  dismissItem(clientId: string): Promise<void> {
    return this.runAction(async () => {
      for (const item of this.state.outbox.listDependentItems(clientId))
        await this.removeFailures(item.clientId);
      await this.removeFailures(clientId);
    });
  }

  /** Refuses further actions, and resolves once the earlier ones have ended. */
  stopActions(): Promise<void> {
    this.isStopped = true;
    return this.mutex.waitUntilIdle();
  }

  private runAction<Value>(action: () => Promise<Value>): Promise<Value> {
    return this.isStopped
      ? Promise.reject(new OperationError('permission_denied'))
      : this.mutex.runTask(action);
  }

  private async resubmitItem(item: OutboxItem, idMapper: RetryIdMapper): Promise<void> {
    const clientId = this.dependencies.createUuid();
    const operation = { ...toOperation(item), clientId, payload: idMapper.mapPayload(item.payload) };
    const preview = this.requireView().previewOperation(operation);
    assertAccepted(preview);
    const photoIds = item.photos.map((photo) => photo.photoId);
    const newItem = createOutboxItem(operation, preview.writes, photoIds, this.requireView());
    await this.storeItems([{ item: { ...newItem, storageId: item.storageId }, preview, photos: [] }], item);
    idMapper.addRetry(item.clientId, clientId);
  }

  private async removeFailures(clientId: string): Promise<void> {
    const { outbox, photoFiles } = this.state;
    const item = outbox.getItem(clientId);
    if (!item?.result) return;
    for (const { collection, recordId, photoId } of listRejectedPhotos(item))
      await this.storePhotoOperation('discardPhoto', { collection, recordId, photoId });
    if (item.result.status === 'rejected') {
      await outbox.deleteItems([item]);
    } else {
      const photos = item.photos.filter((photo) => !photo.error);
      outbox.updateItem(clientId, { result: { ...item.result, rejectedLines: [] }, photos });
    }
    this.state.scheduleSave();
    await photoFiles.deletePhotos(item.photos);
  }

  private createOperation(
    op: string,
    payload: unknown,
    previousOccurredAt = this.state.outbox.latestOccurredAt,
  ): Operation {
    return {
      clientId: this.dependencies.createUuid(),
      op,
      // The JSON round trip gives this run, a run after a restart and the server the same payload.
      payload: JSON.parse(JSON.stringify(payload ?? null)),
      schemaVersion: SCHEMA_VERSION,
      // A clock that was set back must not date this action before the unsent ones that it follows.
      occurredAt: Math.max(this.dependencies.clock.getTime(), previousOccurredAt + 1),
      minOccurredAt: this.requireView().sequence.committedAt + 1,
    };
  }

  private requireView(): OptimisticView {
    if (!this.state.view) throw new OperationError('permission_denied');
    return this.state.view;
  }

  /** Only the server judges these operations, because the photo's record may have expired from the replica. */
  private storePhotoOperation(op: 'attachPhoto' | 'discardPhoto', payload: unknown): Promise<void> {
    const operation = this.createOperation(op, payload);
    const view = this.requireView();
    return this.storeItems([prepareItem(operation, view.previewOperation(operation), [], view)]);
  }

  private storeItems(preparedItems: readonly PreparedItem[], replacedItem?: OutboxItem): Promise<void> {
    const { state } = this;
    const items = preparedItems.map(({ item }) => item);
    const newPhotos = preparedItems.flatMap(({ photos }) => photos);
    function publishItems(): void {
      state.view?.applyItems(preparedItems);
      state.reportChange();
    }
    return state.writeWithPriority(() =>
      state.photoFiles.stagePhotos(newPhotos, () =>
        state.outbox.appendItems(items, publishItems, replacedItem),
      ),
    );
  }

  /** Bounds the outbox of a phone that is offline for weeks. The threshold doubles to amortise the scan. */
  private async compactOutbox(): Promise<void> {
    const { outbox } = this.state;
    const items = outbox.subsets.unacknowledgedAnonymous;
    if (items.size >= this.compactionItemCount) {
      await outbox.deleteItems(listSupersededItems(items.values()), () => this.state.rebaseView());
      this.compactionItemCount = Math.max(MIN_COMPACTION_ITEM_COUNT, 2 * items.size);
    }
  }
}
