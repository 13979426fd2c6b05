import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import execa from 'execa';

import { EXPO_ENVIRONMENT, ROOT_DIRECTORY } from '@/dev/scripts/environment';

const CONFIG_SOURCES = [
  '.gitignore',
  'app.config.ts',
  'assets/images',
  'components/theme',
  'config',
  'domain',
  'eas.json',
  'fingerprint.config.js',
  'lib',
  'package.json',
  'tsconfig.json',
];

/** Copies what the Expo configuration reads to a temporary directory, with the example settings as its `.env`. */
export async function createProjectCopy() {
  const directory = await mkdtemp(path.join(tmpdir(), 'toolmuster-project-'));
  const resolvePath = (relativePath) => path.join(directory, relativePath);
  for (const source of CONFIG_SOURCES)
    await cp(path.join(ROOT_DIRECTORY, source), resolvePath(source), { recursive: true });
  await cp(path.join(ROOT_DIRECTORY, '.env.example'), resolvePath('.env'));
  await symlink(path.join(ROOT_DIRECTORY, 'node_modules'), resolvePath('node_modules'));
  return {
    resolvePath,
    /** Returns the output of `command`. As under EAS CLI, Expo does not load `.env` by itself. */
    async runCommand(command, ...commandArguments) {
      const env = { ...EXPO_ENVIRONMENT, EXPO_NO_DOTENV: '1', CI: '1' };
      return (
        await execa(command, commandArguments, {
          cwd: directory,
          env,
          preferLocal: true,
          localDir: directory,
        })
      ).stdout;
    },
    removeCopy: () => rm(directory, { recursive: true }),
  };
}
