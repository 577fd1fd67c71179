import {
  METRES_PER_DEGREE,
  metresPerDegreeEast,
  offsetM,
  signedDeg,
  type Point,
} from '@thataway/contract';

export interface RouteMapProps {
  route: readonly Point[];
  /** Null for a place that was not reached, which stays sealed. */
  destination: Point | null;
}

/** Room around the route for the pins, the legend and Mapbox's logo. */
export const PADDING = { paddingTop: 96, paddingBottom: 48, paddingLeft: 40, paddingRight: 40 };

/** The view never closes in further, so a few steps do not fill it as if they were a walk. */
const SMALLEST_VIEW_M = 120;

export const shownPoints = ({ route, destination }: RouteMapProps): readonly Point[] =>
  destination ? [...route, destination] : route;

/** The box around the points, in metres from `origin`. */
function extentM(origin: Point, points: readonly Point[]) {
  let [west, east, south, north] = [0, 0, 0, 0];
  for (const point of points) {
    const { eastM, northM } = offsetM(origin, point);
    [west, east] = [Math.min(west, eastM), Math.max(east, eastM)];
    [south, north] = [Math.min(south, northM), Math.max(north, northM)];
  }
  return {
    middleEastM: (west + east) / 2,
    middleNorthM: (south + north) / 2,
    widthM: Math.max(east - west, SMALLEST_VIEW_M),
    heightM: Math.max(north - south, SMALLEST_VIEW_M),
  };
}

/** Places points in a view of the given size: north up, centred, both axes to one scale. */
export function fitToView(points: readonly Point[], view: { width: number; height: number }) {
  const origin = points[0] ?? { lat: 0, lon: 0 };
  const { middleEastM, middleNorthM, widthM, heightM } = extentM(origin, points);
  const roomX = Math.max(1, view.width - PADDING.paddingLeft - PADDING.paddingRight);
  const roomY = Math.max(1, view.height - PADDING.paddingTop - PADDING.paddingBottom);
  const scale = Math.min(roomX / widthM, roomY / heightM);

  return (point: Point) => {
    const { eastM, northM } = offsetM(origin, point);
    return {
      x: PADDING.paddingLeft + roomX / 2 + (eastM - middleEastM) * scale,
      y: PADDING.paddingTop + roomY / 2 - (northM - middleNorthM) * scale,
    };
  };
}

/** Longitude runs on past ±180°, or Mapbox would draw a crossing the long way round the earth. */
export const positionNear = (origin: Point, { lat, lon }: Point): [number, number] => [
  origin.lon + signedDeg(lon - origin.lon),
  lat,
];

/** The same box as the sketch's, as the corners that Mapbox's camera takes. */
export function cameraBounds(origin: Point, points: readonly Point[]) {
  const { middleEastM, middleNorthM, widthM, heightM } = extentM(origin, points);
  const corner = (side: 1 | -1) => [
    origin.lon + (middleEastM + (side * widthM) / 2) / metresPerDegreeEast(origin.lat),
    origin.lat + (middleNorthM + (side * heightM) / 2) / METRES_PER_DEGREE,
  ];
  return { ne: corner(1), sw: corner(-1) };
}
