import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { build as buildWithEsbuild } from 'esbuild';
import execa from 'execa';

import { getFunctionsBuildOptions } from './functionsBuild';
import { assertProductionModules } from './moduleLists';

const ROOT_DIRECTORY = path.dirname(__dirname);
const PLATFORMS = ['ios', 'android'];

async function buildFunctions(): Promise<void> {
  const { metafile } = await buildWithEsbuild({
    ...getFunctionsBuildOptions(path.join(ROOT_DIRECTORY, 'functions')),
    absWorkingDir: ROOT_DIRECTORY,
  });
  assertProductionModules('functions', 'functions/index.ts', Object.keys(metafile.inputs));
}

async function buildApp(): Promise<void> {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'dist/app');
  // EAS compiles the bytecode of a release. The Hermes compiler has no build for Linux on Arm.
  const exportOptions = ['--no-bytecode', '--source-maps=true', `--output-dir=${outputDirectory}`];
  await execa(
    'expo',
    ['export', ...PLATFORMS.map((platform) => `--platform=${platform}`), ...exportOptions],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdout: 'ignore',
      preferLocal: true,
    },
  );
  for (const platform of PLATFORMS) {
    const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
    const mapNames = (await readdir(bundleDirectory)).filter((fileName) => fileName.endsWith('.map'));
    const sourceMaps = await Promise.all(
      mapNames.map((fileName) => readFile(path.join(bundleDirectory, fileName), 'utf8')),
    );
    assertProductionModules(
      platform,
      '/index.ts',
      sourceMaps.flatMap((json) => (JSON.parse(json) as { sources: string[] }).sources),
    );
  }
}

const BUILDERS = new Map([
  ['functions', buildFunctions],
  ['app', buildApp],
]);

/** Builds the targets named in the arguments, or all of them. */
async function main(): Promise<void> {
  const requestedTargets = process.argv.slice(2);
  for (const target of requestedTargets.length > 0 ? requestedTargets : BUILDERS.keys()) {
    const buildTarget = BUILDERS.get(target);
    if (!buildTarget)
      throw new Error(`Unknown target ${target}. Expected one of: ${[...BUILDERS.keys()].join(', ')}`);
    await buildTarget();
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
