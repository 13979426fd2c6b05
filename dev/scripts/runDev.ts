import path from 'node:path';
import { parseArgs } from 'node:util';

import { DEV_BASE_PORT, getPorts, getTestLoginEmail, LOOPBACK_HOST, type Ports } from '@/dev/config';
import { ROLES } from '@/domain/roles';

import { runWithBackend } from './backend';
import {
  assertPortFree,
  createExitSignal,
  DEV_DIRECTORY,
  EXPO_ENVIRONMENT,
  getBasePort,
  ROOT_DIRECTORY,
  runCommand,
  runScript,
} from './environment';
import { restoreSignIns } from './restoreSignIns';
import { migrateDevData, seedDevCompany } from './seed';

function printUrls(ports: Ports): void {
  console.log(`
Toolmuster is running. Ctrl-C stops it and keeps its data.

  App            http://localhost:${ports.app}
  Second login   http://${LOOPBACK_HOST}:${ports.app}
  Console        http://${LOOPBACK_HOST}:${ports.console}
  Mailbox        http://${LOOPBACK_HOST}:${ports.mailbox}
  Test logins    ${ROLES.map(getTestLoginEmail).join(', ')}
`);
}

runScript(async () => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  const host = values.lan ? '0.0.0.0' : LOOPBACK_HOST;
  const basePort = getBasePort(DEV_BASE_PORT);
  const ports = getPorts(basePort);
  const cancelSignal = createExitSignal();
  await assertPortFree('app', ports.app, host);
  await assertPortFree('console', ports.console, LOOPBACK_HOST);
  console.log('Starting the Firebase emulators…');
  return runWithBackend(
    { basePort, host, dataDirectory: path.join(ROOT_DIRECTORY, '.dev-data/emulators') },
    async () => {
      await restoreSignIns(basePort);
      await migrateDevData(basePort);
      await seedDevCompany(basePort);
      printUrls(ports);
      const metroArguments = [
        'start',
        '--web',
        '--dev-client',
        `--port=${ports.app}`,
        values.lan ? '--lan' : '--localhost',
      ];
      // Web Locks need a secure context, so the console stays on loopback even with `--lan`.
      const viteArguments = [`--host=${LOOPBACK_HOST}`, `--port=${ports.console}`];
      void runCommand('vite', viteArguments, cancelSignal, { cwd: path.join(DEV_DIRECTORY, 'console') });
      const exitCode = await runCommand('expo', metroArguments, cancelSignal, {
        cwd: DEV_DIRECTORY,
        // Makes `localhost` the IPv4 loopback address, so that both printed URLs reach Metro.
        env: { ...EXPO_ENVIRONMENT, NODE_OPTIONS: '--dns-result-order=ipv4first' },
      });
      console.log('Saving data and stopping…');
      return cancelSignal.aborted ? 0 : exitCode;
    },
  );
});
