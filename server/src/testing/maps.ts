import { type Point, pointAt } from '@thataway/contract';

/** Small GeoJSON maps for tests, drawn in metres east and north of this point in Vienna. */
export const ORIGIN: Point = { lat: 48.2, lon: 16.37 };

type Metres = [eastM: number, northM: number];
type Tags = Record<string, string>;

export const at = (eastM: number, northM: number): Point =>
  pointAt(pointAt(ORIGIN, 90, eastM), 0, northM);

const position = (metres: Metres) => [at(...metres).lon, at(...metres).lat];

let lastId = 0;
const feature = (osmType: string, properties: Tags, type: string, coordinates: unknown) => ({
  type: 'Feature',
  id: `${osmType}/${++lastId}`,
  properties,
  geometry: { type, coordinates },
});

export const node = (tags: Tags, ...metres: Metres) =>
  feature('node', tags, 'Point', position(metres));

export const way = (tags: Tags, ...points: Metres[]) =>
  feature('way', tags, 'LineString', points.map(position));

/** A rectangle between two corners. */
export function area(tags: Tags, [west, south]: Metres, [east, north]: Metres) {
  const ring: Metres[] = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return feature('way', tags, 'Polygon', [ring.map(position)]);
}

/** Runs east and west through the origin. */
export const STREET = way({ highway: 'residential' }, [-2000, 0], [2000, 0]);

export const collection = (...features: unknown[]) => ({ type: 'FeatureCollection', features });

/** A street with a café of each name along it. */
export const cafeStreet = (...names: string[]) =>
  collection(STREET, ...names.map((name, i) => node({ amenity: 'cafe', name }, 100 * i, 10)));
