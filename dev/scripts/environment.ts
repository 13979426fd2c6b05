import { createServer } from 'node:net';
import path from 'node:path';

import execa from 'execa';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');

/** Keeps Expo's commands from contacting its servers and from opening a browser. */
export const EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** An error that the developer can fix. It is printed as one line, without a stack trace. */
export class SetupError extends Error {}

export function getBasePort(defaultPort: number): number {
  return Number(process.env.TOOLMUSTER_BASE_PORT ?? defaultPort);
}

export async function assertCommandExists(
  command: string,
  versionFlag: string,
  requirement: string,
): Promise<void> {
  const { failed } = await execa(command, [versionFlag], {
    reject: false,
    env: { ...process.env, NO_UPDATE_NOTIFIER: '1' },
  });
  if (failed) throw new SetupError(`Cannot run "${command}". Install ${requirement} and try again.`);
}

export function assertPortFree(name: string, port: number, host: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const server = createServer();
    server.once('error', () =>
      reject(
        new SetupError(`Port ${port} (${name}) is in use. Stop that program or set TOOLMUSTER_BASE_PORT.`),
      ),
    );
    server.listen(port, host, () => server.close(() => resolve()));
  });
}

/** Returns a signal that aborts on Ctrl-C or termination. The process then stays alive for its own cleanup. */
export function createExitSignal(): AbortSignal {
  const controller = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signalName, () => controller.abort());
  return controller.signal;
}

/** Runs a command with this process's output until it exits or `exitSignal` aborts. Returns its exit code. */
export async function runCommand(
  command: string,
  commandArguments: string[],
  exitSignal: AbortSignal,
  options: execa.Options = {},
): Promise<number> {
  if (exitSignal.aborted) return 1;
  const subprocess = execa(command, commandArguments, {
    stdio: ['ignore', 'inherit', 'inherit'],
    preferLocal: true,
    reject: false,
    ...options,
  });
  exitSignal.addEventListener('abort', () => subprocess.cancel());
  return (await subprocess).exitCode ?? 1;
}

export function runScript(main: () => Promise<number | void>): void {
  main().then(
    (exitCode) => process.exit(exitCode ?? 0),
    (error: unknown) => {
      console.error(error instanceof SetupError ? error.message : error);
      process.exit(1);
    },
  );
}
