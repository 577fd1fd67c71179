// What screens may know of a capsule before arrival. No view has a name, a kind or coordinates,
// so showing one is a compile error.
import { distanceM, type Outing, type Point } from '@thataway/contract';

import { targetBand } from '@/lib/draw/band';
import { useStored } from '@/lib/storage/shelf';
import type { Trip } from '@/lib/trip/trip';

import { capsules, type WaitingCapsule } from './capsule';
import { waitingCapsule, waitingCapsules } from './waiting';

const FAR_FROM_DRAW_M = 5000;
const FAR_FOR_A_FRIEND = 1.5;

export interface SealedView extends Outing {
  id: string;
  state: 'sealed' | 'held';
  createdAt: string;
  heldAt: string | null;
  joined: boolean;
  distanceM: number;
  far: boolean;
}

/** A trip under way, or one whose ending the walker has yet to see. */
export interface TripView extends Outing, Pick<Trip, 'capsuleId' | 'startedAt'> {
  tripId: string;
  state: 'active' | 'arrived' | 'abandoned';
}

export function sealedView(capsule: WaitingCapsule, here: Point = capsule.drawPoint): SealedView {
  const { id, state, durationMin, mode, createdAt, heldAt, joined } = capsule;
  const awayM = distanceM(here, capsule);
  const far = joined
    ? awayM > FAR_FOR_A_FRIEND * targetBand(capsule).toM
    : distanceM(here, capsule.drawPoint) > FAR_FROM_DRAW_M;
  return { id, state, durationMin, mode, createdAt, heldAt, joined, distanceM: awayM, far };
}

/** Measured from `here`, or else from where it was drawn. */
export const useSealed = (id: string, here?: Point): SealedView | undefined =>
  useStored(() => {
    const capsule = waitingCapsule(id);
    return capsule && sealedView(capsule, here);
  });

export const useWaitingIds = (state: SealedView['state']): string[] =>
  useStored(() =>
    waitingCapsules()
      .filter((capsule) => capsule.state === state)
      .map(({ id }) => id),
  );

/** An active trip comes before any ending still to be seen. */
export const useTrip = (): TripView | undefined =>
  useStored(() => {
    const started = capsules.list().filter((capsule) => 'trip' in capsule);
    const capsule = started.find(({ state }) => state === 'active') ?? started[0];
    if (!capsule) return undefined;
    const { state, durationMin, mode, trip } = capsule;
    const { id: tripId, capsuleId, startedAt } = trip;
    return { state, durationMin, mode, tripId, capsuleId, startedAt };
  });

export const useIsTravelling = (): boolean => useTrip()?.state === 'active';

export const abandonedTrip = (tripId: string): Trip | undefined =>
  capsules
    .list()
    .flatMap((capsule) => (capsule.state === 'abandoned' ? capsule.trip : []))
    .find(({ id }) => id === tripId);
