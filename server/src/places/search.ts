import type { Candidate, SearchRequest } from '@thataway/contract';

import { createHoursJudge } from '../hours/hoursJudge';
import type { Place, PlaceStore } from './placeStore';

export const PLACES_PER_KIND = 300;

/** Uniform, because the nearest few would all fall short of a long trip's band. */
function sample<Item>(items: Item[], size: number): Item[] {
  let wanted = size;
  return items.filter(
    (_item, index) => Math.random() * (items.length - index) < wanted && wanted--,
  );
}

export function createSearch(places: PlaceStore) {
  const judgeHours = createHoursJudge();

  return async ({ radiusM, kinds, ...centre }: SearchRequest, now: number) => {
    const byKind = new Map(kinds.map((kind) => [kind, [] as Place[]]));
    for (const place of places.within(centre, radiusM)) byKind.get(place.kind)?.push(place);
    const chosen = [...byKind.values()].flatMap((ofKind) => sample(ofKind, PLACES_PER_KIND));
    const verdicts = await judgeHours(chosen, now);
    return chosen.map(({ placeId, name, kind, lat, lon }, index): Candidate => {
      const { status, closesAt } = verdicts[index] ?? {};
      return { placeId, name, kind, lat, lon, status, closesAt };
    });
  };
}
