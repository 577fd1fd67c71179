import { AccessibilityInfo } from 'react-native';

import { type ActiveCapsule, type ArrivedCapsule, capsules } from '@/lib/capsules/capsule';
import { recordVisit } from '@/lib/collection/visits';
import { playCue } from '@/lib/cue/cue';
import { type CueKind, CUES } from '@/lib/cue/cues';
import { appendRoute } from '@/lib/route/routeStore';
import { readSettings } from '@/lib/settings/settings';
import { recordsDisk } from '@/lib/storage/disk';

import { type Goal, routePointsOf, type Step } from './engine';
import { useGuidance } from './guidance';
import { NO_PROGRESS, type Progress } from './progress';
import { finished, withProgress } from './trip';

export const goalOf = ({ mode, lat, lon, trip }: ActiveCapsule): Goal => ({
  mode,
  destination: { lat, lon },
  startedAtMs: Date.parse(trip.startedAt),
});

export const progressOf = ({ trip }: ActiveCapsule): Progress =>
  trip.progress ?? { ...NO_PROGRESS, close: trip.closeTapFired };

function capsuleAfter(capsule: ActiveCapsule, progress: Progress): ActiveCapsule | ArrivedCapsule {
  const trip = withProgress(capsule.trip, progress);
  if (!progress.arrived) return { ...capsule, trip };
  // A batch can come minutes after the arrival that it holds.
  const arrivedAtMs = Math.min(progress.track?.fix.t ?? Infinity, Date.now());
  return { ...capsule, state: 'arrived', trip: finished(trip, arrivedAtMs) };
}

/**
 * Route first, then the capsule in one write, then the count. Each is safe to repeat, so a kill
 * between any two loses nothing.
 */
export function save(capsule: ActiveCapsule, step: Step): ActiveCapsule | ArrivedCapsule {
  const isRouteSaved = appendRoute(capsule.trip.id, routePointsOf(step));
  const next = capsuleAfter(capsule, step.progress);
  const isCapsuleSaved = capsules.writeOrRemember(next.id, next);
  if (next.state === 'arrived') {
    recordVisit(next);
    recordsDisk.compact();
  }
  useGuidance.setState({ unsaved: !isRouteSaved || !isCapsuleSaved });
  return next;
}

/** Plays after the save, so that no restart can play it again. Arrival outranks close. */
export async function cue(tripId: string, { effects }: Step): Promise<void> {
  const happened = (kind: CueKind) => effects.some((effect) => effect.kind === kind);
  const kind = (['arrival', 'close'] as const).find(happened);
  if (!kind) return;
  if (kind === 'close') AccessibilityInfo.announceForAccessibility(CUES.close.title);
  if (!readSettings().haptics) return;
  useGuidance.setState({ cue: { id: `${tripId}:${kind}`, kind } });
  await playCue(kind);
}
