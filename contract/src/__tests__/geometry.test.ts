import fc from 'fast-check';

import { bearingDeg, compassDeg, distanceM, offsetM, pointAt, signedDeg } from '../geometry';

const QUARTER_M = (Math.PI / 2) * 6_371_008.8;
const at = (lat, lon) => ({ lat, lon });

test.each([
  ['up a meridian', at(0, 10), at(45, 10), QUARTER_M / 2, 0],
  ['along the equator', at(0, 0), at(0, -90), QUARTER_M, 270],
  ['across the equator', at(0.5, 30), at(-0.5, 30), QUARTER_M / 90, 180],
  ['across the antimeridian', at(0, 179.5), at(0, -179.5), QUARTER_M / 90, 90],
  ['over the pole', at(45, 0), at(45, 180), QUARTER_M, 0],
  ['along a tilted great circle', at(0, 0), at(45, 90), QUARTER_M, 45],
])('distance and bearing %s', (_, from, to, metres, deg) => {
  expect(distanceM(from, to)).toBeCloseTo(metres, 3);
  expect(signedDeg(bearingDeg(from, to) - deg)).toBeCloseTo(0, 6);
});

test('the same point and the opposite one are no trouble', () => {
  expect(distanceM(at(60, 25), at(60, 25))).toBe(0);
  expect(bearingDeg(at(60, 25), at(60, 25))).toBe(0);
  expect(distanceM(at(60, 25), at(-60, -155))).toBeCloseTo(2 * QUARTER_M, 0);
});

test.each([
  [0, 0, 0],
  [360, 0, 0],
  [-7, 353, -7],
  [190, 190, -170],
  [725, 5, 5],
])('%i° is %i° on a compass and %i° the short way', (deg, compass, signed) => {
  expect([compassDeg(deg), signedDeg(deg)]).toEqual([compass, signed]);
});

test('the flat earth agrees with the sphere over a trip, anywhere people walk', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const origins = fc.record({ lat: between(-70, 70), lon: between(-180, 180) });
  fc.assert(
    fc.property(origins, between(0, 360), between(5, 5000), (origin, deg, metres) => {
      const point = pointAt(origin, deg, metres);
      const { eastM, northM } = offsetM(origin, point);
      expect(Math.hypot(eastM, northM)).toBeCloseTo(metres, 3);
      expect(distanceM(origin, point) / metres).toBeCloseTo(1, 2);
      expect(Math.abs(signedDeg(bearingDeg(origin, point) - deg))).toBeLessThan(0.1);
    }),
    { seed: 1, numRuns: 500 },
  );
});
