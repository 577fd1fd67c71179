import { METRES_PER_DEGREE, metresPerDegreeEast, type Point } from '@thataway/contract';

/** In degrees. */
export type Box = [west: number, south: number, east: number, north: number];

export const boxAt = ({ lat, lon }: Point): Box => [lon, lat, lon, lat];

/** A box that holds everything within `metres` of the given one. It may reach past ±180°. */
export function widen([west, south, east, north]: Box, metres: number): Box {
  const latDeg = metres / METRES_PER_DEGREE;
  const polewardLat = Math.min(90, Math.max(-south, north) + latDeg);
  const lonDeg = Math.min(360, metres / metresPerDegreeEast(polewardLat));
  return [west - lonDeg, south - latDeg, east + lonDeg, north + latDeg];
}

/** The same ground as one or two boxes that stay within ±180°. */
export function splitAtAntimeridian([west, south, east, north]: Box): Box[] {
  const span = (from: number, to: number): Box => [from, south, to, north];
  if (east - west >= 360) return [span(-180, 180)];
  if (west < -180) return [span(west + 360, 180), span(-180, east)];
  if (east > 180) return [span(west, 180), span(-180, east - 360)];
  return [span(west, east)];
}
