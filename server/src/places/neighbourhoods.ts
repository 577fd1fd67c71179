import { distanceM, type Point } from '@thataway/contract';

const CELL_DEG = 0.01;

/** Groups points by squares of about a kilometre. */
export function byNeighbourhood<Item extends Point>(items: Item[]): Item[][] {
  const cells = new Map<number, Item[]>();
  for (const item of items) {
    const cell = Math.round(item.lat / CELL_DEG) * 1e5 + Math.round(item.lon / CELL_DEG);
    const neighbours = cells.get(cell);
    if (neighbours) neighbours.push(item);
    else cells.set(cell, [item]);
  }
  return [...cells].sort(([a], [b]) => a - b).map(([, neighbours]) => neighbours);
}

/** The pin at the heart of the busiest neighbourhood: on land, and with places all around. */
export function busiestSpot(neighbourhoods: Point[][]): Point {
  const busiest = neighbourhoods.reduce((a, b) => (b.length > a.length ? b : a));
  const mean = (axis: keyof Point) =>
    busiest.reduce((sum, point) => sum + point[axis], 0) / busiest.length;
  const middle = { lat: mean('lat'), lon: mean('lon') };
  const { lat, lon } = busiest.reduce((a, b) =>
    distanceM(middle, b) < distanceM(middle, a) ? b : a,
  );
  return { lat, lon };
}
