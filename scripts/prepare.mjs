// npm runs `prepare` when it packs, when it installs from git, and after every plain install in a
// clone. Only the first two need a build, and only they set `npm_package_resolved`.
import { execSync } from 'node:child_process';

// Asked to install from git globally, npm links its temporary clone into place and then deletes it.
if (process.env._PACOTE_NO_PREPARE_ && process.env.npm_config_global === 'true') {
  console.error(
    'npm cannot install this globally straight from git. Leave out --global, or run ' +
      '`npm pack GIT_URL` and then `npm install --global ./thataway-*.tgz`.',
  );
  process.exit(1);
}

if (process.env.npm_package_resolved) {
  // The outer command's `--global` or `--dry-run` must not reach the install that the build needs.
  const outer = /^npm_(package_resolved|config_(global|dry_run|location))$/i;
  const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !outer.test(name)));
  // Standard output is left to npm, which may be writing JSON there.
  execSync('npm run -s build', { env, stdio: ['ignore', process.stderr, process.stderr] });
}
