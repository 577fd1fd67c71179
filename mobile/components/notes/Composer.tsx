import { type Note, NOTE_MAX_CHARS, NOTES_PER_DAY, noteTextSchema } from '@thataway/contract';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { followPlace, syncAlerts } from '@/lib/alerts/alerts';
import type { ApiFailure } from '@/lib/api/client';
import type { Visit } from '@/lib/collection/visits';
import { changeNoteDraft, postDraft, useNoteDraft } from '@/lib/notes/posting';

const ERRORS: Record<ApiFailure, string> = {
  offline: 'Connect to post. Your note is kept here.',
  'note-limit': `That’s the limit: ${NOTES_PER_DAY} notes a day at one place. Try again tomorrow.`,
  'not-found': 'This server no longer knows this place, so it can’t take notes.',
  refused: 'Couldn’t post your note. Try again in a minute.',
};

export function Composer({ visit, onPosted }: { visit: Visit; onPosted: (note: Note) => void }) {
  const text = useNoteDraft(visit.placeId);
  const [failure, setFailure] = useState<ApiFailure>();

  async function post() {
    const answer = await postDraft(visit);
    setFailure(answer.ok ? undefined : answer.reason);
    if (!answer.ok) return;
    onPosted(answer.value);
    followPlace(visit);
    void syncAlerts();
  }

  return (
    <>
      <Field
        label="Your note"
        placeholder="For whoever comes next"
        value={text}
        onChangeText={(typed) => changeNoteDraft(visit.placeId, typed)}
        error={failure && ERRORS[failure]}
        maxChars={NOTE_MAX_CHARS}
        multiline
        style={{ minHeight: 72, maxHeight: 120 }}
      />
      <Button
        label="Post"
        look="filled"
        disabled={!noteTextSchema.safeParse(text).success}
        onPress={post}
      />
    </>
  );
}
