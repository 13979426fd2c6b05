import { gzipSync } from 'node:zlib';

import { attempt } from 'es-toolkit';

import { RequestError } from '@/domain/operations/protocol';
import { listReplicaCollections } from '@/domain/registry/visibility';
import { SECOND_MS } from '@/domain/time';
import { Emitter } from '@/sync/Emitter';
import { createResumableMediaStore } from '@/sync/photos/resumableMediaStore';

import { MemoryBandwidth } from './memoryBandwidth';
import { createUnsettledPromise } from './memoryClock';

/** The phone is told only of `offline`. A `cut` link fails its requests, and a `stalled` one never answers. */
export const LINK_MODES = ['online', 'offline', 'cut', 'stalled', 'captivePortal', 'expiredToken'];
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
/** Mostly the ID token. */
const REQUEST_HEADER_BYTES = 1200;
const RESPONSE_HEADER_BYTES = 300;
/** The request and the acknowledgements of one query of a listener. */
const LISTENER_QUERY_BYTES = 700;

function countBodyBytes(body) {
  let binaryBytes = 0;
  const json = JSON.stringify(body ?? null, (_key, value) =>
    value instanceof Uint8Array ? void (binaryBytes += value.length) : value,
  );
  return binaryBytes + Buffer.byteLength(json ?? '');
}

