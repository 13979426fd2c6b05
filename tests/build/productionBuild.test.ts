import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseEnv } from 'node:util';

import execa from 'execa';
import { beforeAll, expect, onTestFinished, test } from 'vitest';

let buildOutput;

beforeAll(async () => {
  const settings = parseEnv(await readFile('.env.example', 'utf8'));
  buildOutput = (await execa('npm', ['run', 'build'], { env: { ...settings, NODE_ENV: 'production' } }))
    .stdout;
}, 1_800_000);

test.each(['ios', 'android', 'functions'])('the %s bundle has no development module', (bundleName) => {
  expect(buildOutput).toMatch(new RegExp(`${bundleName}: \\d+ modules, none from dev/`));
});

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
