import { z } from 'zod';

export const tripSchema = z.object({
  id: z.string(),
  capsuleId: z.string(),
  startedAt: z.iso.datetime(),
  endedAt: z.iso.datetime().nullable(),
  distanceM: z.number(),
  closeTapFired: z.boolean(),
  arrived: z.boolean(),
});
export type Trip = z.infer<typeof tripSchema>;
