import { execFileSync } from 'node:child_process';

import { MOBILE } from './expoCli';

/** Asks Metro's config for a build's options, as Metro does before it bundles anything. */
const startBuild = (options, serverAddress) => () =>
  execFileSync(
    process.execPath,
    [
      '-e',
      `require('./metro.config').transformer.getTransformOptions([], ${JSON.stringify(options)})`,
    ],
    { cwd: MOBILE, env: { ...process.env, EXPO_PUBLIC_API_URL: serverAddress }, stdio: 'pipe' },
  );

test.each([
  ['ios', ''],
  ['android', 'thataway.example.org'],
])('a release for %s with the address "%s" fails, naming the setting', (platform, address) => {
  expect(startBuild({ platform, dev: false }, address)).toThrow(
    /Error: A release build.*Set EXPO_PUBLIC_API_URL/,
  );
});

test.each([
  ['a release with an address', { platform: 'ios', dev: false }, 'https://thataway.example.org'],
  ['a development build', { platform: 'android', dev: true }, ''],
  ['the web app, which uses its own origin', { platform: 'web', dev: false }, ''],
])('%s builds', (_name, options, address) => {
  expect(startBuild(options, address)).not.toThrow();
});
