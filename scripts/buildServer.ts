import { buildSync } from 'esbuild';

import { bin, dependencies } from '../package.json';
import { ROOT } from './paths';

buildSync({
  absWorkingDir: ROOT,
  entryPoints: ['server/src/cli.ts'],
  outfile: bin.thataway,
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // better-sqlite3 is native, and opening_hours is LGPL, so it has to stay replaceable.
  external: Object.keys(dependencies),
  // The CommonJS libraries in the bundle need a `require` for Node's own modules.
  banner: {
    js: [
      '#!/usr/bin/env node',
      "import { createRequire as createBundleRequire } from 'node:module';",
      'const require = createBundleRequire(import.meta.url);',
    ].join('\n'),
  },
});
