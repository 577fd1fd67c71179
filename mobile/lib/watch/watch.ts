import { SECOND_MS } from '@thataway/contract';

import { activeCapsule, capsules } from '@/lib/capsules/capsule';
import { currentArrowDeg } from '@/lib/compass/arrowNow';
import { readSettings } from '@/lib/settings/settings';
import { stored } from '@/lib/storage/shelf';
import { useGuidance } from '@/lib/trip/guidance';

import { openWatchLink, type WatchLink } from './link';
import { encodeMessage, guidingFace, IDLE_FACE, type WatchFace } from './message';

const ARROW_EVERY_MS = 250;
/** An unchanged face is repeated, so that the watch can tell standing still from a lost phone. */
const REPEAT_EVERY_MS = 2 * SECOND_MS;

function currentFace(cue: WatchFace['cue']): WatchFace {
  const guidance = useGuidance.getState();
  // Until a trip has spoken the disk is left alone: before the first unlock it reads as empty.
  if (guidance.distanceM === null) return IDLE_FACE;
  if (activeCapsule()) {
    return { ...guidingFace(guidance, currentArrowDeg(), readSettings().units), cue };
  }
  // The capsule tells of an arrival; with haptics off there is no cue to.
  const hasArrived = capsules.list().some(({ state }) => state === 'arrived');
  return hasArrived ? { ...IDLE_FACE, phase: 'arrived', cue } : IDLE_FACE;
}

function mirrorTo(link: WatchLink): () => void {
  let cue: WatchFace['cue'] = null;
  let left: string | undefined;
  let sent: { face: string; atMs: number } | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function update(): void {
    clearTimeout(timer);
    const nowMs = Date.now();
    const played = useGuidance.getState().cue;
    if (played?.id !== cue?.id) cue = played && { id: played.id, kind: played.kind, atMs: nowMs };
    const face = currentFace(cue);

    // A watch that nobody is looking at hears only of a start, a cue and an ending.
    const milestone = `${face.phase} ${face.cue?.id}`;
    if (milestone !== left) link.leave(encodeMessage(face, nowMs));
    left = milestone;
    if (!link.isInFront()) return;

    const text = JSON.stringify(face);
    if (text !== sent?.face || Math.abs(nowMs - sent.atMs) >= REPEAT_EVERY_MS) {
      link.send(encodeMessage(face, nowMs));
      sent = { face: text, atMs: nowMs };
    }
    // The arrow turns by frames and tells no store, so it is polled.
    if (face.phase === 'guiding') timer = setTimeout(update, ARROW_EVERY_MS);
  }

  const linkChanges = link.addListener('onChange', () => {
    // Whatever was said before the link came up has been lost.
    left = sent = undefined;
    update();
  });
  const stopGuidance = useGuidance.subscribe(update);
  const stopRecords = stored.subscribe(update);
  update();

  return () => {
    clearTimeout(timer);
    linkChanges.remove();
    stopGuidance();
    stopRecords();
  };
}

/** Keeps a paired Apple Watch in step with the trip, with or without a screen. Returns the stop. */
export function startWatchMirror(): () => void {
  const link = openWatchLink();
  return link ? mirrorTo(link) : () => {};
}
