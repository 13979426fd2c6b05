import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { delay, noop } from 'es-toolkit';

import { getPorts, LOOPBACK_HOST } from '@/dev/config';

import { TEST_PORTS } from './emulator';

const FIRST_PORT_OFFSET = 20;
const PORTS_PER_WORKER = 10;
const BACKEND_NAMES = ['auth', 'firestore', 'functions'];
/** Connections take turns on the link one segment at a time. */
const SEGMENT_BYTES = 1400;
/** A timer that fires this late costs no bandwidth. */
const TIMER_TOLERANCE_MS = 20;
/** Each direction ends separately, so that a throttled response is complete after its server has closed. */
const SOCKET_OPTIONS = { allowHalfOpen: true, noDelay: true };

/** The benchmarks' cut of 2 s in every 10 s, for `setLink`. */
export const PERIODIC_CUTS = { upMs: 8000, downMs: 2000 };

/** TCP proxies for the emulators, whose connections share one link. The app's files bypass it, as on a phone. */
class BackendProxy {
  /** The proxies' ports, by the names of `getPorts`. */
  ports = {};
  servers = [];
  appSockets = new Set();
  linkSockets = new Set();
  mode = 'open';
  bitsPerSecond = Infinity;
  linkIdleTime = 0;
  cutTimer = undefined;
  byteCounts = { sentBytes: 0, receivedBytes: 0 };

  get appUrl() {
    return `http://${LOOPBACK_HOST}:${this.ports.app}`;
  }

  /** Destroys every open socket. New ones are forwarded (`open`), destroyed (`cut`) or never answered (`stalled`). */
  setMode(mode) {
    clearTimeout(this.cutTimer);
    this.mode = mode;
    this.linkIdleTime = 0;
    for (const socket of this.linkSockets) socket.destroy();
  }

  /**
   * Opens the link with `bitsPerSecond` for both directions together. With `upMs`, it is then alternately open for
   * `upMs` and cut for `downMs`. Without options it is unlimited and steady.
   */
  setLink({ bitsPerSecond = Infinity, upMs, downMs } = {}) {
    if (this.mode !== 'open') this.setMode('open');
    clearTimeout(this.cutTimer);
    this.bitsPerSecond = bitsPerSecond;
    if (!upMs) return;
    this.cutTimer = setTimeout(() => {
      this.setMode('cut');
      this.cutTimer = setTimeout(() => this.setLink({ bitsPerSecond, upMs, downMs }), downMs);
    }, upMs);
  }

  /** Returns the bytes that have crossed the link from the client (`sentBytes`) and to it (`receivedBytes`). */
  getByteCounts() {
    return { ...this.byteCounts };
  }

  resetByteCounts() {
    this.byteCounts = { sentBytes: 0, receivedBytes: 0 };
  }

  async stopProxy() {
    this.setMode('cut');
    for (const socket of this.appSockets) socket.destroy();
    await Promise.all(this.servers.map((server) => once(server.close(), 'close')));
  }

  async startServer(name, port) {
    const sockets = name === 'app' ? this.appSockets : this.linkSockets;
    function trackSocket(socket) {
      sockets.add(socket);
      return socket.on('error', noop).on('close', () => sockets.delete(socket));
    }
    const connectUpstream = () =>
      trackSocket(connect({ ...SOCKET_OPTIONS, port: TEST_PORTS[name], host: LOOPBACK_HOST }));
    const server = createServer(SOCKET_OPTIONS, (socket) => {
      trackSocket(socket);
      if (name === 'app') pipeline(socket, connectUpstream(), socket, noop);
      else if (this.mode === 'cut') socket.destroy();
      else if (this.mode === 'open') {
        const upstream = connectUpstream();
        pipeline(socket, (chunks) => this.throttleChunks(chunks, upstream, 'sentBytes'), upstream, noop);
        pipeline(upstream, (chunks) => this.throttleChunks(chunks, socket, 'receivedBytes'), socket, noop);
      }
    });
    this.servers.push(server);
    await once(server.listen(port, LOOPBACK_HOST), 'listening');
    this.ports[name] = server.address().port;
  }

  /** Reads a chunk only once the previous one has crossed the link. A cut discards whatever has not. */
  async *throttleChunks(chunks, destination, counterName) {
    for await (const chunk of chunks) {
      const segmentBytes = this.bitsPerSecond === Infinity ? chunk.length : SEGMENT_BYTES;
      for (let offset = 0; offset < chunk.length; offset += segmentBytes) {
        const segment = chunk.subarray(offset, offset + segmentBytes);
        await this.occupyLink(segment.length);
        if (destination.destroyed) return;
        this.byteCounts[counterName] += segment.length;
        yield segment;
      }
    }
  }

  async occupyLink(byteCount) {
    const now = performance.now();
    const durationMs = (byteCount * 8 * 1000) / this.bitsPerSecond;
    this.linkIdleTime = Math.max(this.linkIdleTime, now - TIMER_TOLERANCE_MS) + durationMs;
    if (this.linkIdleTime > now) await delay(this.linkIdleTime - now);
  }
}

/**
 * Starts a proxy with an unlimited link, on free ports. With a browser's `workerIndex` the ports are consecutive,
 * because a page at `appUrl` derives the emulators' ports from its own.
 */
export async function startBackendProxy(workerIndex) {
  const proxy = new BackendProxy();
  const fixedPorts =
    workerIndex === undefined
      ? {}
      : getPorts(TEST_PORTS.app + FIRST_PORT_OFFSET + workerIndex * PORTS_PER_WORKER);
  await Promise.all(['app', ...BACKEND_NAMES].map((name) => proxy.startServer(name, fixedPorts[name] ?? 0)));
  return proxy;
}
