import {
  DAY_MS,
  type Note,
  type NoteEvent,
  type NoteRequest,
  NOTES_PER_DAY,
  NOTES_PER_PAGE,
  type NotesPage,
} from '@thataway/contract';
import type { Database } from 'better-sqlite3';
import { randomUUID } from 'node:crypto';

import type { PushChannel } from '../alerts/pushChannel';
import { type Clock, isoTime } from '../clock';
import { Refusal } from '../errors';

interface NoteRow {
  seq: number;
  id: string;
  placeId: string;
  text: string;
  createdAt: number;
  reports: number;
}
export type ReportedNote = Note & Pick<NoteRow, 'placeId' | 'reports'>;

// The device tag is never selected, so it cannot leave the server.
const COLUMNS = 'seq, id, place_id AS placeId, text, created_at AS createdAt, reports';

const toNote = ({ id, text, createdAt }: Pick<NoteRow, keyof Note>): Note => ({
  id,
  text,
  createdAt: isoTime(createdAt),
});

export function createNoteStore(db: Database, clock: Clock, pushChannel: PushChannel) {
  const olderThan = db.prepare<[string, number], NoteRow>(`
    SELECT ${COLUMNS} FROM notes WHERE place_id = ? AND seq < ? AND text IS NOT NULL
    ORDER BY seq DESC LIMIT ${NOTES_PER_PAGE + 1}`);
  const findRepeat = db.prepare<object, Pick<NoteRow, keyof Note> & { isSameSender: number }>(`
    SELECT id, coalesce(text, :text) AS text, created_at AS createdAt,
           device_tag = :deviceTag AND place_id = :placeId AS isSameSender
    FROM notes WHERE id = :id`);
  const countSince = db
    .prepare<[string, string, number], number>(
      'SELECT count(*) FROM notes WHERE device_tag = ? AND place_id = ? AND created_at > ?',
    )
    .pluck();
  const add = db.prepare(`
    INSERT INTO notes (id, place_id, text, device_tag, created_at)
    VALUES (:id, :placeId, :text, :deviceTag, :createdAt)`);
  const addReport = db.prepare(
    'UPDATE notes SET reports = reports + 1 WHERE id = ? AND text IS NOT NULL',
  );
  const allReported = db.prepare<[], NoteRow>(
    `SELECT ${COLUMNS} FROM notes WHERE reports > 0 ORDER BY reports DESC, seq`,
  );
  const clearReports = db.prepare('UPDATE notes SET reports = 0 WHERE id = ? AND text IS NOT NULL');
  // The row stays: removal must not refund the daily limit, nor let a retry post it again.
  const eraseText = db.prepare<[string], NoteEvent>(`
    UPDATE notes SET text = NULL, reports = 0 WHERE id = ? AND text IS NOT NULL
    RETURNING id AS noteId, place_id AS placeId`);

  function post(placeId: string, { id = randomUUID(), text, deviceTag }: NoteRequest): Note {
    const note = { id, placeId, text, deviceTag, createdAt: clock() };
    const repeat = findRepeat.get(note);
    if (repeat?.isSameSender) return toNote(repeat);
    if (repeat) throw new Refusal(400, 'bad_request', 'Another note already has this id.');

    const postedToday = countSince.get(deviceTag, placeId, note.createdAt - DAY_MS) ?? 0;
    if (postedToday >= NOTES_PER_DAY) {
      throw new Refusal(
        429,
        'note_limit',
        `You can leave ${NOTES_PER_DAY} notes a day at a place.`,
      );
    }
    add.run(note);
    pushChannel.announce({ noteId: id, placeId });
    return toNote(note);
  }

  function remove(id: string): boolean {
    const event = eraseText.get(id);
    if (event) pushChannel.withdraw(event);
    return event !== undefined;
  }

  return {
    page(placeId: string, before = Number.MAX_SAFE_INTEGER): NotesPage {
      const rows = olderThan.all(placeId, before);
      const shown = rows.slice(0, NOTES_PER_PAGE);
      const next = rows.length > shown.length ? String(shown.at(-1)?.seq) : undefined;
      return { notes: shown.map(toNote), next };
    },
    // Immediate: the count and the insert hold the write lock together.
    post: db.transaction(post).immediate,
    report: (id: string): void => void addReport.run(id),
    reported: (): ReportedNote[] =>
      allReported
        .all()
        .map((row) => ({ ...toNote(row), placeId: row.placeId, reports: row.reports })),
    /** These two answer whether the note exists. */
    remove: db.transaction(remove).immediate,
    keep: (id: string): boolean => clearReports.run(id).changes > 0,
  };
}
