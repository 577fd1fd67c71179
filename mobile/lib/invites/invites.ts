import { type Answer, api } from '@/lib/api/client';
import { oneAtATime } from '@/lib/async/oneAtATime';
import { capsules } from '@/lib/capsules/capsule';
import { openHeld } from '@/lib/capsules/holding';
import { sealCapsule, waitingCapsule, waitingCapsules } from '@/lib/capsules/waiting';
import { locate, type LocateFailure } from '@/lib/position/locate';

import { readTypedCode } from './typedCode';

/** Always a new code, so the one on screen has its full 24 hours. */
export async function inviteFriend(capsuleId: string): Promise<Answer<string>> {
  const capsule = waitingCapsule(capsuleId);
  if (!capsule) return { ok: false, reason: 'not-found' };

  const { placeId, durationMin, mode } = capsule;
  const answer = await api.createInvite({ placeId, durationMin, mode });
  if (!answer.ok) return answer;

  const { code } = answer.value;
  const latest = waitingCapsule(capsuleId);
  if (latest) capsules.writeOrRemember(capsuleId, { ...latest, inviteCode: code });
  return { ok: true, value: code };
}

export type JoinFailure = 'unknown-code' | 'unreachable' | 'refused';
export type JoinResult =
  { ok: true; capsuleId: string } | { ok: false; reason: JoinFailure | LocateFailure };

const JOIN_FAILURES = {
  offline: 'unreachable',
  'not-found': 'unknown-code',
  'note-limit': 'refused',
  refused: 'refused',
} as const;

/** Throws `DiskFullError`. */
export const joinFriend = oneAtATime(async (typed: string): Promise<JoinResult> => {
  const code = readTypedCode(typed);
  if (!code) return { ok: false, reason: 'unknown-code' };

  const answer = await api.invite(code);
  if (!answer.ok) return { ok: false, reason: JOIN_FAILURES[answer.reason] };

  const known = waitingCapsules().find(({ inviteCode }) => inviteCode === code);
  if (known) {
    openHeld(known.id);
    return { ok: true, capsuleId: known.id };
  }

  const here = await locate();
  if (!here.ok) return here;
  return { ok: true, capsuleId: sealCapsule(answer.value, here.point, { friendsCode: code }) };
});
