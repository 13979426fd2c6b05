import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseEnv } from 'node:util';

import execa from 'execa';
import { beforeAll, expect, onTestFinished, test } from 'vitest';

/** hermes-compiler has no binary for Linux on Arm. */
const HERMESC_PATH = {
  'linux x64': 'linux64-bin/hermesc',
  'darwin x64': 'osx-bin/hermesc',
  'darwin arm64': 'osx-bin/hermesc',
  'win32 x64': 'win64-bin/hermesc.exe',
}[`${process.platform} ${process.arch}`];
const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;

let buildOutput;

beforeAll(async () => {
  const settings = parseEnv(await readFile('.env.example', 'utf8'));
  buildOutput = (await execa('npm', ['run', 'build'], { env: { ...settings, NODE_ENV: 'production' } }))
    .stdout;
}, 1_800_000);

test.each(['ios', 'android', 'functions'])('the %s bundle has no development module', (bundleName) => {
  expect(buildOutput).toMatch(new RegExp(`${bundleName}: \\d+ modules, none from dev/`));
});

test.runIf(HERMESC_PATH).each(['ios', 'android'])(
  'the %s bundle compiles to Hermes bytecode',
  { timeout: 600_000 },
  async (platform) => {
    const directory = await mkdtemp(path.join(tmpdir(), 'toolmuster-bytecode-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    const { fileMetadata } = JSON.parse(await readFile('dist/app/metadata.json', 'utf8'));
    const outputPath = path.join(directory, 'index.hbc');

    await execa(`node_modules/hermes-compiler/hermesc/${HERMESC_PATH}`, [
      '-emit-binary',
      '-O',
      '-w',
      `-out=${outputPath}`,
      `dist/app/${fileMetadata[platform].bundle}`,
    ]);

    expect((await readFile(outputPath)).readBigUInt64LE()).toBe(HERMES_MAGIC_NUMBER);
  },
);

test('the console is built with the association files', async () => {
  expect(await readFile('dist/console/index.html', 'utf8')).toContain('Toolmuster');
  for (const fileName of ['apple-app-site-association', 'assetlinks.json']) {
    expect(await readFile(`dist/console/.well-known/${fileName}`, 'utf8')).toContain(
      'com.example.toolmuster',
    );
  }
});

test(
  'the functions install and load outside the repository, without a test login',
  { timeout: 600_000 },
  async () => {
    const directory = await mkdtemp(path.join(tmpdir(), 'toolmuster-functions-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    for (const name of ['package.json', 'package-lock.json', 'dist'])
      await cp(`functions/${name}`, path.join(directory, name), { recursive: true });
    const options = {
      cwd: directory,
      env: { GCLOUD_PROJECT: 'demo-toolmuster', METADATA_SERVER_DETECTION: 'none' },
    };

    await execa('npm', ['ci', '--ignore-scripts', '--prefer-offline', '--loglevel=error'], options);
    const { stdout } = await execa('node', ['--print', 'Object.keys(require("./")).join(" ")'], options);

    expect(stdout.split(' ')).toEqual(
      expect.arrayContaining(['pushOperations', 'verifySignInCode', 'media']),
    );
    expect(stdout).not.toMatch(/test/i);
  },
);
