import { api, failed, ok } from '@/testing/fakeApi';

import { pointAt } from '@thataway/contract';

import { capsules } from '@/lib/capsules/capsule';
import { holdCapsule, openHeld } from '@/lib/capsules/holding';
import { locate } from '@/lib/position/locate';
import { DiskFullError } from '@/lib/storage/disk';
import { device } from '@/testing/fakeMmkv';
import { visitPlace } from '@/testing/visitFixtures';

import { drawCapsule } from '../drawCapsule';

jest.mock('@/lib/position/locate', () => ({ locate: jest.fn() }));

const here = { lat: 60.17123, lon: 24.94321 };
const outing = { durationMin: 30, mode: 'walk' };
const cafe = (n) => ({
  placeId: `osm-n${n}`,
  name: 'Café',
  kind: 'cafe',
  ...pointAt(here, n, 900),
});
const searchFinds = (...ns) => api.search.mockResolvedValue(ok({ places: ns.map(cafe) }));
const placeIds = () => capsules.list().map(({ placeId }) => placeId);

beforeEach(() => locate.mockResolvedValue({ ok: true, point: here }));

test('a double tap searches once and seals one capsule', async () => {
  searchFinds(1, 2);
  const [first, second] = await Promise.all([drawCapsule(outing), drawCapsule(outing)]);
  expect(second).toEqual(first);
  expect(api.search).toHaveBeenCalledTimes(1);
  expect(capsules.list()).toMatchObject([{ state: 'sealed', drawPoint: here, ...outing }]);
});

test('the last 20 places visited are left out, and the 21st is back', async () => {
  const all = Array.from({ length: 21 }, (_, n) => 100 + n);
  all.forEach((n) => visitPlace(n));
  searchFinds(...all);
  await drawCapsule(outing);
  expect(placeIds()).toEqual(['osm-n100']);
});

test('Redraw goes through every place before any comes again, and never a held one', async () => {
  searchFinds(200);
  holdCapsule((await drawCapsule(outing)).capsuleId);
  searchFinds(200, 201, 202, 203);
  const { capsuleId } = await drawCapsule(outing);
  const drawn = [capsules.read(capsuleId).placeId];
  for (let redraws = 0; redraws < 10; redraws++) {
    await drawCapsule(outing, capsuleId);
    expect(['osm-n200', drawn.at(-1)]).not.toContain(capsules.read(capsuleId).placeId);
    drawn.push(capsules.read(capsuleId).placeId);
  }
  expect(new Set(drawn.slice(0, 3)).size).toBe(3);
  expect(capsules.ids()).toHaveLength(2);
});

test('the only place in range comes again, and says so', async () => {
  searchFinds(1);
  const { capsuleId } = await drawCapsule(outing);
  expect(await drawCapsule(outing, capsuleId)).toMatchObject({ ok: true, sameAgain: true });
});

test('a new draw replaces an idle capsule, but not one that was held', async () => {
  searchFinds(1, 2, 3);
  const { capsuleId: plannedId } = await drawCapsule(outing);
  holdCapsule(plannedId);
  openHeld(plannedId);
  await drawCapsule(outing);
  await drawCapsule(outing);
  expect(capsules.ids()).toHaveLength(2);
  expect(capsules.read(plannedId).heldAt).not.toBeNull();
});

test.each([
  ['search-failed', () => api.search.mockResolvedValue(failed('offline'))],
  ['no-places-at-all', () => searchFinds()],
  [
    'no-places',
    () => api.search.mockResolvedValue(ok({ places: [{ ...cafe(2), kind: 'school' }] })),
  ],
  ['no-fix', () => locate.mockResolvedValue({ ok: false, reason: 'no-fix' })],
])('a redraw that fails with %s keeps the capsule', async (reason, breakIt) => {
  searchFinds(1);
  const { capsuleId } = await drawCapsule(outing);
  breakIt();
  expect(await drawCapsule(outing, capsuleId)).toEqual({ ok: false, reason });
  expect(placeIds()).toEqual(['osm-n1']);
});

test('so does a redraw onto a full disk', async () => {
  searchFinds(1);
  const { capsuleId } = await drawCapsule(outing);
  searchFinds(2);
  device.writesLeft = 0;
  await expect(drawCapsule(outing, capsuleId)).rejects.toThrow(DiskFullError);
  expect(placeIds()).toEqual(['osm-n1']);
});
