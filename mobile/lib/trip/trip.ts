import { z } from 'zod';

import { distanceWalkedM } from './engine';
import { type Progress, progressSchema } from './progress';

export const tripSchema = z.object({
  id: z.string(),
  capsuleId: z.string(),
  startedAt: z.iso.datetime(),
  endedAt: z.iso.datetime().nullable(),
  distanceM: z.number(),
  closeTapFired: z.boolean(),
  arrived: z.boolean(),
  /** The engine's state, until the trip ends. If it is unreadable the trip goes on without it. */
  progress: progressSchema.optional().catch(undefined),
  /** How far the phone's clock has been set back since the start. */
  clockShiftMs: z.number().optional(),
});
export type Trip = z.infer<typeof tripSchema>;

export const withProgress = (trip: Trip, progress: Progress): Trip => ({
  ...trip,
  progress,
  distanceM: distanceWalkedM(progress),
  closeTapFired: progress.close,
  arrived: progress.arrived,
});

/** The trip as it is kept once over: the spec's fields, and no position. */
export function finished(trip: Trip, endedAtMs: number): Trip {
  const { id, capsuleId, startedAt, distanceM, closeTapFired, arrived } = trip;
  const endedAt = new Date(Math.max(endedAtMs, Date.parse(startedAt))).toISOString();
  return { id, capsuleId, startedAt, endedAt, distanceM, closeTapFired, arrived };
}
