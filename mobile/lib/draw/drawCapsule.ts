import type { Outing } from '@thataway/contract';

import { api } from '@/lib/api/client';
import { oneAtATime } from '@/lib/async/oneAtATime';
import type { WaitingCapsule } from '@/lib/capsules/capsule';
import { sealCapsule, waitingCapsules } from '@/lib/capsules/waiting';
import { visits } from '@/lib/collection/visits';
import { locate, type LocateFailure } from '@/lib/position/locate';
import { randomUnit } from '@/lib/random/random';

import { pickPlace, readCandidates } from './pickPlace';
import { searchRequest } from './searchRequest';

const RECENT_VISITS = 20;

export type DrawFailure = LocateFailure | 'search-failed' | 'no-places' | 'no-places-at-all';

export type DrawResult =
  { ok: true; capsuleId: string; sameAgain: boolean } | { ok: false; reason: DrawFailure };

/** Places turned down since the app opened, so that redrawing doesn't go back and forth. */
const turnedDownIds = new Set<string>();

/** A capsule that was held or shared is a plan, and outlives a new draw. */
const isIdle = ({ heldAt, inviteCode }: WaitingCapsule) => heldAt === null && inviteCode === null;

/**
 * Draws a capsule in place of the one being redrawn, or else of one left idle. The old one goes
 * only when the draw succeeds. Throws `DiskFullError`.
 */
export const drawCapsule = oneAtATime(
  async (outing: Outing, redrawnId?: string): Promise<DrawResult> => {
    const here = await locate();
    if (!here.ok) return here;

    const answer = await api.search(searchRequest(here.point, outing));
    if (!answer.ok) return { ok: false, reason: 'search-failed' };

    const { places } = answer.value;
    const waiting = waitingCapsules();
    const waitingIds = new Set(waiting.map(({ placeId }) => placeId));
    const place = pickPlace(readCandidates(places), {
      from: here.point,
      outing,
      nowMs: Date.now(),
      visitedIds: new Set(visits.list(RECENT_VISITS).map(({ placeId }) => placeId)),
      avoidIds: [new Set([...waitingIds, ...turnedDownIds]), waitingIds],
      random: randomUnit,
    });
    if (!place) return { ok: false, reason: places.length > 0 ? 'no-places' : 'no-places-at-all' };

    const old =
      redrawnId === undefined
        ? waiting.find(isIdle)
        : waiting.find(({ id, state }) => id === redrawnId && state === 'sealed');
    const contents = { ...place, ...outing, placeName: place.name };
    const capsuleId = sealCapsule(contents, here.point, { replacingId: old?.id });
    if (old) turnedDownIds.add(old.placeId);
    return { ok: true, capsuleId, sameAgain: old?.placeId === place.placeId };
  },
);
