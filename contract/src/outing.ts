import { z } from 'zod';

export const DURATIONS_MIN = [15, 30, 60] as const;
export const MODES = ['walk', 'cycle'] as const;

export const modeSchema = z.enum(MODES);
export type Mode = z.infer<typeof modeSchema>;

/** What the walker chooses before a draw. */
export const outingSchema = z.object({ durationMin: z.literal(DURATIONS_MIN), mode: modeSchema });
export type Outing = z.infer<typeof outingSchema>;
export type DurationMin = Outing['durationMin'];

export const SPEED_M_PER_MIN: Record<Mode, number> = { walk: 80, cycle: 250 };
