import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { BuildOptions } from 'esbuild';

/** Bundles `index.ts` of `packageDirectory` with everything except the dependencies in its `package.json`. */
export function getFunctionsBuildOptions(packageDirectory: string) {
  const { dependencies } = JSON.parse(readFileSync(path.join(packageDirectory, 'package.json'), 'utf8')) as {
    dependencies: object;
  };
  return {
    entryPoints: [path.join(packageDirectory, 'index.ts')],
    outfile: path.join(packageDirectory, 'dist/index.js'),
    external: Object.keys(dependencies),
    bundle: true,
    platform: 'node',
    target: 'node20',
    metafile: true,
  } satisfies BuildOptions;
}
