import { compassDeg } from '@thataway/contract';

import type { CueKind } from '@/lib/cue/cues';
import { formatDistance } from '@/lib/format/distance';
import type { Units } from '@/lib/settings/settings';
import type { Guidance } from '@/lib/trip/guidance';

export type Phase = 'idle' | 'guiding' | 'arrived';

/** All that the watch learns. With `sentAtMs`, it is targets/watch/WatchMessage.swift. */
export interface WatchFace {
  phase: Phase;
  /** The phone's own arrow. Null while the phone is locked or has no compass. */
  arrowDeg: number | null;
  bearingDeg: number | null;
  /** Formatted here, so that both screens agree on units and rounding. */
  distanceText: string | null;
  close: boolean;
  weakSignal: boolean;
  cue: { id: string; kind: CueKind; atMs: number } | null;
}

export const IDLE_FACE: WatchFace = {
  phase: 'idle',
  arrowDeg: null,
  bearingDeg: null,
  distanceText: null,
  close: false,
  weakSignal: false,
  cue: null,
};

/** Whole degrees, so that a trembling compass is not news. */
const wholeDeg = (deg: number | null) => (deg === null ? null : compassDeg(Math.round(deg)));

export function guidingFace(
  { distanceM, bearingDeg, close, signal, access }: Guidance,
  arrowDeg: number | null,
  units: Units,
): Omit<WatchFace, 'cue'> {
  return {
    phase: 'guiding',
    arrowDeg: wholeDeg(arrowDeg),
    bearingDeg: wholeDeg(bearingDeg),
    distanceText: distanceM === null ? null : formatDistance(distanceM, units),
    close,
    weakSignal: signal === 'weak' || signal === 'none' || access !== 'granted',
  };
}

export const encodeMessage = (face: WatchFace, sentAtMs: number): string =>
  JSON.stringify({ sentAtMs, ...face });
