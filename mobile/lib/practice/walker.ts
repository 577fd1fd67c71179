import { pointAt, pointSchema, SECOND_MS } from '@thataway/contract';
import { z } from 'zod';

import type { RawFix } from '../position/fix';

const ACCURACY_M = 5;

export const walkerSchema = z.object({
  at: pointSchema,
  headingDeg: z.number(),
  /** Runs ahead when sped up, so that the engine sees an ordinary walk and not a string of jumps. */
  clockMs: z.number(),
});
export type Walker = z.infer<typeof walkerSchema>;

/** The walker a second later by their own clock, which never falls behind the real one. */
export const secondLater = (walker: Walker, speedMps: number, nowMs: number): Walker => ({
  ...walker,
  at: speedMps === 0 ? walker.at : pointAt(walker.at, walker.headingDeg, speedMps),
  clockMs: Math.max(walker.clockMs + SECOND_MS, nowMs),
});

export const fixOf = ({ at, clockMs }: Walker): RawFix => ({
  ...at,
  t: clockMs,
  accuracyM: ACCURACY_M,
});
