import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { appFingerprint } from '../../scripts/fingerprint';

const SOURCES = ['contract/src/kinds.ts', 'mobile/app/draw.tsx', 'package-lock.json'];
let root;
let built;

function write(file, text) {
  mkdirSync(dirname(join(root, file)), { recursive: true });
  writeFileSync(join(root, file), text);
}

beforeEach(() => {
  root = mkdtempSync(join(tmpdir(), 'thataway-fingerprint-'));
  SOURCES.forEach((file) => write(file, 'before'));
  built = appFingerprint(root, {});
});

afterEach(() => rmSync(root, { recursive: true }));

test.each([...SOURCES, 'mobile/assets/new.png'])(
  'the web build is stale after %s changes',
  (file) => {
    write(file, 'after');
    expect(appFingerprint(root, {})).not.toBe(built);
  },
);

test('it is stale after a setting of the app changes, but not one of the server', () => {
  expect(appFingerprint(root, { EXPO_PUBLIC_API_URL: 'https://example.org' })).not.toBe(built);
  expect(appFingerprint(root, { PORT: '8080' })).toBe(built);
});

test.each(['mobile/dist/index.html', 'mobile/lib/__tests__/a.test.ts', 'mobile/.expo/log'])(
  'it stays fresh after %s changes',
  (file) => {
    write(file, 'after');
    expect(appFingerprint(root, {})).toBe(built);
  },
);
