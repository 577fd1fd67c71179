import { pointAt } from '@thataway/contract';
import fc from 'fast-check';

import { cameraBounds, fitToView, positionNear } from '../framing';

const view = { width: 390, height: 500 };
const gap = (from, to) => Math.hypot(to.x - from.x, to.y - from.y);

test.each([
  ['the equator', { lat: 0, lon: 30 }],
  ['Svalbard', { lat: 78.2, lon: 15.6 }],
  ['the antimeridian', { lat: -16.8, lon: 179.999 }],
])('at %s, 500 m east is as long as 500 m north, and north is up', (_name, start) => {
  const points = [start, pointAt(start, 90, 500), pointAt(start, 0, 500)];
  const [origin, east, north] = points.map(fitToView(points, view));

  expect(east.x - origin.x).toBeCloseTo(310);
  expect(origin.y - north.y).toBeCloseTo(310);
});

test('every point of any walk lands inside the view', () => {
  const step = fc.tuple(fc.nat(359), fc.nat(3000));
  const start = fc.record({
    lat: fc.integer({ min: -80, max: 80 }),
    lon: fc.constantFrom(-180, 0, 24.9, 180),
  });
  fc.assert(
    fc.property(start, fc.array(step), (first, steps) => {
      const points = [first];
      for (const [deg, metres] of steps) points.push(pointAt(points.at(-1), deg, metres));
      return points
        .map(fitToView(points, view))
        .every(({ x, y }) => x > 20 && x < view.width - 20 && y > 40 && y < view.height - 20);
    }),
    { seed: 1 },
  );
});

test('one point is centred, and a few steps stay small', () => {
  const start = { lat: 60.17, lon: 24.94 };
  expect(fitToView([start], view)(start).x).toBe(view.width / 2);

  const steps = [start, pointAt(start, 90, 5)];
  expect(gap(...steps.map(fitToView(steps, view)))).toBeLessThan(20);
});

test('Mapbox is given a crossing of the antimeridian the short way', () => {
  const [west, east] = [
    { lat: -16.8, lon: 179.99 },
    { lat: -16.8, lon: -179.99 },
  ];
  const { sw, ne } = cameraBounds(west, [west, east]);

  expect(positionNear(west, east)[0]).toBeCloseTo(180.01, 6);
  expect(sw[0]).toBeCloseTo(179.99, 6);
  expect(ne[0]).toBeCloseTo(180.01, 6);
  expect(ne[1]).toBeGreaterThan(sw[1]);
});
