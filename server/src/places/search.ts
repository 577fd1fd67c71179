import type { Candidate, SearchRequest } from '@thataway/contract';

import { createHoursJudge } from '../hours/hoursJudge';
import type { Place, PlaceStore } from './placeStore';

export const PLACES_PER_KIND = 300;

/** Uniform, because the nearest few would all fall short of a long trip's band. */
function sample<Item>(items: Item[], size: number): Item[] {
  if (items.length <= size) return items;
  const chosen: Item[] = [];
  items.forEach((item, index) => {
    const chance = (size - chosen.length) / (items.length - index);
    if (Math.random() < chance) chosen.push(item);
  });
  return chosen;
}

export function createSearch(places: PlaceStore) {
  const judgeHours = createHoursJudge();

  return async (request: SearchRequest, now: number): Promise<Candidate[]> => {
    const byKind = new Map(request.kinds.map((kind) => [kind, [] as Place[]]));
    for (const place of places.within(request, request.radiusM))
      byKind.get(place.kind)?.push(place);
    const chosen: Place[] = [];
    for (const ofKind of byKind.values()) chosen.push(...sample(ofKind, PLACES_PER_KIND));

    const verdicts = await judgeHours(chosen, now);
    // One shape for every candidate keeps this fast. JSON leaves out what is undefined.
    return chosen.map(({ placeId, name, kind, lat, lon }, index) => {
      const verdict = verdicts[index];
      return {
        placeId,
        name,
        kind,
        lat,
        lon,
        status: verdict?.status,
        closesAt: verdict?.closesAt,
      };
    });
  };
}
