import { type Note, NOTES_PER_PAGE } from '@thataway/contract';
import { useCallback, useEffect, useState } from 'react';

import { onAlert } from '@/lib/alerts/alerts';
import { api, type ApiFailure } from '@/lib/api/client';
import { type Visit, visits } from '@/lib/collection/visits';

import { cachedNotes, cacheNotes } from './noteCache';
import { useReportedIds } from './reports';

interface Loaded {
  /** Undefined until they are known, which is not the same as there being none. */
  notes: Note[] | undefined;
  next?: string;
  failure?: ApiFailure;
}

/** Takes a `Visit`, so a place's notes can be asked for only after arriving there. */
export function useNotes({ placeId, trip: { id: tripId } }: Visit) {
  const [loaded, setLoaded] = useState<Loaded>(() => ({ notes: cachedNotes(placeId) }));
  const reportedIds = useReportedIds();

  const load = useCallback(
    (before?: string) =>
      api.notes(placeId, before).then((answer) => {
        if (!answer.ok) return setLoaded((last) => ({ ...last, failure: answer.reason }));
        const page = answer.value;
        if (before === undefined) return setLoaded(page);
        setLoaded((last) =>
          last.next === before ? { ...page, notes: [...(last.notes ?? []), ...page.notes] } : last,
        );
      }),
    [placeId],
  );

  useEffect(() => {
    void load();
    return onAlert((alert) => alert.placeId === placeId && void load());
  }, [load, placeId]);

  useEffect(() => {
    const stillVisited = visits.read(tripId) !== undefined;
    if (loaded.notes && stillVisited) cacheNotes(placeId, loaded.notes.slice(0, NOTES_PER_PAGE));
  }, [loaded.notes, placeId, tripId]);

  return {
    notes: loaded.notes?.filter(({ id }) => !reportedIds.includes(id)),
    failure: loaded.failure,
    refresh: () => load(),
    loadOlder: loaded.next === undefined ? undefined : () => load(loaded.next),
    showPosted(note: Note) {
      const others = (last: Loaded) => (last.notes ?? []).filter(({ id }) => id !== note.id);
      setLoaded((last) => ({ ...last, notes: [note, ...others(last)] }));
      void load();
    },
  };
}
