import { DAY_MS } from '@thataway/contract';
import { z } from 'zod';

import { createShelf, useStored } from '@/lib/storage/shelf';

import { capsules } from './capsule';
import { waitingCapsule, waitingCapsules } from './waiting';

export const MAX_HELD = 5;
export const HOLD_DAYS = 30;

/** By capsule id, until the walker dismisses the notice. Nothing of the place is kept. */
const expiries = createShelf('expired', z.literal(true));

/** Answers false, changing nothing, when five are already held. */
export function holdCapsule(id: string, now = new Date()): boolean {
  const capsule = waitingCapsule(id);
  if (capsule?.state !== 'sealed') return true;
  if (waitingCapsules().filter(({ state }) => state === 'held').length >= MAX_HELD) return false;
  capsules.write(id, { ...capsule, state: 'held', heldAt: capsule.heldAt ?? now.toISOString() });
  return true;
}

/** Any held capsule opened earlier and not started takes this one's room in the list. */
export function openHeld(id: string): void {
  const capsule = waitingCapsule(id);
  if (capsule?.state !== 'held') return;
  const opened = waitingCapsules().find(({ state, heldAt }) => state === 'sealed' && heldAt);
  capsules.write(id, { ...capsule, state: 'sealed' });
  if (opened) holdCapsule(opened.id);
}

export function discardCapsule(id: string): void {
  if (waitingCapsule(id)) capsules.remove(id);
}

export function discardExpired(nowMs = Date.now()): void {
  for (const { id, heldAt } of waitingCapsules()) {
    if (heldAt === null || nowMs - Date.parse(heldAt) < HOLD_DAYS * DAY_MS) continue;
    expiries.writeOrRemember(id, true);
    capsules.remove(id);
  }
}

export const useExpiredCount = (): number => useStored(() => expiries.ids().length);

export const dismissExpiries = (): void => expiries.ids().forEach(expiries.remove);
