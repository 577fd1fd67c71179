import { DAY_MS, type Mailbox, type MailboxRequest, type NoteEvent } from '@thataway/contract';
import type { Database } from 'better-sqlite3';

import type { Clock } from '../clock';
import type { PushChannel } from './pushChannel';

export const EVENT_LIFETIME_MS = 30 * DAY_MS;
export const EVENTS_PER_ANSWER = 100;

export interface MailboxStore extends PushChannel {
  subscribe(placeId: string, pushToken: string): void;
  unsubscribe(placeId: string, pushToken: string): void;
  collect(request: MailboxRequest): Mailbox;
  purgeOldEvents(): void;
}

/**
 * The push channel that needs no vendor. A note makes one event, which each token reads through
 * the subscriptions that it made earlier, so posting costs the same for any number of subscribers.
 */
export function createMailbox(db: Database, clock: Clock): MailboxStore {
  const latestEvent = db
    .prepare<[], number>(
      `SELECT coalesce(max(seq), 0) FROM sqlite_sequence WHERE name = 'note_events'`,
    )
    .pluck();
  const addSubscription = db.prepare('INSERT OR IGNORE INTO subscriptions VALUES (?, ?, ?, ?)');
  const dropSubscription = db.prepare(
    'DELETE FROM subscriptions WHERE push_token = ? AND place_id = ?',
  );
  const addEvent = db.prepare(
    'INSERT INTO note_events (place_id, note_id, created_at) VALUES (?, ?, ?)',
  );
  const dropEvent = db.prepare('DELETE FROM note_events WHERE place_id = ? AND note_id = ?');
  const dropEventsBefore = db.prepare('DELETE FROM note_events WHERE created_at < ?');
  // CROSS JOIN fixes the order: a token's few subscriptions first, never everyone's events.
  const unread = db.prepare<MailboxRequest, NoteEvent & { seq: number }>(`
    SELECT event.seq, event.note_id AS noteId, event.place_id AS placeId
    FROM subscriptions CROSS JOIN note_events AS event USING (place_id)
    WHERE push_token = :pushToken AND event.seq > max(:after, after_event)
    ORDER BY event.seq LIMIT ${EVENTS_PER_ANSWER}`);

  return {
    subscribe: (placeId, pushToken) =>
      void addSubscription.run(pushToken, placeId, clock(), latestEvent.get()),
    unsubscribe: (placeId, pushToken) => void dropSubscription.run(pushToken, placeId),
    announce: ({ placeId, noteId }) => void addEvent.run(placeId, noteId, clock()),
    withdraw: ({ placeId, noteId }) => void dropEvent.run(placeId, noteId),
    purgeOldEvents: () => void dropEventsBefore.run(clock() - EVENT_LIFETIME_MS),

    collect(request) {
      const rows = unread.all(request);
      return {
        events: rows.map(({ noteId, placeId }) => ({ noteId, placeId })),
        // Falling back to the latest also mends a cursor left ahead by a restored backup.
        cursor: rows[EVENTS_PER_ANSWER - 1]?.seq ?? latestEvent.get() ?? 0,
      };
    },
  };
}
