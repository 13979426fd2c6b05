import { isEqual } from 'es-toolkit';

import { applyOperation } from '@/domain/operations/applyOperation';
import { RecordOverlay } from '@/domain/records/RecordOverlay';
import { RecordStore } from '@/domain/records/RecordStore';
import { COLLECTION_NAMES, COLLECTIONS } from '@/domain/registry/collections';
import { parseOperation } from '@/domain/registry/parseOperation';
import { isDeferredToken, listLoadTokens } from '@/domain/registry/replicaPages';
import { hasExpired } from '@/domain/registry/retention';
import { canReadRecord } from '@/domain/registry/visibility';

const VIEW_COLLECTIONS = COLLECTION_NAMES.filter((collection) => collection !== 'operationResults');
const DEFERRED_TOKENS = listLoadTokens(VIEW_COLLECTIONS).filter(isDeferredToken);

function isInTokenRange({ collection, range }, { record, ...write }) {
  if (collection !== write.collection) return false;
  if (typeof range !== 'string') return record.sequenceNumber > range.after;
  const isOpen = COLLECTIONS[collection].getClosedAt?.(record) === null;
  return range === 'all' || isOpen === (range === 'open');
}

/** Computes what one view must show from the server's commit log and the outbox, without the code in `sync/`. */
export class ViewOracle {
  #confirmedRecords = new RecordStore();
  /** The last write of each confirmed record, tombstones included. */
  #confirmedWrites = new Map();
  #cursor = 0;
  #checkedInputs = [];
  /** For each record of the view, the last expected record that it was found equal to. */
  #equalRecords = new WeakMap();

  /** `pastTokens` collects the tokens of the phone's backfills, across restarts. */
  constructor(server, client, pastTokens) {
    this.pastTokens = pastTokens;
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
    const inputs = [view.revision, items, view.replica.position.backfill, this.client.state.isReadingHistory];
    if (inputs.every((input, index) => input === this.#checkedInputs[index])) return null;
    this.#checkedInputs = inputs;
    this.#applyCommits();
    const overlay = new RecordOverlay(this.#confirmedRecords);
    this.#allowIncompleteHistory(overlay);
    this.#replayOutbox(overlay);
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
    for (const commit of server.database.commits.slice(this.#cursor, view.sequence.sequenceNumber)) {
      for (const write of commit.writes) {
        if (!this.#isVisible(write)) continue;
        this.#confirmedRecords.writeRecord(write.collection, write.record);
        this.#confirmedWrites.set(`${write.collection}/${write.record.id}`, write);
      }
    }
    this.#cursor = view.sequence.sequenceNumber;
  }

  /** A backfill skips a record that has changed since the cursor, which then stays behind until that change arrives. */
  #isStillToLoad(write) {
    const { pageTokens } = this.view.replica.position.backfill;
    const isInRange = (token) => isInTokenRange(token, write);
    if (pageTokens.some(isInRange) || (this.client.state.isReadingHistory && DEFERRED_TOKENS.some(isInRange)))
      return true;
    const latestRecord = this.server.records.getRecord(write.collection, write.record.id);
    return (
      latestRecord !== write.record && !write.record.isDeleted && Array.from(this.pastTokens).some(isInRange)
    );
  }

  /**
   * The replica may lack a record that has expired or is still to load. Only in a collection that is deferred as a
   * whole may it hold an earlier version instead.
   */
  #allowIncompleteHistory(overlay) {
    const { replica } = this.view;
    replica.position.backfill.pageTokens.forEach((token) => this.pastTokens.add(token));
    for (const write of this.#confirmedWrites.values()) {
      const { collection, record } = write;
      const heldRecord = replica.getRecord(collection, record.id);
      if (heldRecord ? heldRecord.sequenceNumber >= record.sequenceNumber : record.isDeleted) continue;
      const isAllowed = heldRecord
        ? COLLECTIONS[collection].deferredRecords === 'all' && this.#isStillToLoad(write)
        : hasExpired(this.viewer, collection, record, this.server.clock.now) || this.#isStillToLoad(write);
      if (isAllowed) overlay.writeRecord(collection, heldRecord ?? { id: record.id, isDeleted: true });
    }
  }

  #replayOutbox(overlay) {
    const { session } = this.client;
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
