import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative } from 'node:path';

const NOT_SOURCE = /^(\..*|node_modules|dist|ios|android|__tests__|testing)$/;

const sourceFiles = (path: string): string[] =>
  statSync(path).isDirectory()
    ? readdirSync(path)
        .filter((name) => !NOT_SOURCE.test(name))
        .sort()
        .flatMap((name) => sourceFiles(join(path, name)))
    : [path];

/** Changes whenever anything that goes into the app's bundle does. Git resets times, so it reads. */
export function appFingerprint(root: string, env: NodeJS.ProcessEnv): string {
  const hash = createHash('sha256');
  for (const input of ['contract', 'mobile', 'package-lock.json']) {
    for (const file of sourceFiles(join(root, input))) {
      hash.update(`${relative(root, file)}\0`).update(readFileSync(file));
    }
  }
  const settings = Object.entries(env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return hash.update(JSON.stringify(settings.sort())).digest('hex');
}
