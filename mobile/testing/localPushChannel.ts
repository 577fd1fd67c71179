import type { NoteEvent } from '@thataway/contract';

import type { PushChannel } from '@/lib/alerts/pushChannel';

const handlers = new Set<(event: NoteEvent) => void>();
let token: string | undefined;
let tokensMade = 0;

/** A channel with a made-up token, on which a test fires "new note" events itself. */
export const localPushChannel: PushChannel & { fire(event: NoteEvent): void } = {
  register: () => (token ??= `local-token-${++tokensMade}`),
  onReceive(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
  unregister: () => void (token = undefined),
  fire: (event) => handlers.forEach((handler) => handler(event)),
};
