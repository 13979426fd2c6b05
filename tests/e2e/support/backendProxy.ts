import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { noop } from 'es-toolkit';

import { getPorts, LOOPBACK_HOST } from '@/dev/config';
import { TEST_PORTS } from '@/tests/support/emulator';

const FIRST_PORT_OFFSET = 20;
const PORTS_PER_WORKER = 10;
const BACKEND_NAMES = ['auth', 'firestore', 'functions'];

/**
 * Starts TCP proxies for the app and the emulators. A page at `appUrl` derives the emulators' ports from its own,
 * so all of its traffic passes through them. The app's files stay reachable, as they are on a phone.
 */
export async function startBackendProxy(workerIndex) {
  const ports = getPorts(TEST_PORTS.app + FIRST_PORT_OFFSET + workerIndex * PORTS_PER_WORKER);
  const sockets = new Set();
  let mode = 'open';

  async function startServer(name) {
    const server = createServer((socket) => {
      sockets.add(socket.on('error', noop).on('close', () => sockets.delete(socket)));
      if (mode === 'open' || name === 'app')
        pipeline(socket, connect(TEST_PORTS[name], LOOPBACK_HOST), socket, noop);
      else if (mode === 'cut') socket.destroy();
    });
    await once(server.listen(ports[name], LOOPBACK_HOST), 'listening');
    return server;
  }

  /** Destroys every open socket. New ones are forwarded (`open`), destroyed (`cut`) or never answered (`stalled`). */
  function setMode(nextMode) {
    mode = nextMode;
    for (const socket of sockets) socket.destroy();
  }

  const servers = await Promise.all(['app', ...BACKEND_NAMES].map(startServer));
  return {
    appUrl: `http://${LOOPBACK_HOST}:${ports.app}`,
    setMode,
    async stopProxy() {
      setMode('cut');
      await Promise.all(servers.map((server) => once(server.close(), 'close')));
    },
  };
}
