import { RecordStore } from '@/domain/records/RecordStore';
import { COLLECTION_NAMES } from '@/domain/registry/collections';
import { isRootCollection } from '@/domain/registry/paths';
import { IdCollisionError } from '@/functions/commit/RecordDatabase';
import { Emitter } from '@/sync/Emitter';

/** Returns a frozen deep copy. Like Firestore, it refuses `undefined`. */
function copyValue(value, path) {
  if (value === undefined || Number.isNaN(value)) throw new TypeError(`Cannot store ${value} at ${path}`);
  if (typeof value !== 'object' || value === null) return value;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  for (const key of Object.keys(copy)) {
    if (typeof copy[key] !== 'string' && copy[key] !== null)
      copy[key] = copyValue(copy[key], `${path}.${key}`);
  }
  return Object.freeze(copy);
}

/** A `RecordDatabase` for one company. */
export class MemoryDatabase {
  /** The current records, without tombstones. */
  records = new RecordStore();
  /** `commits[n - 1]` is `{ sequence, writes }` of the commit with sequence number n. */
  commits = [];
  waitForAccess = async () => {};
  #emitter = new Emitter();
  subscribeToCommits = this.#emitter.addListener;
  #documents = Object.fromEntries(COLLECTION_NAMES.map((collection) => [collection, new Map()]));

  get sequence() {
    return this.commits.at(-1)?.sequence;
  }

  async readSequence() {
    await this.waitForAccess();
    return this.sequence ? { state: this.sequence, version: this.commits.length } : null;
  }

  async readRecords(_companyId, keys) {
    await this.waitForAccess();
    return keys.map(({ collection, id }) => this.#documents[collection].get(id));
  }

  async queryRecords(_companyId, collection, field, values) {
    await this.waitForAccess();
    return Array.from(this.#documents[collection].values()).filter(({ [field]: value }) =>
      Array.isArray(value) ? value.some((element) => values.includes(element)) : values.includes(value),
    );
  }

  async listRecordIds(_companyId, collection, startAfterId, maxCount) {
    await this.waitForAccess();
    return Array.from(this.#documents[collection].keys())
      .filter((id) => id > (startAfterId ?? ''))
      .sort()
      .slice(0, maxCount);
  }

  async commitWrites(_companyId, { previousSequence, nextSequence, writes }) {
    await this.waitForAccess();
    const isOutdated = (previousSequence?.version ?? 0) !== this.commits.length;
    const collisions = writes.filter(
      ({ collection, record, isCreate }) => isCreate && this.#documents[collection].has(record.id),
    );
    if (!isOutdated && collisions.some(({ collection }) => !isRootCollection(collection)))
      throw new IdCollisionError(collisions);
    const isConflict = isOutdated || collisions.length > 0;
    // There are no key documents or stamps here, so a rebuild of an unchanged record has nothing to store.
    if (!isConflict)
      this.storeCommit(
        nextSequence,
        writes.filter((write) => write.record !== write.previousRecord),
      );
    return !isConflict;
  }

  storeCommit(sequence, writes) {
    const commit = {
      sequence: copyValue(sequence, 'sequence'),
      writes: writes.map(({ collection, record }) => ({ collection, record: copyValue(record, collection) })),
    };
    for (const { collection, record } of commit.writes) {
      if (record.isDeleted && isRootCollection(collection)) this.#documents[collection].delete(record.id);
      else this.#documents[collection].set(record.id, record);
      this.records.writeRecord(collection, record);
    }
    this.commits.push(commit);
    this.#emitter.emitEvent(commit);
  }

  /** Lists the current version of each document that was written after the commit `cursor`. */
  listWritesAfter(cursor) {
    return this.commits
      .slice(cursor)
      .flatMap((commit) => commit.writes)
      .filter(({ collection, record }) => this.#documents[collection].get(record.id) === record);
  }
}
