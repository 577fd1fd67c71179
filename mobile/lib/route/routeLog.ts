import type { Fix } from '../position/fix';
import { decodeChunk, encodeChunk } from './chunk';

export interface ChunkDisk {
  keys(): string[];
  read(key: string): string | undefined;
  /** False when the disk is full. */
  tryWrite(key: string, text: string): boolean;
  remove(key: string): void;
}

/** Only the last chunk is ever rewritten, so a point costs the same however long the trip. */
const POINTS_PER_CHUNK = 32;

const prefixOf = (tripId: string) => `route/${tripId}/`;

/** Routes as numbered chunks. Each write replaces one whole chunk, so a kill cannot tear one. */
export function createRouteLog(disk: ChunkDisk) {
  /** The route being recorded: its last chunk, and the points still waiting for room on the disk. */
  let open: { tripId: string; index: number; unsaved: Fix[] } | undefined;

  const readChunk = (tripId: string, index: number) =>
    decodeChunk(disk.read(prefixOf(tripId) + index));

  function chunkIndexes(tripId: string): number[] {
    const prefix = prefixOf(tripId);
    return disk
      .keys()
      .filter((key) => key.startsWith(prefix))
      .map((key) => Number(key.slice(prefix.length)))
      .sort((a, b) => a - b);
  }

  return {
    /** Skips points that it already has, as after a kill. Answers false while the disk is full. */
    append(tripId: string, fixes: readonly Fix[]): boolean {
      if (open?.tripId !== tripId) {
        open = { tripId, index: chunkIndexes(tripId).at(-1) ?? 0, unsaved: [] };
      }
      if (fixes.length + open.unsaved.length === 0) return true;

      let chunk = readChunk(tripId, open.index);
      const lastMs = (open.unsaved.at(-1) ?? chunk.at(-1))?.t ?? -Infinity;
      open.unsaved.push(...fixes.filter(({ t }) => t > lastMs));
      while (open.unsaved.length > 0) {
        const isFull = chunk.length >= POINTS_PER_CHUNK;
        const [index, kept] = isFull ? [open.index + 1, []] : [open.index, chunk];
        const added = open.unsaved.slice(0, POINTS_PER_CHUNK - kept.length);
        chunk = [...kept, ...added];
        if (!disk.tryWrite(prefixOf(tripId) + index, encodeChunk(chunk))) return false;
        open.index = index;
        open.unsaved.splice(0, added.length);
      }
      return true;
    },

    /** Oldest first. An unreadable chunk costs only its own points. */
    read: (tripId: string): Fix[] => [
      ...chunkIndexes(tripId).flatMap((index) => readChunk(tripId, index)),
      ...(open?.tripId === tripId ? open.unsaved : []),
    ],

    remove(tripId: string): void {
      if (open?.tripId === tripId) open = undefined;
      for (const index of chunkIndexes(tripId)) disk.remove(prefixOf(tripId) + index);
    },
  };
}
