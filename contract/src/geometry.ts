import { z } from 'zod';

export const pointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Point = z.infer<typeof pointSchema>;

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Any angle, as 0 to 360. */
export const compassDeg = (deg: number): number => ((deg % 360) + 360) % 360;

/** Any angle, as the short way round: -180 to 180. */
export const signedDeg = (deg: number): number => compassDeg(deg + 180) - 180;

/** Great-circle distance. */
export function distanceM(from: Point, to: Point): number {
  const sinHalfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinHalfLon = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosLats = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = sinHalfLat ** 2 + cosLats * sinHalfLon ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Initial great-circle bearing, clockwise from true north. */
export function bearingDeg(from: Point, to: Point): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lonGap = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(lonGap) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonGap);
  return compassDeg(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}

/** Metres east and north of `origin` on a flat earth: ample within a trip's few kilometres. */
export function offsetM(origin: Point, point: Point): { eastM: number; northM: number } {
  return {
    eastM: signedDeg(point.lon - origin.lon) * metresPerDegreeEast(origin.lat),
    northM: (point.lat - origin.lat) * METRES_PER_DEGREE,
  };
}

/** The point `metres` from `origin` along a bearing, on the same flat earth. */
export function pointAt(origin: Point, towardsDeg: number, metres: number): Point {
  const angle = towardsDeg * RADIANS_PER_DEGREE;
  return {
    lat: origin.lat + (metres * Math.cos(angle)) / METRES_PER_DEGREE,
    lon: signedDeg(origin.lon + (metres * Math.sin(angle)) / metresPerDegreeEast(origin.lat)),
  };
}

export const metresPerDegreeEast = (lat: number): number =>
  METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
