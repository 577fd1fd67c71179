import { DAY_MS } from '@thataway/contract';
import OpeningHours from 'opening_hours';

import { withoutHolidays } from './holidays';
import { fromLocalDate, toLocalDate } from './wallClock';

/** No trip takes this long, so a later closing time is not worth sending. */
export const LOOK_AHEAD_MS = DAY_MS;
const GOOD_FOR_MS = 14 * DAY_MS;

interface OpenSpell {
  from: number;
  to: number;
  /** False for the likes of "by appointment". */
  isCertain: boolean;
}

/** When a place is open over the next fortnight, in wall time. */
export interface Timetable {
  goodFrom: number;
  goodUntil: number;
  /** Undefined when the hours cannot be read. */
  spells: OpenSpell[] | undefined;
}

export function makeTimetable(hours: string, wallNow: number): Timetable {
  // Starts a day early so that it also serves the same hours in zones further west.
  const goodFrom = wallNow - DAY_MS;
  const goodUntil = wallNow + GOOD_FOR_MS;
  return { goodFrom, goodUntil, spells: readSpells(hours, goodFrom, goodUntil + LOOK_AHEAD_MS) };
}

function readSpells(hours: string, from: number, to: number): OpenSpell[] | undefined {
  const ordinaryHours = withoutHolidays(hours);
  try {
    const parsed = new OpeningHours(ordinaryHours);
    const spells: OpenSpell[] = [];
    for (const [opens, closes, unknown] of parsed.getOpenIntervals(
      toLocalDate(from),
      toLocalDate(to),
    )) {
      const spell = { from: fromLocalDate(opens), to: fromLocalDate(closes), isCertain: !unknown };
      const last = spells.at(-1);
      // The library also ends a spell where only its comment or certainty changes.
      if (last?.to === spell.from) last.to = spell.to;
      else spells.push(spell);
    }
    return spells;
  } catch {
    return undefined;
  }
}
