import { appendFile, readFile, writeFile } from 'node:fs/promises';

import { expect, onTestFinished, test } from 'vitest';

import { createProjectCopy } from '@/tests/support/projectCopy';

test('the runtime version of an update changes with the native configuration only', async () => {
  const { resolvePath, runCommand, removeCopy } = await createProjectCopy();
  onTestFinished(removeCopy);

  async function resolveRuntimeVersion() {
    const json = await runCommand(
      'expo-updates',
      'runtimeversion:resolve',
      '--platform=android',
      '--workflow=managed',
    );
    return JSON.parse(json).runtimeVersion;
  }

  async function replaceText(relativePath, pattern, replacement) {
    const text = await readFile(resolvePath(relativePath), 'utf8');
    expect(text).toMatch(pattern);
    await writeFile(resolvePath(relativePath), text.replace(pattern, replacement));
  }

  const releasedVersion = await resolveRuntimeVersion();
  await replaceText('package.json', /"version": ".*"/, '"version": "99.0.0"');
  await replaceText('package.json', /"scripts": \{/, '$& "added": "true",');
  await appendFile(resolvePath('.gitignore'), 'added/\n');
  await appendFile(resolvePath('components/theme/tokens.ts'), 'export const ADDED_TOKEN = 1;\n');
  expect(await resolveRuntimeVersion()).toBe(releasedVersion);

  await replaceText('config/createAppConfig.ts', /ASYNC_STORAGE_SIZE_MB = \d+/, '$&0');
  expect(await resolveRuntimeVersion()).not.toBe(releasedVersion);
});
