import { countBy, partition } from 'es-toolkit';

import { OperationError } from '@/domain/operations/errors';
import { pushRequestSchema, replicaHeadRequestSchema, RequestError } from '@/domain/operations/protocol';
import { getResultId, toOperationResult } from '@/domain/operations/types';
import { listPhotoUrls, MEDIA_URL_PREFIX, parsePhotoPath } from '@/domain/photos/photos';
import { MIN_BACKLOG_DOCUMENT_COUNT, replicaPageRequestSchema } from '@/domain/registry/replicaPages';
import { canReadRecord, getReadScope, listReplicaCollections } from '@/domain/registry/visibility';
import { requireActiveUser } from '@/functions/callables/access';
import { Committer } from '@/functions/commit/Committer';
import { getReplicaHead } from '@/functions/sync/getReplicaHead';
import { getReplicaPage } from '@/functions/sync/getReplicaPage';
import { receivePush } from '@/functions/sync/receivePush';

import { MemoryClock } from './memoryClock';
import { MemoryDatabase } from './memoryDatabase';
import { MemoryMedia } from './memoryMedia';
import { createMemoryLimiter, createMemoryPrefixStore } from './memoryPushStores';
import { createMemoryScanner } from './memoryScanner';
import { createRandom } from './random';

function parseRequest(schema, request) {
  const { data, error } = schema.safeParse(request);
  if (error) throw new RequestError('invalid-argument', error.message);
  return data;
}

/**
 * The back end of one company. Pushes, commits, replica heads and pages run the production code. Queries,
 * listeners and media depend on Firestore and are modelled from the visibility table.
 */
export class MemoryServer {
  database = new MemoryDatabase();
  records = this.database.records;
  payloadPrefixStore = createMemoryPrefixStore();
  media = new MemoryMedia();
  mediaFilesByUrl = this.media.filesByUrl;
  pageRecordCount = Infinity;

  /** `company` is a `CompanyBuilder`. Its records become the first commit. */
  constructor(company, { random = createRandom(1), instanceCount = 1 } = {}) {
    this.companyId = company.companyId;
    this.random = random;
    this.clock = new MemoryClock(company.now);
    this.memberLimiter = createMemoryLimiter(this.clock);
    this.committers = Array.from(
      { length: instanceCount },
      () =>
        new Committer({
          database: this.database,
          getTime: this.clock.getTime,
          waitWithJitter: (maxDelayMs) => this.clock.waitFor(random.getFraction() * maxDelayMs),
        }),
    );
    this.database.storeCommit(
      { sequenceNumber: 1, replicaGeneration: 0, committedAt: company.now },
      company.listWrites(),
    );
  }

  /** Commits `applyChanges(transaction)`, as a server job does. */
  commitChanges(applyChanges) {
    return this.committers[0].commitTransaction(this.companyId, applyChanges);
  }

  updateRecord(collection, id, changes) {
    return this.commitChanges((transaction) => transaction.updateRecord(collection, id, changes));
  }

  startNewGeneration() {
    return this.committers[0].commitPlan(this.companyId, (reader) => ({
      writes: [{ collection: 'companies', record: reader.getRecord('companies', this.companyId) }],
      startsNewGeneration: true,
    }));
  }

  getResult(userId, clientId) {
    return this.records.getRecord('operationResults', getResultId(userId, clientId));
  }

  pushOperations(caller, request) {
    const context = { ...this, committer: this.random.pickOne(this.committers) };
    return receivePush(context, caller, parseRequest(pushRequestSchema, request));
  }

  getReplicaHead(caller, request) {
    return getReplicaHead(this.database, caller, parseRequest(replicaHeadRequestSchema, request));
  }

  getReplicaPage(caller, request) {
    const { database, clock } = this;
    const { maxRecordCount, ...fields } = parseRequest(replicaPageRequestSchema, request);
    return getReplicaPage(
      { database, scanner: createMemoryScanner(database), getTime: clock.getTime },
      caller,
      {
        ...fields,
        maxRecordCount: Math.min(maxRecordCount, this.pageRecordCount),
      },
    );
  }

  /** Returns what listeners with the queries of `viewer` receive. Throws where the security rules refuse them. */
  getChangeBatch(caller, viewer, cursor) {
    const user = this.#requireUser(caller);
    for (const collection of listReplicaCollections(viewer)) {
      if (getReadScope(viewer, collection) === 'all' && getReadScope(user, collection) !== 'all')
        throw new RequestError('permission-denied', `Role ${user.role} cannot list ${collection}`);
    }
    const [resultWrites, writes] = partition(
      this.database
        .listWritesAfter(cursor)
        .filter(({ collection, record }) => canReadRecord(viewer, collection, record)),
      ({ collection }) => collection === 'operationResults',
    );
    if (
      Object.values(countBy(writes, (write) => write.collection)).some(
        (count) => count >= MIN_BACKLOG_DOCUMENT_COUNT,
      )
    )
      throw new RangeError('A listener reached its limit of documents');
    const results = resultWrites.map(({ record }) => toOperationResult(record));
    return { sequence: this.database.sequence, writes, results };
  }

  async uploadMedia(caller, { path, ...part }) {
    const record = this.#requirePhotoRecord(caller, path);
    const url = MEDIA_URL_PREFIX + path;
    if (listPhotoUrls(record).includes(url)) return part.byteCount;
    if (!record.pendingPhotos.some((photo) => path.endsWith(photo.photoId) && photo.userId === caller.userId))
      throw new OperationError('permission_denied');
    await this.memberLimiter.chargeUsage(caller, 'photoBytes', part.bytes.length);
    return this.media.storePart(url, part);
  }

  downloadMedia(caller, { url, ...range }) {
    this.#requirePhotoRecord(caller, url);
    return this.media.readPart(url, range);
  }

  removeMedia(caller, url) {
    this.#requireUser(caller);
    this.mediaFilesByUrl.delete(url);
  }

  #requireUser(caller) {
    return requireActiveUser(caller, this.records.getRecord('users', caller.userId));
  }

  #requirePhotoRecord(caller, path) {
    const user = this.#requireUser(caller);
    const { collection, recordId } = parsePhotoPath(path);
    const record = this.records.getRecord(collection, recordId);
    if (!record || !canReadRecord(user, collection, record)) throw new OperationError('not_found');
    return record;
  }
}
