import { signedDeg } from '@thataway/contract';

/** Long enough to iron out the sway of two steps a second. */
const STEADY_MS = 800;
const QUICKEST_MS = 20;
const LAG_MEMORY_MS = 200;
/** More lag than sway and noise can build up, so the walker is turning. */
const TURN_DEG = 8;

export interface Smoothed {
  /** Not wrapped at 360, so that it never spins the long way round. */
  deg: number;
  /** How far behind the compass it has lately been. Sway cancels out of this, and a turn adds up. */
  lagDeg: number;
}

/** The part of a gap that a low-pass closes in `elapsedMs`, the same at any frame rate. */
const share = (elapsedMs: number, timeConstantMs: number) =>
  1 - Math.exp(-elapsedMs / timeConstantMs);

/** A fixed low-pass, the short way round. */
export const easeDeg = (fromDeg: number, toDeg: number, elapsedMs: number, overMs: number) =>
  fromDeg + signedDeg(toDeg - fromDeg) * share(elapsedMs, overMs);

/**
 * One frame of a low-pass that is slow on a straight and quick in a turn, after the One Euro filter.
 * Android stays silent under 2° of change, so it is stepped by frames, not events.
 */
export function smooth(before: Smoothed | null, headingDeg: number, elapsedMs: number): Smoothed {
  if (!before) return { deg: headingDeg, lagDeg: 0 };
  const gapDeg = signedDeg(headingDeg - before.deg);
  const lagDeg = before.lagDeg + (gapDeg - before.lagDeg) * share(elapsedMs, LAG_MEMORY_MS);
  const overMs = QUICKEST_MS + STEADY_MS / (1 + (lagDeg / TURN_DEG) ** 4);
  return { deg: easeDeg(before.deg, headingDeg, elapsedMs, overMs), lagDeg };
}
