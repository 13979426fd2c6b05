const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');

const { transformSync, version } = require('esbuild');

const TRANSFORMER_SOURCE = readFileSync(module.filename, 'utf8');

/** A Jest transformer. Like Metro, it inlines the platform's name. */
module.exports = {
  getCacheKey: (source, sourcefile, { transformerConfig: { platform } }) =>
    createHash('sha1')
      .update([version, TRANSFORMER_SOURCE, platform, sourcefile, source].join('\0'))
      .digest('hex'),
  process: (source, sourcefile, { transformerConfig: { platform } }) =>
    transformSync(source, {
      // In an `.mjs` file esbuild would bind a default import to the whole of `module.exports`.
      sourcefile: sourcefile.replace(/\.mjs$/, '.js'),
      loader: /\.(tsx?)$/.exec(sourcefile)?.[1] ?? 'jsx',
      format: 'cjs',
      target: 'node20',
      jsx: 'automatic',
      supported: { 'dynamic-import': false },
      define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
      sourcemap: true,
      sourcesContent: false,
    }),
};
