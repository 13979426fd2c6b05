import { isEqual } from 'es-toolkit';

import { applyOperation } from '@/domain/operations/applyOperation';
import { RecordOverlay } from '@/domain/records/RecordOverlay';
import { RecordStore } from '@/domain/records/RecordStore';
import { COLLECTION_NAMES } from '@/domain/registry/collections';
import { parseOperation } from '@/domain/registry/parseOperation';
import { getReplicaExpiresAt } from '@/domain/registry/retention';
import { canReadRecord } from '@/domain/registry/visibility';

const VIEW_COLLECTIONS = COLLECTION_NAMES.filter((collection) => collection !== 'operationResults');

/** Computes what one view must show from the server's commit log and the outbox, without the code in `sync/`. */
export class ViewOracle {
  #confirmedRecords = new RecordStore();
  #cursor = 0;
  #checkedRevision = -1;
  #checkedItems = null;
  /** For each record of the view, the last expected record that it was found equal to. */
  #equalRecords = new WeakMap();

  constructor(server, client) {
    this.server = server;
    this.client = client;
    this.view = client.getView();
    this.viewer = server.database.commits
      .slice(0, this.view.sequence.sequenceNumber)
      .flatMap((commit) => commit.writes)
      .findLast(
        ({ collection, record }) => collection === 'users' && record.id === client.session.userId,
      ).record;
  }

  /** Returns a message for the first record that neither the server nor the outbox explains, otherwise null. */
  findViolation() {
    const { view } = this;
    const items = this.client.listOutboxItems();
    if (view.revision === this.#checkedRevision && items === this.#checkedItems) return null;
    this.#checkedItems = items;
    this.#checkedRevision = view.revision;
    this.#applyCommits();
    const overlay = this.#replayOutbox();
    const expectedCounts = {};
    for (const { collection, record } of overlay.listWrites()) {
      const addedCount =
        Number(!record.isDeleted) - Number(!!this.#confirmedRecords.getRecord(collection, record.id));
      expectedCounts[collection] = (expectedCounts[collection] ?? 0) + addedCount;
    }
    for (const collection of VIEW_COLLECTIONS) {
      const isOverridden = collection in expectedCounts;
      const records = view.listRecords(collection);
      for (const record of records) {
        const expected = (isOverridden ? overlay : this.#confirmedRecords).getRecord(collection, record.id);
        if (expected === record || (expected && this.#equalRecords.get(record) === expected)) continue;
        if (!isEqual(record, expected))
          return `${collection}/${record.id}: expected ${JSON.stringify(expected)}, found ${JSON.stringify(record)}`;
        this.#equalRecords.set(record, expected);
      }
      const expectedCount =
        this.#confirmedRecords.listRecords(collection).length + (expectedCounts[collection] ?? 0);
      if (records.length !== expectedCount)
        return `${collection}: expected ${expectedCount} records, found ${records.length}`;
    }
    return null;
  }

  #isVisible({ collection, record }) {
    return collection !== 'operationResults' && canReadRecord(this.viewer, collection, record);
  }

  #applyCommits() {
    const { server, view } = this;
    const isFirstCheck = this.#cursor === 0;
    for (const commit of server.database.commits.slice(this.#cursor, view.sequence.sequenceNumber)) {
      for (const write of commit.writes) {
        if (this.#isVisible(write)) this.#confirmedRecords.writeRecord(write.collection, write.record);
      }
    }
    this.#cursor = view.sequence.sequenceNumber;
    if (!isFirstCheck) return;
    // A new view may omit history that has expired.
    for (const collection of VIEW_COLLECTIONS) {
      for (const record of this.#confirmedRecords.listRecords(collection)) {
        if (
          getReplicaExpiresAt(collection, record) <= server.clock.now &&
          !view.replica.getRecord(collection, record.id)
        )
          this.#confirmedRecords.writeRecord(collection, { id: record.id, isDeleted: true });
      }
    }
  }

  #replayOutbox() {
    const { session } = this.client;
    const overlay = new RecordOverlay(this.#confirmedRecords);
    for (const item of this.client.listOutboxItems()) {
      // The server stores no result for an anonymous operation.
      const result = this.server.getResult(session.userId, item.clientId) ?? item.result;
      if (item.result?.status === 'rejected' || result?.sequenceNumber <= this.#cursor) continue;
      const now = Math.max(item.occurredAt, item.minOccurredAt);
      for (const write of applyOperation(parseOperation(item), { ...session, reader: overlay, now }).writes) {
        if (this.#isVisible(write)) overlay.writeRecord(write.collection, write.record);
      }
    }
    return overlay;
  }
}
