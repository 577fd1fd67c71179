import { execFileSync } from 'node:child_process';

import { MOBILE } from './paths';

/** Bundles the app for release into `outputDir`, without contacting Expo. */
export function exportApp(
  platform: 'web' | 'ios' | 'android',
  outputDir: string,
  { flags = [], settings = {} }: { flags?: string[]; settings?: Record<string, string> } = {},
): void {
  const expo = require.resolve('expo/bin/cli', { paths: [MOBILE] });
  execFileSync(
    process.execPath,
    [expo, 'export', '--platform', platform, '--output-dir', outputDir, ...flags],
    {
      cwd: MOBILE,
      // mobile/.env.local points a developer's phone at their server, and must not reach a package.
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        ...settings,
      },
      // Quiet unless it fails, and then the error carries what Expo said.
      stdio: ['ignore', 'ignore', 'pipe'],
    },
  );
}
