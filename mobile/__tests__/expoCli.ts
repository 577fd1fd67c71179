import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

export const MOBILE = resolve(__dirname, '..');

export const runExpo = (project, ...args) =>
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: project,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      APP_ID: 'org.example.walk',
      APPLE_TEAM_ID: 'ABCDE12345',
    },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'pipe'],
  });
