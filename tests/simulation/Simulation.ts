import { omit, sumBy } from 'es-toolkit';

import { RequestError } from '@/domain/operations/protocol';
import { SCHEMA_VERSION } from '@/domain/operations/types';
import { isAnonymousOperation } from '@/domain/registry/operations';
import { MINUTE_MS } from '@/domain/time';
import { MemoryServer } from '@/tests/support/memoryServer';
import { createRandom } from '@/tests/support/random';
import { findSchemaViolation } from '@/tests/support/recordSchemas';
import { addTool, createTestCompany } from '@/tests/support/testCompany';

import * as faults from './faultActions';
import { listFinalViolations } from './finalInvariants';
import { runMigrations, startMigration } from './migration';
import { SimulatedPhone } from './SimulatedPhone';
import { resolveFailure, submitBatch, submitOperation, switchUser } from './userActions';

const STEP_COUNT = 100;
const PHONE_OWNER_IDS = ['crew', 'crew-2', 'foreman', 'warehouse', 'manager'];
/** A sixth phone belongs to one of these. The first three then use two phones at once. */
const EXTRA_OWNER_IDS = ['crew', 'foreman', 'warehouse', 'foreman-2', 'warehouse-2'];
/** A manager without a phone, whose access never changes. */
const OFFICE_USER_ID = 'manager-2';

const WEIGHTED_ACTIONS = [
  [60, submitOperation],
  [10, submitBatch],
  [6, resolveFailure],
  [1, switchUser],
  [7, faults.changeLink],
  [5, faults.killApp],
  [2.5, faults.changeQuota],
  [0.5, faults.corruptReplica],
  [2, faults.changeClock],
  [2, faults.returnToForeground],
  [0.5, faults.skipDays],
  [1.5, faults.changeAccess],
  [0.2, faults.startNewGeneration],
  [1, faults.runServerJob],
  [3, startMigration],
];

function pickAction(random) {
  let remainder = random.getFraction() * sumBy(WEIGHTED_ACTIONS, ([weight]) => weight);
  return WEIGHTED_ACTIONS.find(([weight]) => (remainder -= weight) <= 0)[1];
}

/** Most runs use few areas, and many only custody, which makes conflicts and dependent operations likely. */
function pickAreas(areas, random) {
  if (random.getBoolean(0.2)) return areas.filter((area) => 'transferTools' in area.payloadGenerators);
  return random.getBoolean(0.2) ? areas : random.pickSome(areas, 3);
}

function createCompany(areas, random) {
  const company = createTestCompany({ locationCaptureEnabled: random.getBoolean(), formatVersion: 1 });
  for (const holderUserId of ['crew', 'crew-2', 'foreman', null, null]) addTool(company, { holderUserId });
  for (const area of areas) area.seedCompany?.(company, random);
  return company;
}

/** One deterministic run: six phones and two function instances, under random operations and faults. */
export class Simulation {
  trace = [];
  violations = [];
  actionsByClientId = new Map();
  confirmedChanges = [];
  /** Failed items that the user retried or dismissed. */
  closedClientIds = new Set();
  submittedPhotoIds = new Set();
  dismissedPhotoIds = new Set();
  #resultIds = new Set();

  constructor(areas, seed) {
    const random = createRandom(seed);
    const server = new MemoryServer(createCompany(areas, random), { random, instanceCount: 2 });
    Object.assign(this, { areas, random, server, clock: server.clock, startTime: server.clock.now });
    this.payloadGenerators = Object.assign({}, ...areas.map((area) => area.payloadGenerators));
    this.serverJobs = areas.flatMap((area) => Object.entries(area.serverJobs ?? {}));
    this.operationNames = pickAreas(areas, random).flatMap((area) => Object.keys(area.payloadGenerators));
    this.phones = [...PHONE_OWNER_IDS, random.pickOne(EXTRA_OWNER_IDS)].map(
      (ownerId, index) => new SimulatedPhone(this, `phone ${index + 1}`, ownerId),
    );
    server.database.subscribeToCommits((commit) => this.#checkCommit(commit));
    this.clock.onIdle = () => this.#checkViews();
  }

  /** Resolves to `{ violations, trace, appliedOperationNames, failureCodes }`. A run ends at its first violation. */
  async runSteps() {
    try {
      this.#checkCommit(this.server.database.commits[0]);
      await this.#startPhones();
      await this.#runRandomActions();
      await this.#convergePhones();
      this.violations.push(...listFinalViolations(this));
    } catch (error) {
      if (this.violations.length === 0) this.violations.push(error.stack);
    }
    return {
      violations: this.violations,
      trace: this.trace,
      appliedOperationNames: this.#listAppliedOperationNames(),
      failureCodes: this.server.records
        .listRecords('operationResults')
        .flatMap(({ error }) => error?.code ?? []),
    };
  }

  recordEvent(phone, text) {
    const source = phone ? `${phone.name} (${phone.caller.userId})` : 'server';
    this.trace.push(`${this.clock.now - this.startTime} ms ${source}: ${text}`);
  }

  pushOfficeOperation(op, payload) {
    const { server, clock, random } = this;
    const session = { companyId: server.companyId, userId: OFFICE_USER_ID };
    const operation = {
      clientId: random.createUuid(),
      op,
      payload,
      schemaVersion: SCHEMA_VERSION,
      occurredAt: clock.now,
    };
    this.recordEvent(null, `the office sends ${op} ${JSON.stringify(payload)}`);
    return server.pushOperations(
      { ...session, sessionVersion: 1 },
      { ...session, sentAt: clock.now, operations: [operation] },
    );
  }

  /** Runs `action` beside everything else. Only the server may refuse it. */
  #startAction(action, phone) {
    (async () => action(this, phone))().catch((error) => {
      if (!(error instanceof RequestError)) this.violations.push(error.stack);
    });
  }

