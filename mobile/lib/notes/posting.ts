import type { Note } from '@thataway/contract';
import { z } from 'zod';

import { type Answer, api } from '@/lib/api/client';
import type { Visit } from '@/lib/collection/visits';
import { randomId } from '@/lib/random/random';
import { anonDeviceId } from '@/lib/settings/settings';
import { createShelf, useStored } from '@/lib/storage/shelf';

/** By place id. `id` is set at the first try, so that a retry of the same words is the same note. */
const drafts = createShelf('note-draft', z.object({ text: z.string(), id: z.guid().optional() }));

/** The ids of this device's notes: only here are they tied to its alerts. */
const ownNotes = createShelf('own-note', z.literal(true));

export const isOwnNote = (id: string): boolean => ownNotes.read(id) === true;

export const useNoteDraft = (placeId: string): string =>
  useStored(() => drafts.read(placeId)?.text ?? '');

export function changeNoteDraft(placeId: string, text: string): void {
  if (text === '') drafts.remove(placeId);
  else drafts.writeOrRemember(placeId, { text });
}

/** A failure keeps the draft. Throws `DiskFullError`. */
export async function postDraft({ placeId }: Visit): Promise<Answer<Note>> {
  const { text = '', id = randomId() } = drafts.read(placeId) ?? {};
  drafts.write(placeId, { text, id });
  ownNotes.write(id, true);

  const answer = await api.postNote(placeId, { id, text, deviceTag: anonDeviceId() });
  // Words typed while it was on its way have no id yet, and stay.
  if (answer.ok && drafts.read(placeId)?.id === id) drafts.remove(placeId);
  return answer;
}
