import { sortBy } from 'es-toolkit';

import { REQUEST_FAULTS } from '@/tests/support/memoryLink';
import { MemoryPhone } from '@/tests/support/memoryPhone';

import { ViewOracle } from './ViewOracle';

/** A memory phone with random latencies and faults, whose view is checked after every change. */
export class SimulatedPhone extends MemoryPhone {
  /** The user's call in progress. */
  action = null;
  isSigningOut = false;
  #oracle = null;
  #pastTokens = new Set();

  constructor(simulation, name, ownerId) {
    super(simulation.server, ownerId);
    Object.assign(this, { simulation, name, ownerId, pastUserIds: new Set([ownerId]) });
  }

  get isUsable() {
    return this.isRunning && this.view !== null && !this.action;
  }

  enableFaults() {
    const { random, clock } = this.simulation;
    const { disk, link } = this;
    const faultProbability = random.pickOne([0, 0.1, 0.3]);
    const maxLatencyMs = random.pickOne([50, 500, 5000]);
    const maxAccessMs = random.pickOne([0, 0, 20, 300]);
    link.getLatencyMs = () => random.getInteger(1, maxLatencyMs);
    link.bandwidth.bitsPerSecond = random.pickOne([Infinity, Infinity, 1_000_000, 100_000]);
    link.pickFault = (name) => {
      if (!random.getBoolean(faultProbability)) return undefined;
      const fault = random.pickOne(REQUEST_FAULTS);
      this.simulation.recordEvent(this, `${fault} on ${name}`);
      return fault;
    };
    disk.retainsRefusedValues = random.getBoolean();
    disk.waitForAccess = () => clock.waitFor(random.getInteger(0, maxAccessMs));
    disk.orderEntries = (entries) =>
      sortBy(
        entries.map((entry) => ({ entry, rank: random.getFraction() })),
        ['rank'],
      ).map(({ entry }) => entry);
  }

  disableFaults() {
    Object.assign(this.disk, { freeBytes: Infinity, killAtStep: Infinity, waitForAccess: async () => {} });
    this.link.pickFault = () => undefined;
    this.link.bandwidth.bitsPerSecond = Infinity;
    this.link.setMode('online');
  }

  startApp() {
    this.action = null;
    this.isSigningOut = false;
    return super.startApp({ createUuid: () => this.#createClientId() });
  }

  async switchUser(userId) {
    this.isSigningOut = true;
    await this.client.closeClient({ clearsReplica: true });
    this.pastUserIds.add(userId);
    this.signIn(userId);
    await this.startApp();
  }

  findViewViolation() {
    if (!this.isRunning || !this.view) return null;
    if (this.#oracle?.view !== this.view)
      this.#oracle = new ViewOracle(this.server, this.client, this.#pastTokens);
    return this.#oracle.findViolation();
  }

  #createClientId() {
    const clientId = this.simulation.random.createUuid();
    this.action?.clientIds.push(clientId);
    this.simulation.actionsByClientId.set(clientId, this.action);
    return clientId;
  }
}
