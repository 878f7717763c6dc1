const { transformSync } = require('esbuild');
const { extname } = require('node:path');

const LOADERS = { '.js': 'jsx', '.ts': 'ts', '.tsx': 'tsx' };

/** A Jest transformer for TypeScript, JSX and ES modules. */
module.exports = {
  process: (sourceText, sourcePath) =>
    transformSync(sourceText, {
      loader: LOADERS[extname(sourcePath)],
      sourcefile: sourcePath,
      sourcemap: true,
      format: 'cjs',
      jsx: 'automatic',
      target: 'node20',
      supported: { 'dynamic-import': false },
    }),
};
