import { attempt } from 'es-toolkit';

import { RequestError } from '@/domain/operations/protocol';
import { SECOND_MS } from '@/domain/time';
import { Emitter } from '@/sync/Emitter';

import { createUnsettledPromise } from './memoryClock';

/** `stalled` is a link without internet access: requests are never answered. */
export const LINK_MODES = ['online', 'offline', 'stalled', 'captivePortal', 'expiredToken'];
export const REQUEST_FAULTS = [
  'dropRequest',
  'dropResponse',
  'failResponse',
  'duplicateRequest',
  'delayRequest',
  'delayResponse',
];
/** Longer than the client's request timeout. */
const FAULT_DELAY_MS = 100 * SECOND_MS;

/** The network between one phone and a `MemoryServer`. */
export class MemoryLink {
  mode = 'online';
  /** Every request that reached the server, as `{ name, caller, request }`. */
  receivedRequests = [];
  /** Called with the name of a server method and its request. Returns one of `REQUEST_FAULTS`, or nothing. */
  pickFault = () => undefined;
  /** Called with the name of a server method, or with `listener`. */
  getLatencyMs = () => 10;
  #modeEmitter = new Emitter();
  subscribeToMode = this.#modeEmitter.addListener;

  constructor(server) {
    this.server = server;
  }

  setMode(mode) {
    this.mode = mode;
    this.#modeEmitter.emitEvent();
  }

  /** Applies `fault` to the next request for the server method `requestName` only. */
  injectFault(requestName, fault) {
    const faults = [fault];
    this.pickFault = (name) => (name === requestName ? faults.pop() : undefined);
  }

  /** Returns the `transport` and `mediaStore` of one process, whose token names `caller`. */
  openConnection(caller, appProcess = { isAlive: true }) {
    const sendRequest = async (name, request) => {
      if (!appProcess.isAlive) return createUnsettledPromise();
      return this.#sendRequest(name, caller, request).finally(
        () => appProcess.isAlive || createUnsettledPromise(),
      );
    };
    const callFunction = async (name, request) =>
      this.mode === 'captivePortal'
        ? '<html>Guest Wi-Fi</html>'
        : sendRequest(name, JSON.parse(JSON.stringify(request)));
    return {
      transport: {
        pushOperations: (request) => callFunction('pushOperations', request),
        getReplicaHead: (request) => callFunction('getReplicaHead', request),
        getReplicaPage: (request) => callFunction('getReplicaPage', request),
        subscribeToChanges: (viewer, cursor, { onChanges, onStale, onError }) =>
          this.#startListener(appProcess, {
            readSnapshot: (deliveredCursor = cursor) =>
              this.server.getChangeBatch(caller, viewer, deliveredCursor),
            onSnapshot: onChanges,
            onStale,
            onError,
          }),
        subscribeToUserStatus: (onStatus, onError) =>
          this.#startListener(appProcess, {
            readSnapshot: () => this.server.records.getRecord('users', caller.userId)?.status ?? null,
            onSnapshot: onStatus,
            onError,
          }),
        resetConnection: async () => {},
      },
      mediaStore: {
        upload: (bytes, path) => sendRequest('uploadMedia', { bytes, path }),
        download: (url) => sendRequest('downloadMedia', url),
        remove: (url) => sendRequest('removeMedia', url),
      },
    };
  }

  async #sendRequest(name, caller, request) {
    const { clock } = this.server;
    if (this.mode === 'stalled') return createUnsettledPromise();
    if (this.mode === 'expiredToken') throw new RequestError('unauthenticated', 'The ID token has expired');
    if (this.mode !== 'online') throw new TypeError('Network request failed');
    const fault = this.pickFault(name, request);
    if (fault === 'dropRequest') return createUnsettledPromise();
    const deliverRequest = async (delayMs) => {
      await clock.waitFor(delayMs);
      this.receivedRequests.push({ name, caller, request });
      return this.server[name](caller, request);
    };
    if (fault === 'duplicateRequest') void Promise.allSettled([deliverRequest(this.getLatencyMs(name))]);
    return deliverRequest(fault === 'delayRequest' ? FAULT_DELAY_MS : this.getLatencyMs(name)).finally(
      async () => {
        await clock.waitFor(fault === 'delayResponse' ? FAULT_DELAY_MS : this.getLatencyMs(name));
        if (fault === 'dropResponse' || this.mode === 'stalled') await createUnsettledPromise();
        if (fault === 'failResponse' || this.mode === 'offline')
          throw new TypeError('Network request failed');
      },
    );
  }

  /** Delivers snapshots in order, one at a time. A snapshot covers every commit since the previous one. */
  #startListener(appProcess, { readSnapshot, onSnapshot, onStale, onError }) {
    const { clock, database } = this.server;
    let deliveredCursor;
    let isStale = false;
    let cancelDelivery = null;

    const scheduleDelivery = () => {
      if (!appProcess.isAlive) return stopListener();
      const cursor = database.sequence.sequenceNumber;
      const isCurrent = this.mode === 'online' ? !isStale && cursor === deliveredCursor : isStale;
      if (cancelDelivery || isCurrent) return;
      const [error, snapshot] = attempt(() => readSnapshot(deliveredCursor));
      cancelDelivery = clock.startTimer(() => {
        cancelDelivery = null;
        isStale = this.mode !== 'online';
        if (!isStale) deliveredCursor = cursor;
        scheduleDelivery();
        if (!appProcess.isAlive) return;
        if (isStale) return onStale?.();
        if (!error) return onSnapshot(snapshot);
        stopListener();
        onError(error);
      }, this.getLatencyMs('listener'));
    };

    const subscriptions = [
      database.subscribeToCommits(scheduleDelivery),
      this.subscribeToMode(scheduleDelivery),
    ];
    function stopListener() {
      cancelDelivery?.();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    }
    scheduleDelivery();
    return stopListener;
  }
}
