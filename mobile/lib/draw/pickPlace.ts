import {
  type Candidate,
  candidateSchema,
  distanceM,
  MINUTE_MS,
  type Outing,
  type Point,
  SPEED_M_PER_MIN,
} from '@thataway/contract';

import { targetBand, widen } from './band';

/** Streets make a trip about this much longer than its straight line. */
const DETOUR = 1.3;

export interface DrawConditions {
  from: Point;
  outing: Outing;
  nowMs: number;
  /** Never drawn. */
  visitedIds: ReadonlySet<string>;
  /** Sets of places to pass over, the strictest first. Each gives way when it leaves nothing. */
  avoidIds: readonly ReadonlySet<string>[];
  random: () => number;
}

/** Skips whatever is not one of the 22 kinds, such as a school. */
export const readCandidates = (places: readonly unknown[]): Candidate[] =>
  places.flatMap((place) => candidateSchema.safeParse(place).data ?? []);

function isOpenOnArrival(place: Candidate, awayM: number, { outing, nowMs }: DrawConditions) {
  if (place.status && place.status !== 'open') return false;
  const arrivalMs = nowMs + ((DETOUR * awayM) / SPEED_M_PER_MIN[outing.mode]) * MINUTE_MS;
  return !place.closesAt || Date.parse(place.closesAt) > arrivalMs;
}

/** A kind first and then a place, so that forty cafés don't drown out the one viewpoint. */
function pickFairly(places: Candidate[], random: () => number): Candidate | undefined {
  const anyOf = <Item>(items: Item[]) => items[Math.floor(random() * items.length)];
  const kind = anyOf([...new Set(places.map((place) => place.kind))]);
  return anyOf(places.filter((place) => place.kind === kind));
}

export function pickPlace(
  candidates: readonly Candidate[],
  conditions: DrawConditions,
): Candidate | undefined {
  const { from, outing, visitedIds, avoidIds, random } = conditions;
  const eligible = candidates
    .filter(({ placeId }) => !visitedIds.has(placeId))
    .map((place) => ({ place, awayM: distanceM(from, place) }))
    .filter(({ place, awayM }) => isOpenOnArrival(place, awayM, conditions));

  const band = targetBand(outing);
  for (const avoided of [...avoidIds, new Set()]) {
    for (const { fromM, toM } of [band, widen(band)]) {
      const pool = eligible
        .filter(({ place, awayM }) => awayM >= fromM && awayM <= toM && !avoided.has(place.placeId))
        .map(({ place }) => place);
      if (pool.length > 0) return pickFairly(pool, random);
    }
  }
  return undefined;
}