  async #waitUntil(description, isDone) {
    if (await this.clock.advanceUntil(isDone, 30 * MINUTE_MS)) return;
    const statuses = this.phones.map(
      (phone) => `${phone.name}: ${JSON.stringify(phone.client?.getStatus())}`,
    );
    throw new Error([`Timeout while waiting for ${description}`, ...statuses].join('\n'));
  }

  async #startPhones() {
    const { random, clock, server, phones } = this;
    await Promise.all(phones.map((phone) => phone.startApp()));
    await this.#waitUntil('the first load', () => phones.every((phone) => phone.isSynced));
    const maxAccessMs = random.pickOne([0, 0, 50]);
    server.database.waitForAccess = () => clock.waitFor(random.getInteger(0, maxAccessMs));
    server.pageRecordCount = random.pickOne([10, 1000]);
    for (const phone of phones) phone.enableFaults();
  }

  async #runRandomActions() {
    const { random, clock, phones } = this;
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      this.#startAction(faults.recoverPhone, random.pickOne(phones));
      await clock.advanceBy(0);
      this.#startAction(pickAction(random), random.pickOne(phones));
      await clock.advanceBy(random.getInteger(0, random.pickOne([10, 1000, 5000])));
    }
  }

  #isSettled(phone) {
    const { status, sessionVersion } = this.server.records.getRecord('users', phone.caller.userId);
    const hasAccess = status === 'active' && sessionVersion === phone.caller.sessionVersion;
    if (!phone.isRunning || phone.action || phone.isSigningOut) return false;
    return hasAccess
      ? phone.isSynced && !phone.status.isStorageFull && !phone.status.isOffline
      : phone.view === null;
  }

  async #settlePhones() {
    await this.#waitUntil('convergence', () => this.phones.every((phone) => this.#isSettled(phone)));
  }

  /** Ends all faults. Running phones must then converge by themselves, without a restart. */
  async #convergePhones() {
    const { phones, clock } = this;
    this.recordEvent(null, 'all faults end');
    for (const phone of phones) phone.disableFaults();
    await Promise.all(phones.map((phone) => phone.appProcess.isAlive || phone.startApp()));
    this.#startAction(() => runMigrations(this));
    // Delayed requests arrive during this time.
    await clock.advanceBy(2 * MINUTE_MS);
    await this.#settlePhones();
    for (const phone of phones) {
      const syncedUserId = phone.view && phone.caller.userId;
      for (const userId of Array.from(phone.pastUserIds).filter((id) => id !== syncedUserId)) {
        this.recordEvent(phone, `${userId} signs in to send what is left`);
        this.#startAction(() => phone.switchUser(userId));
        await this.#settlePhones();
      }
    }
    await clock.advanceBy(1000);
    await this.#checkStoredReplicas();
  }

  async #checkStoredReplicas() {
    for (const phone of this.phones.filter(({ view }) => view)) {
      phone.link.setMode('offline');
      await phone.startApp();
      if (!phone.isSynced) this.violations.push(`${phone.name} did not store its converged state`);
    }
    await this.clock.advanceBy(0);
  }

  #checkCommit({ sequence, writes }) {
    const results = writes
      .filter((write) => write.collection === 'operationResults')
      .map((write) => write.record);
    const outcomes = results.map(({ clientId, status, error }) => `${clientId} ${error?.code ?? status}`);
    this.recordEvent(null, `commit ${sequence.sequenceNumber} ${outcomes.join(', ')}`);
    for (const { id } of results) {
      if (this.#resultIds.has(id)) this.violations.push(`Operation ${id} was applied twice`);
      this.#resultIds.add(id);
    }
    for (const { collection, record } of writes) {
      const violation = findSchemaViolation(collection, omit(record, ['migrationCount']));
      if (violation) this.violations.push(violation);
    }
    try {
      for (const area of this.areas)
        this.violations.push(...(area.listViolations?.(this.server.records) ?? []));
    } catch (error) {
      // Thrown from here, the error would only fail the push, and the phone would retry it.
      this.violations.push(error.stack);
    }
  }

  #checkViews() {
    for (const phone of this.phones) {
      const violation = phone.findViewViolation();
      if (violation) this.violations.push(`The view of ${phone.name} is unexplained at ${violation}`);
    }
    if (this.violations.length > 0) throw new Error(this.violations[0]);
  }

  /** Lists the name of each operation of a phone that the server applied. */
  #listAppliedOperationNames() {
    const namesByClientId = new Map();
    for (const { name, caller, request } of this.phones.flatMap((phone) => phone.link.receivedRequests)) {
      for (const operation of name === 'pushOperations' ? request.operations : []) {
        const isApplied = isAnonymousOperation(operation)
          ? this.server.records.listRecords('seenEvents').length > 0
          : this.server.getResult(caller.userId, operation.clientId)?.error === null;
        if (isApplied) namesByClientId.set(operation.clientId, operation.op);
      }
    }
    return Array.from(namesByClientId.values());
  }
}

export function formatFailedRun(seed, { trace, violations, isWeakLink }) {
  return [
    ...trace,
    '',
    `Seed ${seed} failed:`,
    ...violations,
    `Repeat it with: npm run test:simulation -- --seed ${seed} --runs 1${isWeakLink ? ' --weak-link' : ''}`,
  ].join('\n');
}
