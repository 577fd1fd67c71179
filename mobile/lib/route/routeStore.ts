import type { Point } from '@thataway/contract';

import type { Fix } from '@/lib/position/fix';
import { DiskFullError, routesDisk } from '@/lib/storage/disk';

import { decodeChunk, encodeChunk } from './chunk';

export interface RoutePoint extends Point {
  tripId: string;
  t: string;
  accuracyM: number;
}

/** Only the last chunk is ever rewritten, so a point costs the same however long the trip. */
const POINTS_PER_CHUNK = 32;

const keyOf = (tripId: string, index: number | '') => `route/${tripId}/${index}`;
const readChunk = (tripId: string, index: number) =>
  decodeChunk(routesDisk.read(keyOf(tripId, index)));

function chunkIndexes(tripId: string): number[] {
  const prefix = keyOf(tripId, '');
  return routesDisk
    .keys()
    .filter((key) => key.startsWith(prefix))
    .map((key) => Number(key.slice(prefix.length)))
    .sort((a, b) => a - b);
}

/** The end of the route being recorded. `unsaved` points wait here for room on the disk. */
let tail: { tripId: string; index: number; saved: Fix[]; unsaved: Fix[] } | undefined;

function tailOf(tripId: string): NonNullable<typeof tail> {
  if (tail?.tripId !== tripId) {
    const index = chunkIndexes(tripId).at(-1) ?? 0;
    tail = { tripId, index, saved: readChunk(tripId, index), unsaved: [] };
  }
  return tail;
}

/** Skips points that it already has, as after a kill. Answers false while the disk is full. */
export function appendRoute(tripId: string, fixes: readonly Fix[]): boolean {
  const end = tailOf(tripId);
  const lastMs = (end.unsaved.at(-1) ?? end.saved.at(-1))?.t ?? -Infinity;
  end.unsaved.push(...fixes.filter(({ t }) => t > lastMs));
  try {
    while (end.unsaved.length > 0) {
      const isFull = end.saved.length >= POINTS_PER_CHUNK;
      const [index, kept] = isFull ? [end.index + 1, []] : [end.index, end.saved];
      const added = end.unsaved.slice(0, POINTS_PER_CHUNK - kept.length);
      const saved = [...kept, ...added];
      routesDisk.write(keyOf(tripId, index), encodeChunk(saved));
      Object.assign(end, { index, saved, unsaved: end.unsaved.slice(added.length) });
    }
    return true;
  } catch (error) {
    if (error instanceof DiskFullError) return false;
    throw error;
  }
}

/** Oldest first. An unreadable chunk costs only its own points. */
export function readRoute(tripId: string): RoutePoint[] {
  const saved = chunkIndexes(tripId).flatMap((index) => readChunk(tripId, index));
  const unsaved = tail?.tripId === tripId ? tail.unsaved : [];
  return [...saved, ...unsaved].map(({ t, lat, lon, accuracyM }) => ({
    tripId,
    t: new Date(t).toISOString(),
    lat,
    lon,
    accuracyM,
  }));
}

export function removeRoute(tripId: string): void {
  if (tail?.tripId === tripId) tail = undefined;
  for (const index of chunkIndexes(tripId)) routesDisk.remove(keyOf(tripId, index));
  routesDisk.compact();
}
