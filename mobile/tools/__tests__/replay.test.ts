import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

import { fixAt, PLACE, START_MS } from '@/testing/tripFixtures';

test('answers each line in turn, and a bad line with its fault', () => {
  const fixes = [fixAt(0, 900), { ...fixAt(1, 140), speedMps: null }, fixAt(2, 30, null)];
  const lines = [
    JSON.stringify({ mode: 'walk', destination: PLACE, fixes }),
    '{"mode":"swim"}',
    '{"headings":[{"t":10,"deg":350},{"t":200,"deg":10}],"frames":[0,20,40]}',
  ];
  const { stdout, stderr, status } = spawnSync('npm', ['run', '-s', 'replay'], {
    cwd: join(__dirname, '../../..'),
    input: lines.join('\n'),
    encoding: 'utf8',
  });

  expect(stdout.trim().split('\n').map(JSON.parse)).toEqual([
    { closeTaps: [START_MS + 3000], arrivedAt: null, distanceM: 0 },
    { error: expect.stringContaining('mode') },
    { shown: [null, 350, 350] },
  ]);
  expect([status, stderr]).toEqual([1, expect.stringContaining('Line 2')]);
});
