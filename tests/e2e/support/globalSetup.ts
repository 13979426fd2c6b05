import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import execa from 'execa';
import sirv from 'sirv';

import { LOOPBACK_HOST } from '@/dev/config';
import { DEV_DIRECTORY, EXPO_ENVIRONMENT } from '@/dev/scripts/environment';
import { TEST_PORTS } from '@/tests/support/emulator';

async function serveDirectory(directory, port) {
  const server = createServer(sirv(directory, { single: true, dev: true }));
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return server;
}

/** Builds and serves the dev entry. `TOOLMUSTER_SKIP_BUILD=1` reuses the previous build. */
export default async function startWebServers() {
  const appDirectory = path.join(DEV_DIRECTORY, 'dist/app');
  if (!process.env.TOOLMUSTER_SKIP_BUILD) {
    await execa('expo', ['export', '--platform=web', '--no-minify', `--output-dir=${appDirectory}`], {
      cwd: DEV_DIRECTORY,
      env: EXPO_ENVIRONMENT,
      preferLocal: true,
    });
  }
  const servers = [await serveDirectory(appDirectory, TEST_PORTS.app)];
  return () => servers.forEach((server) => server.close());
}
