import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import { once as callOnce } from 'es-toolkit';
import execa from 'execa';
import sirv from 'sirv';

import { LOOPBACK_HOST } from '@/dev/config';
import { DEV_DIRECTORY, EXPO_ENVIRONMENT } from '@/dev/scripts/environment';
import { TEST_PORTS } from '@/tests/support/emulator';

async function serveDirectory(directory, port, waitUntilBuilt = async () => {}) {
  const serveFile = sirv(directory, { single: true, dev: true });
  const server = createServer((request, response) =>
    waitUntilBuilt().then(
      () => serveFile(request, response),
      (error) => response.writeHead(500).end(error.message),
    ),
  );
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return server;
}

/** Runs on the first request for the console, so that a run without console tests does not wait for it. */
const buildConsole = callOnce(() =>
  execa('vite', ['build'], {
    cwd: path.join(DEV_DIRECTORY, 'console'),
    preferLocal: true,
    stderr: 'inherit',
  }),
);

/** Builds and serves the dev entries. `TOOLMUSTER_SKIP_BUILD=1` reuses the previous build of the app. */
export default async function startWebServers({ isMinified = false } = {}) {
  const appDirectory = path.join(DEV_DIRECTORY, isMinified ? 'dist/minified-app' : 'dist/app');
  const minifyOptions = isMinified ? ['--source-maps=true'] : ['--no-minify'];
  if (!process.env.TOOLMUSTER_SKIP_BUILD) {
    await execa('expo', ['export', '--platform=web', ...minifyOptions, `--output-dir=${appDirectory}`], {
      cwd: DEV_DIRECTORY,
      env: EXPO_ENVIRONMENT,
      preferLocal: true,
    });
  }
  const servers = [
    await serveDirectory(appDirectory, TEST_PORTS.app),
    await serveDirectory(path.join(DEV_DIRECTORY, 'dist/console'), TEST_PORTS.console, buildConsole),
  ];
  return () => servers.forEach((server) => server.close());
}
