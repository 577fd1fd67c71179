import type { Point } from '@thataway/contract';

import { DiskFullError, routesDisk } from '@/lib/storage/disk';

import { createRouteLog } from './routeLog';

export interface RoutePoint extends Point {
  tripId: string;
  t: string;
  accuracyM: number;
}

const routes = createRouteLog({
  ...routesDisk,
  tryWrite(key, text) {
    try {
      routesDisk.write(key, text);
      return true;
    } catch (error) {
      if (error instanceof DiskFullError) return false;
      throw error;
    }
  },
});

export const appendRoute = routes.append;

export const readRoute = (tripId: string): RoutePoint[] =>
  routes.read(tripId).map(({ t, lat, lon, accuracyM }) => ({
    tripId,
    t: new Date(t).toISOString(),
    lat,
    lon,
    accuracyM,
  }));

export function removeRoute(tripId: string): void {
  routes.remove(tripId);
  routesDisk.compact();
}
