import { MINUTE_MS, pointAt } from '@thataway/contract';

import { pickPlace, readCandidates } from '../pickPlace';

const from = { lat: 60.17, lon: 24.94 };
const nowMs = Date.UTC(2027, 4, 1, 12);
const place = (placeId, awayM, more = {}) => ({
  placeId,
  name: placeId,
  kind: 'cafe',
  ...pointAt(from, 0, awayM),
  ...more,
});

/** Every place that can come up, with how often, over an even sweep of the two random numbers. */
function odds(candidates, conditions = {}) {
  const STEPS = 120;
  const counts = {};
  for (let draw = 0; draw < STEPS ** 2; draw++) {
    const randoms = [Math.floor(draw / STEPS), draw % STEPS].map((step) => (step + 0.5) / STEPS);
    const picked = pickPlace(candidates, {
      from,
      nowMs,
      outing: { durationMin: 30, mode: 'walk' },
      visitedIds: new Set(),
      avoidIds: [],
      random: () => randoms.shift(),
      ...conditions,
    });
    if (picked) counts[picked.placeId] = (counts[picked.placeId] ?? 0) + 1;
  }
  return Object.fromEntries(Object.entries(counts).map(([id, count]) => [id, count / STEPS ** 2]));
}

test('each kind is as likely as any other, and then each of its places', () => {
  const cafes = ['a', 'b', 'c', 'd'].map((id) => place(id, 900));
  const others = [place('park', 800, { kind: 'park' }), place('pier', 1000, { kind: 'pier' })];
  expect(odds([...cafes, ...others])).toEqual({
    ...{ a: 1 / 12, b: 1 / 12, c: 1 / 12, d: 1 / 12 },
    ...{ park: 1 / 3, pier: 1 / 3 },
  });
});

test('the band widens once, and only when nothing is left in it', () => {
  const around = [629, 631, 1169, 1171].map((awayM) => place(`at${awayM}`, awayM));
  const inside = place('inside', 721);
  expect(odds([...around, inside])).toEqual({ inside: 1 });
  expect(odds([...around, inside], { visitedIds: new Set(['inside']) })).toEqual({
    at631: 0.5,
    at1169: 0.5,
  });
  expect(odds([around[0], around[3]])).toEqual({});
});

test('what is closed, or closes before the walker gets there, is not drawn', () => {
  // 800 m in a straight line is 13 minutes on foot.
  const closesIn = (minutes) => ({
    status: 'open',
    closesAt: new Date(nowMs + minutes * MINUTE_MS).toISOString(),
  });
  const candidates = [
    place('shut', 800, { status: 'closed' }),
    place('gone', 800, { status: 'permanently_closed' }),
    place('closing', 800, closesIn(12.9)),
    place('just open', 800, closesIn(13.1)),
    place('unknown hours', 800),
  ];
  expect(odds(candidates)).toEqual({ 'just open': 0.5, 'unknown hours': 0.5 });
});

test('avoided places come up only when there is no other, and visited ones never', () => {
  const [a, b] = [place('a', 900), place('b', 1150)];
  const avoidIds = [new Set(['a', 'b']), new Set(['a'])];
  expect(odds([a, b], { avoidIds })).toEqual({ b: 1 });
  expect(odds([a], { avoidIds })).toEqual({ a: 1 });
  expect(odds([a], { visitedIds: new Set(['a']) })).toEqual({});
});

test('schools, childcare and malformed candidates are skipped one by one', () => {
  const good = place('good', 900);
  const bad = [
    place('s', 900, { kind: 'school' }),
    place('c', 900, { kind: 'childcare' }),
    null,
    {},
  ];
  expect(readCandidates([...bad, good])).toEqual([good]);
});
