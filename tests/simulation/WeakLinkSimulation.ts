import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { createLargeCompany } from '@/tests/support/largeCompany';
import { MemoryServer } from '@/tests/support/memoryServer';
import { createRandom } from '@/tests/support/random';
import { addTool, sendTools } from '@/tests/support/testCompany';

import { killApp, returnToForeground } from './faultActions';
import { SimulatedPhone } from './SimulatedPhone';
import { WEAK_LINK_WORKLOADS } from './weakLinkWorkloads';

const WORKLOAD_NAMES = Object.keys(WEAK_LINK_WORKLOADS);
const TOOL_COUNT = 600;
/** The worst link is up for less than half of the time, and drops requests without any error. */
const CONVERGENCE_TIMEOUT_MS = HOUR_MS;

function scanTool(simulation, phone) {
  simulation.recordEvent(phone, 'scans a tool');
  const { id: toolId } = simulation.random.pickOne(simulation.server.records.listRecords('tools'));
  return (
    phone.isUsable &&
    phone.client.submitOperation('recordDetections', { detections: [{ toolId }], coordinates: null })
  );
}

function commitOtherChange(simulation) {
  simulation.recordEvent(null, 'someone else changes a place');
  return simulation.server.updateRecord('places', 'jobsite', { name: `Clinic ${simulation.clock.now}` });
}

const BACKGROUND_ACTIONS = [
  ...[scanTool, returnToForeground].flatMap((action) => Array(15).fill(action)),
  ...Array(9).fill(commitOtherChange),
  killApp,
];

function pickLink(random) {
  return {
    bitsPerSecond: random.pickOne([30_000, 30_000, random.getInteger(30_000, 100_000)]),
    upMs: random.pickOne([8, 8, 12]) * SECOND_MS,
    downMs: random.getInteger(500, 10 * SECOND_MS),
    downMode: random.pickOne(['cut', 'offline', 'stalled']),
  };
}

/** One deterministic run in which a phone must converge although its link stays weak and its user stays busy. */
export class WeakLinkSimulation {
  trace = [];
  violations = [];
  actionsByClientId = new Map();

  /** Consecutive seeds take the workloads in turn. */
  constructor(seed, workloadName = WORKLOAD_NAMES[(seed - 1) % WORKLOAD_NAMES.length]) {
    const random = createRandom(seed);
    const company = createLargeCompany({ seed, toolCount: TOOL_COUNT });
    sendTools(company, 'warehouse', 'foreman', [addTool(company)]);
    addTool(company, { id: 'drill' });
    const server = new MemoryServer(company, { random });
    Object.assign(this, { workloadName, random, server, clock: server.clock });
    this.phone = new SimulatedPhone(this, 'phone', 'foreman');
  }

  /** Resolves to `{ violations, trace, isWeakLink }`. */
  async runSteps() {
    const { phone, clock, random, trace, violations } = this;
    const link = pickLink(random);
    await phone.startApp();
    await phone.waitUntilSynced();
    await clock.advanceBy(MINUTE_MS);
    phone.link.getLatencyMs = () => random.getInteger(50, 300);
    await WEAK_LINK_WORKLOADS[this.workloadName](this);
    this.recordEvent(phone, `starts ${this.workloadName} on the link ${JSON.stringify(link)}`);
    phone.link.throttleLink(link);
    await this.#runUntilConverged();
    return { violations, trace, isWeakLink: true };
  }

  recordEvent(phone, text) {
    this.trace.push(
      `${this.clock.now - (this.startTime ??= this.clock.now)} ms ${phone?.name ?? 'server'}: ${text}`,
    );
  }

  /** The phone has converged once it holds a commit from after its outbox was empty, with all of its history. */
  #hasConverged() {
    const { phone, server } = this;
    if (!phone.isRunning || phone.status.unsyncedCount > 0) return false;
    this.targetCursor ??= server.database.sequence.sequenceNumber;
    const { failedCount, loadProgress } = phone.status;
    return phone.view?.sequence.sequenceNumber >= this.targetCursor && !loadProgress && failedCount === 0;
  }

  async #runUntilConverged() {
    const { phone, clock, random, violations } = this;
    const deadline = clock.now + CONVERGENCE_TIMEOUT_MS;
    const hasEnded = () => violations.length > 0 || this.#hasConverged();
    clock.onIdle = () => {
      const violation = phone.findViewViolation();
      if (violation) violations.push(`The view is unexplained at ${violation}`);
    };
    while (clock.now < deadline) {
      if (!phone.appProcess.isAlive) await phone.startApp();
      if (await clock.advanceUntil(hasEnded, random.getInteger(500, 5 * SECOND_MS))) return;
      const runAction = random.pickOne(BACKGROUND_ACTIONS);
      Promise.resolve(runAction(this, phone)).catch((error) => violations.push(error.stack));
    }
    violations.push(
      `No convergence in ${CONVERGENCE_TIMEOUT_MS} ms: ${JSON.stringify(phone.client?.getStatus())}`,
    );
  }
}
