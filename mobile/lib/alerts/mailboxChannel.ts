import type { NoteEvent } from '@thataway/contract';
import { z } from 'zod';

import { api } from '@/lib/api/client';
import { oneAtATime } from '@/lib/async/oneAtATime';
import { randomId } from '@/lib/random/random';
import { createShelf } from '@/lib/storage/shelf';

import type { PushChannel } from './pushChannel';

const shelf = createShelf('mailbox', z.object({ pushToken: z.string(), after: z.int() }));
const ID = 'device';

const handlers = new Set<(event: NoteEvent) => void>();

/** No push vendor: the server keeps events for a token until the app comes for them. */
export const mailboxChannel: PushChannel = {
  register() {
    const known = shelf.read(ID)?.pushToken;
    if (known) return known;
    const pushToken = randomId();
    shelf.writeOrRemember(ID, { pushToken, after: 0 });
    return pushToken;
  },

  onReceive(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },

  unregister: () => shelf.remove(ID),

  collect: oneAtATime(async () => {
    const mailbox = shelf.read(ID);
    if (!mailbox) return;
    const answer = await api.mailbox(mailbox);
    if (!answer.ok || shelf.read(ID)?.pushToken !== mailbox.pushToken) return;

    const { events, cursor } = answer.value;
    if (cursor !== mailbox.after) shelf.writeOrRemember(ID, { ...mailbox, after: cursor });
    for (const event of events) handlers.forEach((handler) => handler(event));
  }),
};
