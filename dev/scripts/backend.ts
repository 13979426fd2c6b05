import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { omit } from 'es-toolkit';
import { context as createBuildContext } from 'esbuild';
import execa from 'execa';

import { DEV_PROJECT_ID, getPorts, LOOPBACK_HOST, type Ports } from '@/dev/config';
import { getFunctionsBuildOptions } from '@/scripts/functionsBuild';

import {
  assertCommandExists,
  assertPortFree,
  DEV_DIRECTORY,
  ROOT_DIRECTORY,
  SetupError,
} from './environment';
import { startMailServer } from './mailServer';

interface BackendOptions {
  basePort: number;
  /** The address on which clients reach Auth, Firestore and Functions. */
  host: string;
  /** Where the emulators keep their data between runs. Without it they start empty. */
  dataDirectory?: string;
}

async function writeEmulatorConfig(configPath: string, ports: Ports, host: string): Promise<void> {
  const config = JSON.parse(await readFile(path.join(ROOT_DIRECTORY, 'firebase.dev.json'), 'utf8')) as {
    emulators: object;
  };
  const emulators = {
    ...config.emulators,
    auth: { host, port: ports.auth },
    firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
    functions: { host, port: ports.functions },
    ...Object.fromEntries(
      (['hub', 'logging', 'eventarc', 'tasks'] as const).map((name) => [
        name,
        { host: LOOPBACK_HOST, port: ports[name] },
      ]),
    ),
  };
  await writeFile(configPath, JSON.stringify({ ...config, emulators }));
}

function listDataArguments(dataDirectory: string | undefined): string[] {
  if (!dataDirectory) return [];
  return [
    `--export-on-exit=${dataDirectory}`,
    ...(existsSync(dataDirectory) ? [`--import=${dataDirectory}`] : []),
  ];
}

async function startEmulators({
  basePort,
  host,
  dataDirectory,
}: BackendOptions): Promise<() => Promise<void>> {
  const configPath = path.join(ROOT_DIRECTORY, `firebase.generated.${basePort}.json`);
  const logPath = path.join(ROOT_DIRECTORY, '.dev-data', `emulators-${basePort}.log`);
  // The CLI finds its hub through a file in the temporary directory, which two suites must not share.
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'emu-'));
  await mkdir(path.dirname(logPath), { recursive: true });
  await writeEmulatorConfig(configPath, getPorts(basePort), host);
  const emulators = execa(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${DEV_PROJECT_ID}`,
      `--config=${configPath}`,
      ...listDataArguments(dataDirectory),
    ],
    {
      cwd: ROOT_DIRECTORY,
      env: {
        ...process.env,
        TMPDIR: temporaryDirectory,
        METADATA_SERVER_DETECTION: 'none',
        FUNCTIONS_EMULATOR_PARALLEL: '1',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        NO_UPDATE_NOTIFIER: '1',
      },
      // In its own process group it gets exactly one SIGINT, from below. A second one would skip the export.
      detached: true,
      reject: false,
      buffer: false,
      stdin: 'ignore',
      stderr: 'inherit',
    },
  );

  emulators.stdout?.pipe(createWriteStream(logPath));

  async function stopEmulators(): Promise<void> {
    emulators.kill('SIGINT');
    await emulators;
    await Promise.all([
      rm(configPath, { force: true }),
      rm(temporaryDirectory, { recursive: true, force: true }),
    ]);
  }

  const isReady = await new Promise<boolean>((resolve) => {
    emulators.stdout?.on('data', (output: Buffer) => {
      if (output.includes('Failed to load function definition')) resolve(false);
      if (output.includes('All emulators ready')) resolve(true);
    });
    void emulators.then(() => resolve(false));
  });
  if (isReady) return stopEmulators;
  await stopEmulators();
  throw new SetupError(`The Firebase emulators did not start. See ${logPath}.`);
}

/** Runs `runTask` while the emulators and the mail server are up. The functions rebuild on every edit. */
export async function runWithBackend<Value>(
  options: BackendOptions,
  runTask: () => Promise<Value>,
): Promise<Value> {
  const ports = getPorts(options.basePort);
  await Promise.all([
    assertCommandExists('java', '-version', 'Java 17 or later'),
    assertCommandExists(
      'firebase',
      '--version',
      'the Firebase CLI 14 (npm install --global firebase-tools@14)',
    ),
    ...Object.entries(omit(ports, ['app', 'console'])).map(([name, port]) =>
      assertPortFree(name, port, options.host),
    ),
  ]);
  const functionsBuild = await createBuildContext({
    ...getFunctionsBuildOptions(path.join(DEV_DIRECTORY, 'functions')),
    // The CLI loads the functions without this process's environment.
    define: { 'process.env.TOOLMUSTER_BASE_PORT': `"${options.basePort}"` },
  });
  const cleanupSteps: (() => unknown)[] = [() => functionsBuild.dispose()];
  try {
    await functionsBuild.rebuild();
    await functionsBuild.watch();
    cleanupSteps.unshift(await startMailServer(ports));
    cleanupSteps.unshift(await startEmulators(options));
    return await runTask();
  } finally {
    for (const runCleanupStep of cleanupSteps) await runCleanupStep();
  }
}
