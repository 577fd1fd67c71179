import {
  type Candidate,
  CODE_ALPHABET,
  CODE_LENGTH,
  CODE_LIFETIME_MS,
  type Invite,
  type IssuedCode,
  type Outing,
} from '@thataway/contract';
import type { Database } from 'better-sqlite3';
import { randomInt } from 'node:crypto';

import { type Clock, isoTime } from '../clock';

const randomCode = (): string =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join(
    '',
  );

/** An invite carries its own copy of the place, so that a new import cannot break it. */
export function createInviteStore(db: Database, clock: Clock, makeCode = randomCode) {
  const add = db.prepare(`
    INSERT INTO invites
    VALUES (:code, :placeId, :name, :kind, :lat, :lon, :durationMin, :mode, :expiresAt)
    ON CONFLICT (code) DO NOTHING`);
  const findValid = db.prepare<
    [string, number],
    Omit<Invite, 'expiresAt'> & { expiresAt: number }
  >(`
    SELECT place_id AS placeId, place_name AS placeName, kind, lat, lon,
           duration_min AS durationMin, mode, expires_at AS expiresAt
    FROM invites WHERE code = ? AND expires_at > ?`);
  const dropExpired = db.prepare('DELETE FROM invites WHERE expires_at <= ?');

  return {
    issue(place: Candidate, outing: Outing): IssuedCode {
      const expiresAt = clock() + CODE_LIFETIME_MS;
      let code: string;
      do code = makeCode();
      while (add.run({ ...place, ...outing, code, expiresAt }).changes === 0);
      return { code, expiresAt: isoTime(expiresAt) };
    },

    find(code: string): Invite | undefined {
      const row = findValid.get(code, clock());
      return row && { ...row, expiresAt: isoTime(row.expiresAt) };
    },

    purgeExpired: (): void => void dropExpired.run(clock()),
  };
}
