import { once } from 'node:events';

import { getPorts, LOOPBACK_HOST, TEST_BASE_PORT } from '@/dev/config';

import { runWithBackend } from './backend';
import { createExitSignal, getBasePort, runCommand, runScript } from './environment';

// Runs the command in its arguments against empty emulators. Without a command it keeps them running until
// Ctrl-C, and later invocations reuse them.
runScript(async () => {
  const basePort = getBasePort(TEST_BASE_PORT);
  const [command, ...commandArguments] = process.argv.slice(2);
  const cancelSignal = createExitSignal();

  async function runTask(): Promise<number> {
    if (command) return runCommand(command, commandArguments, cancelSignal);
    console.log(`The test backend is running at base port ${basePort}, as process ${process.pid}.`);
    return cancelSignal.aborted ? 0 : once(cancelSignal, 'abort').then(() => 0);
  }

  const isRunning = await fetch(`http://${LOOPBACK_HOST}:${getPorts(basePort).hub}/emulators`).then(
    (response) => response.ok,
    () => false,
  );
  return isRunning && command ? runTask() : runWithBackend({ basePort, host: LOOPBACK_HOST }, runTask);
});
