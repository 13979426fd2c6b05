import { SyncClient } from '@/sync/SyncClient';

import { MemoryDisk } from './memoryDisk';
import { MemoryLink } from './memoryLink';

/** A phone that runs the real `SyncClient` on a memory disk, a memory link and the server's virtual clock. */
export class MemoryPhone {
  disk = new MemoryDisk();
  /** The phone's time minus the server's. */
  clockOffsetMs = 0;
  /** Null until the app has started. */
  client = null;
  appProcess = { isAlive: false };

  constructor(server, userId) {
    this.server = server;
    this.link = new MemoryLink(server);
    this.link.subscribeToMode(() => this.#reportLink());
    this.signIn(userId);
  }

  get view() {
    return this.client.getView();
  }

  get status() {
    return this.client.getStatus();
  }

  get isRunning() {
    return this.appProcess.isAlive && this.client !== null;
  }

  /** True when the phone has nothing left to send and holds the server's latest commit. */
  get isSynced() {
    return (
      this.isRunning &&
      this.view?.sequence.sequenceNumber === this.server.database.sequence.sequenceNumber &&
      this.status.unsyncedCount === 0 &&
      this.status.loadProgress === null &&
      this.client.listOutboxItems().every((item) => item.result)
    );
  }

  /** Obtains the token that the next start of the app uses. */
  signIn(userId) {
    const { sessionVersion } = this.server.records.getRecord('users', userId);
    this.caller = { companyId: this.server.companyId, userId, sessionVersion };
  }

  /** Kills the running app, if any, and starts a new process from the disk. */
  async startApp(dependencyOverrides = {}) {
    const { clock, random, companyId } = this.server;
    this.killApp();
    const appProcess = { isAlive: true };
    this.appProcess = appProcess;
    const client = await SyncClient.openClient({
      session: { companyId, userId: this.caller.userId },
      ...this.disk.openStores(appProcess),
      ...this.link.openConnection(this.caller, appProcess),
      clock: {
        getTime: () => clock.now + this.clockOffsetMs,
        startTimer: (callback, delayMs) => clock.startTimer(() => appProcess.isAlive && callback(), delayMs),
      },
      createUuid: random.createUuid,
      getRandomFraction: random.getFraction,
      ...dependencyOverrides,
    });
    if (appProcess.isAlive) this.client = client;
    this.#reportLink();
  }

  killApp() {
    this.appProcess.isAlive = false;
    this.client = null;
  }

  /** Advances the virtual clock until the phone is synced. */
  async waitUntilSynced() {
    if (!(await this.server.clock.advanceUntil(() => this.isSynced)))
      throw new Error(
        `The phone of ${this.caller.userId} did not sync: ${JSON.stringify(this.client?.getStatus())}`,
      );
  }

  #reportLink() {
    if (this.isRunning) this.client.setConnected(this.link.mode !== 'offline');
  }
}

/** Returns a phone of `userId` that has completed its first load. */
export async function openMemoryPhone(server, userId) {
  const phone = new MemoryPhone(server, userId);
  await phone.startApp();
  await phone.waitUntilSynced();
  return phone;
}
