import { randomUUID } from 'node:crypto';

import { KINDS, type Note, type NotesPage, type Point } from '@thataway/contract';

/** Calls a running server as the app would. */
export function clientFor(url: string) {
  async function call(method: string, path: string, json?: unknown, headers = {}) {
    const response = await fetch(url + path, {
      method,
      headers: { ...(json !== undefined && { 'content-type': 'application/json' }), ...headers },
      body: JSON.stringify(json),
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    const body = isJson ? JSON.parse(text) : text;
    return { status: response.status, headers: response.headers, body };
  }

  return {
    call,
    search: (centre: Point, radiusM: number) =>
      call('POST', '/places/search', { ...centre, radiusM, kinds: KINDS }),
    postNote: (placeId: string, note: { text?: string; deviceTag?: string; id?: string } = {}) =>
      call('POST', `/places/${placeId}/notes`, { text: 'Hello', deviceTag: randomUUID(), ...note }),

    async allNotes(placeId: string): Promise<Note[]> {
      const notes: Note[] = [];
      for (let query: string | undefined = ''; query !== undefined;) {
        const page: NotesPage = (await call('GET', `/places/${placeId}/notes${query}`)).body;
        notes.push(...page.notes);
        query = page.next && `?before=${page.next}`;
      }
      return notes;
    },
  };
}
