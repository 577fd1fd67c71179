import { compassDeg, type Mode, type Point, SECOND_MS } from '@thataway/contract';

import { smooth, type Smoothed } from '../lib/compass/smoothing';
import type { RawFix } from '../lib/position/fix';
import { distanceWalkedM, onClock, onFix, type Step } from '../lib/trip/engine';
import { NO_PROGRESS } from '../lib/trip/progress';

const RUN_ON_MS = 5 * SECOND_MS;

export interface TripJob {
  mode: Mode;
  destination: Point;
  fixes: RawFix[];
}

export interface HeadingJob {
  headings: { t: number; deg: number }[];
  frames: number[];
}

/** Runs the engine as the app does: each fix as it comes, and a tick each second in between. */
export function replayTrip({ mode, destination, fixes }: TripJob) {
  const goal = { mode, destination, startedAtMs: fixes[0]?.t ?? 0 };
  const closeTaps: number[] = [];
  let arrivedAt: number | null = null;
  let progress = NO_PROGRESS;

  function take(step: Step, nowMs: number): void {
    progress = step.progress;
    for (const { kind } of step.effects) {
      if (kind === 'close') closeTaps.push(nowMs);
      if (kind === 'arrival') arrivedAt = nowMs;
    }
  }

  fixes.forEach((fix, i) => {
    take(onFix(goal, progress, fix), fix.t);
    const nextMs = fixes[i + 1]?.t ?? fix.t + RUN_ON_MS + 1;
    // A tick can only end a hold, so the rest of a long gap is skipped.
    for (let nowMs = fix.t + SECOND_MS; progress.hold && nowMs < nextMs; nowMs += SECOND_MS) {
      take(onClock(goal, progress, nowMs), nowMs);
    }
  });
  return { closeTaps, arrivedAt: arrivedAt as number | null, distanceM: distanceWalkedM(progress) };
}

/** The smoothed heading at each frame, from the events up to then. Null before the first. */
export function replayHeadings({ headings, frames }: HeadingJob) {
  let heading: Smoothed | null = null;
  let heard = 0;
  const shown = frames.map((frameMs, i) => {
    while ((headings[heard]?.t ?? Infinity) <= frameMs) heard++;
    const latest = headings[heard - 1];
    if (!latest) return null;
    heading = smooth(heading, latest.deg, frameMs - (frames[i - 1] ?? frameMs));
    return compassDeg(heading.deg);
  });
  return { shown };
}
