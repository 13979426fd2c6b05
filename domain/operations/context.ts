import { isEqual, omitBy } from 'es-toolkit';

import type { Company } from '@/domain/company/types';
import type { User } from '@/domain/people/types';
import { appendIdIndex, getIdPrefix } from '@/domain/records/recordIds';
import { RecordOverlay } from '@/domain/records/RecordOverlay';
import type {
  BaseRecord,
  CollectionName,
  RecordFields,
  RecordReader,
  RecordTypes,
  Timestamp,
} from '@/domain/records/types';

import { OperationError } from './errors';
import type { RejectedLine } from './types';

interface TransactionOptions {
  reader: RecordReader;
  companyId: string;
  idSeed: string;
  now: Timestamp;
}

/** Drops the stamp of each field that changes without a new one, so that no conflict names the wrong person. */
function dropOutdatedStamps(record: BaseRecord, previous: BaseRecord = record): BaseRecord {
  const editStamps = omitBy(
    record.editStamps ?? {},
    (stamp, field) =>
      stamp === previous.editStamps?.[field] &&
      !isEqual(Reflect.get(record, field), Reflect.get(previous, field)),
  );
  return { ...record, editStamps };
}

/** Reads and buffered writes of one operation or one server job. */
export class RecordTransaction extends RecordOverlay {
  readonly companyId: string;
  /** The server's time; in the optimistic view, the phone's time of submission. */
  readonly now: Timestamp;
  private readonly idSeed: string;
  private readonly idSequences = new Map<CollectionName, { prefix: string; nextIndex: number }>();
  private readonly rollbackActions: (() => void)[] = [];

  constructor({ reader, companyId, idSeed, now }: TransactionOptions) {
    super(reader);
    this.companyId = companyId;
    this.idSeed = idSeed;
    this.now = now;
  }

  get company(): Company {
    return this.requireRecord('companies', this.companyId);
  }

  /** Runs `applyChanges`. If it throws, its writes are discarded and the error propagates. */
  runWithSavepoint(applyChanges: () => void): void {
    const actionCount = this.rollbackActions.length;
    try {
      applyChanges();
    } catch (error) {
      for (const rollBack of this.rollbackActions.splice(actionCount).reverse()) rollBack();
      throw error;
    }
  }

  /** Registers how to undo a change of state that lives outside the transaction. */
  addRollbackAction(rollBack: () => void): void {
    this.rollbackActions.push(rollBack);
  }

  override writeRecord(collection: CollectionName, record: BaseRecord): void {
    this.addRollbackAction(this.createWriteRollback(collection, record.id));
    super.writeRecord(
      collection,
      record.editStamps ? dropOutdatedStamps(record, this.getRecord(collection, record.id)) : record,
    );
  }

  requireRecord<C extends CollectionName>(collection: C, id: string): RecordTypes[C] {
    const record = this.getRecord(collection, id);
    if (!record) throw new OperationError('not_found', { collection });
    return record;
  }

  /** Returns the derived ID with `index`, by default the first index above all that were used. */
  createId(collection: CollectionName, index?: number): string {
    const sequence = this.idSequences.get(collection) ?? {
      prefix: getIdPrefix(this.idSeed, collection),
      nextIndex: 0,
    };
    const recordIndex = index ?? sequence.nextIndex;
    sequence.nextIndex = Math.max(sequence.nextIndex, recordIndex + 1);
    this.idSequences.set(collection, sequence);
    return appendIdIndex(sequence.prefix, recordIndex);
  }

  /**
   * Creates a record with a derived ID. Pass the payload line's `index` when a later operation can name the
   * record, so that its ID does not depend on which other lines succeeded.
   */
  createRecord<C extends CollectionName>(
    collection: C,
    fields: RecordFields<C>,
    index?: number,
  ): RecordTypes[C] {
    const record = { ...fields, id: this.createId(collection, index) } as RecordTypes[C];
    this.writeRecord(collection, record);
    return record;
  }

  /** Creates or replaces a record whose ID is a natural key. */
  setRecord<C extends CollectionName>(collection: C, record: RecordTypes[C]): void {
    // The read tells the server whether to commit a create or a replace.
    this.getRecord(collection, record.id);
    this.writeRecord(collection, record);
  }

  updateRecord<C extends CollectionName>(
    collection: C,
    id: string,
    changes: Partial<RecordFields<C>>,
  ): RecordTypes[C] {
    const record = { ...this.requireRecord(collection, id), ...changes };
    this.writeRecord(collection, record);
    return record;
  }

  /** Writes a tombstone. It keeps the record's fields, so that owner filters still match it. */
  deleteRecord(collection: CollectionName, id: string): void {
    this.writeRecord(collection, { ...this.requireRecord(collection, id), isDeleted: true });
  }
}

/** A transaction on behalf of a user. */
export class OperationContext extends RecordTransaction {
  readonly user: User;
  readonly clientId: string;
  /** When the user acted, corrected by the offset of the phone's clock. Never after `now`. */
  readonly occurredAt: Timestamp;
  /** The fields that `applyEdit` left unchanged because someone else had changed them. */
  readonly editConflicts: RejectedLine[] = [];

  constructor(options: TransactionOptions & { user: User; clientId: string; occurredAt: Timestamp }) {
    super(options);
    this.user = options.user;
    this.clientId = options.clientId;
    this.occurredAt = options.occurredAt;
  }
}