function countResponseBytes(name, response) {
  const isCompressed = name === 'getReplicaPage' && response;
  return isCompressed ? gzipSync(JSON.stringify(response)).length : countBodyBytes(response);
}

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
  /** Increases whenever the link goes down, which ends the transfers in progress. */
  #outageCount = 0;

  constructor(server) {
    this.server = server;
    this.bandwidth = new MemoryBandwidth(server.clock);
  }

  setMode(mode) {
    this.mode = mode;
    if (mode !== 'online') this.#outageCount += 1;
    this.#modeEmitter.emitEvent();
  }

  /**
   * Limits the bandwidth and, with `upMs`, alternates between `online` and `downMs` in `downMode`. Returns a
   * function that makes the link steady and unlimited again.
   */
  throttleLink({ bitsPerSecond, upMs = Infinity, downMs = 0, downMode = 'cut' }) {
    let cancelTimer;
    const startPhase = (isUp) => {
      cancelTimer = this.server.clock.startTimer(() => startPhase(!isUp), isUp ? upMs : downMs);
      this.setMode(isUp ? 'online' : downMode);
    };
    this.bandwidth.bitsPerSecond = bitsPerSecond;
    startPhase(true);
    return () => {
      cancelTimer();
      this.bandwidth.bitsPerSecond = Infinity;
      this.setMode('online');
    };
  }

  /** Applies `fault` to the next request for the server method `requestName` only. */
  injectFault(requestName, fault) {
    const faults = [fault];
    this.pickFault = (name) => (name === requestName ? faults.pop() : undefined);
  }

  /** Returns the `transport` and `mediaStore` of one process, whose token names `caller`. */
  openConnection(caller, appProcess = { isAlive: true }) {
    const sendRequest = async (name, request, signal) => {
      if (!appProcess.isAlive) return createUnsettledPromise();
      return this.#sendRequest(name, caller, request, () => appProcess.isAlive && !signal?.aborted).finally(
        () => appProcess.isAlive || createUnsettledPromise(),
      );
    };
    const callFunction = async (name, request, signal) =>
      this.mode === 'captivePortal'
        ? '<html>Guest Wi-Fi</html>'
        : sendRequest(name, JSON.parse(JSON.stringify(request)), signal);
    return {
      transport: {
        pushOperations: (request, signal) => callFunction('pushOperations', request, signal),
        getReplicaHead: (request, signal) => callFunction('getReplicaHead', request, signal),
        getReplicaPage: (request, signal) => callFunction('getReplicaPage', request, signal),
        subscribeToChanges: (viewer, cursor, { onChanges, onStale, onError }) =>
          this.#startListener(appProcess, {
            readSnapshot: (deliveredCursor = cursor) =>
              this.server.getChangeBatch(caller, viewer, deliveredCursor),
            queryCount: listReplicaCollections(viewer).length,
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
      mediaStore: createResumableMediaStore(
        {
          uploadPart: (path, part, signal) => sendRequest('uploadMedia', { path, ...part }, signal),
          downloadPart: (url, range, signal) => sendRequest('downloadMedia', { url, ...range }, signal),
          removeFile: (url, signal) => sendRequest('removeMedia', url, signal),
        },
        {
          getTime: this.server.clock.getTime,
          startTimer: (callback, delayMs) =>
            this.server.clock.startTimer(() => appProcess.isAlive && callback(), delayMs),
        },
      ),
    };
  }

  /** Returns a function that transfers `countBytes()` bytes, and resolves to whether the socket is still open. */
  #openSocket(isInUse) {
    const outageCount = this.#outageCount;
    const isOpen = () => isInUse() && this.mode === 'online' && this.#outageCount === outageCount;
    return async (countBytes) => {
      if (!this.bandwidth.isLimited) return true;
      await this.bandwidth.transferBytes(countBytes(), isOpen);
      return isOpen();
    };
  }

  async #failRequest() {
    if (this.mode === 'stalled') await createUnsettledPromise();
    throw new TypeError('Network request failed');
  }

  async #sendRequest(name, caller, request, isAwaited) {
    const { clock } = this.server;
    if (this.mode === 'expiredToken') throw new RequestError('unauthenticated', 'The ID token has expired');
    if (this.mode !== 'online') return this.#failRequest();
    const fault = this.pickFault(name, request);
    if (fault === 'dropRequest') return createUnsettledPromise();
    const transferBytes = this.#openSocket(isAwaited);
    if (!(await transferBytes(() => REQUEST_HEADER_BYTES + countBodyBytes(request))))
      return this.#failRequest();
    const deliverRequest = async (delayMs) => {
      await clock.waitFor(delayMs);
      this.receivedRequests.push({ name, caller, request });
      return this.server[name](caller, request);
    };
    if (fault === 'duplicateRequest') void Promise.allSettled([deliverRequest(this.getLatencyMs(name))]);
    const response = deliverRequest(fault === 'delayRequest' ? FAULT_DELAY_MS : this.getLatencyMs(name));
    const [{ value }] = await Promise.allSettled([response]);
    await clock.waitFor(fault === 'delayResponse' ? FAULT_DELAY_MS : this.getLatencyMs(name));
    if (fault === 'dropResponse') return createUnsettledPromise();
    const hasArrived = await transferBytes(() => RESPONSE_HEADER_BYTES + countResponseBytes(name, value));
    const isDown = ['offline', 'cut', 'stalled'].includes(this.mode);
    return hasArrived && !isDown && fault !== 'failResponse' ? response : this.#failRequest();
  }

  /** Delivers snapshots in order, one at a time. A snapshot covers every commit since the previous one. */
  #startListener(appProcess, { readSnapshot, queryCount = 1, onSnapshot, onStale, onError }) {
    const { clock, database } = this.server;
    let deliveredCursor;
    let isStale = false;
    let isDelivering = false;
    let isStopped = false;
    const isListening = () => appProcess.isAlive && !isStopped;

    const deliverSnapshot = async () => {
      if (!isListening()) return stopListener();
      const cursor = database.sequence.sequenceNumber;
      const isCurrent = this.mode === 'online' ? !isStale && cursor === deliveredCursor : isStale;
      if (isDelivering || isCurrent) return;
      const [error, snapshot] = attempt(() => readSnapshot(deliveredCursor));
      const setupBytes = isStale || deliveredCursor === undefined ? queryCount * LISTENER_QUERY_BYTES : 0;
      isDelivering = true;
      await clock.waitFor(this.getLatencyMs('listener'));
      const hasArrived = await this.#openSocket(isListening)(() => setupBytes + countBodyBytes(snapshot));
      isDelivering = false;
      isStale = !hasArrived || this.mode !== 'online';
      if (!isStale) deliveredCursor = cursor;
      void deliverSnapshot();
      if (!isListening()) return;
      if (isStale) return onStale?.();
      if (!error) return onSnapshot(snapshot);
      stopListener();
      onError(error);
    };

    const subscriptions = [
      database.subscribeToCommits(deliverSnapshot),
      this.subscribeToMode(deliverSnapshot),
    ];
    function stopListener() {
      isStopped = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
    }
    void deliverSnapshot();
    return stopListener;
  }
}
