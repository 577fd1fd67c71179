import { kindSchema } from '@thataway/contract';
import { z } from 'zod';

import { type ArrivedCapsule, arrivedSchema } from '@/lib/capsules/capsule';
import { createShelf, useStored } from '@/lib/storage/shelf';

/** A place that was reached, and so the only form in which screens can learn a name. */
export type Visit = ArrivedCapsule;

/** By trip id, so newest first. */
export const visits = createShelf<Visit>('visit', arrivedSchema);

const kindProgressSchema = z.object({
  kind: kindSchema,
  count: z.int(),
  firstFoundAt: z.iso.datetime().nullable(),
  lastTripId: z.string(),
});

export const kindProgress = createShelf('kind', kindProgressSchema);

/** Files an arrival and counts its kind. Safe to repeat after a kill: a trip counts once. */
export function recordVisit(visit: Visit): void {
  const { kind, trip } = visit;
  const before = kindProgress.read(kind);
  if (!visits.read(trip.id) && before?.lastTripId !== trip.id) {
    kindProgress.writeOrRemember(kind, {
      kind,
      count: (before?.count ?? 0) + 1,
      firstFoundAt: before?.firstFoundAt ?? trip.endedAt,
      lastTripId: trip.id,
    });
  }
  visits.writeOrRemember(trip.id, visit);
}

export const isFirstOfKind = ({ kind, trip }: Visit): boolean =>
  kindProgress.read(kind)?.firstFoundAt === trip.endedAt;

export const useVisit = (tripId: string): Visit | undefined => useStored(() => visits.read(tripId));
