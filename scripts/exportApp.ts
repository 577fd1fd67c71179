import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

import { MOBILE } from './paths';

export type Platform = 'web' | 'ios' | 'android';

/**
 * Bundles the app for release into `outputDir`, without contacting Expo, and answers the paths of
 * the bundles and any source maps. Phone bundles made here are for checking, not for shipping.
 */
export function exportApp(platform: Platform, outputDir: string, ...flags: string[]): string[] {
  const expo = require.resolve('expo/bin/cli', { paths: [MOBILE] });
  const isPhone = platform !== 'web';
  const options = [
    // Left alone, Metro uses one core of two.
    '--max-workers',
    String(availableParallelism()),
    // Hermes's compiler does not run on every machine.
    ...(isPhone ? ['--no-bytecode'] : []),
  ];

  execFileSync(
    process.execPath,
    [expo, 'export', '--platform', platform, '--output-dir', outputDir, ...options, ...flags],
    {
      cwd: MOBILE,
      env: {
        ...process.env,
        ...(isPhone && { EXPO_PUBLIC_API_URL: 'https://thataway.invalid' }),
        // mobile/.env.local points a developer's phone at their server, and must not reach a package.
        EXPO_NO_DOTENV: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
      // Quiet unless it fails, and then the error carries what Expo said.
      stdio: ['ignore', 'ignore', 'pipe'],
      encoding: 'utf8',
    },
  );

  const bundles = join(outputDir, '_expo/static/js', platform);
  return readdirSync(bundles).map((name) => join(bundles, name));
}
