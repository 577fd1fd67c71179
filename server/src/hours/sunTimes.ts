import { MINUTE_MS, type Point } from '@thataway/contract';
import { getTimes } from 'suncalc';

import { isoTime } from '../clock';

type SunEvent = 'dawn' | 'sunrise' | 'sunset' | 'dusk';

const SUN_TIME =
  /\((dawn|sunrise|sunset|dusk)([+-])(\d\d):(\d\d)\)|\b(dawn|sunrise|sunset|dusk)\b/g;

/**
 * Writes today's clock times in place of `sunset` or `(sunrise+01:00)`, which the library would
 * work out for this machine's zone. Undefined on a polar day with no such event.
 */
export function withSunTimes(hours: string, place: Point, now: number, offsetMs: number) {
  if (hours.search(SUN_TIME) < 0) return hours;
  let isPolar = false;
  const rewritten = hours.replace(SUN_TIME, (_all, shifted, sign, shiftH, shiftMin, plain) => {
    const at = getTimes(new Date(now), place.lat, place.lon)[(shifted ?? plain) as SunEvent];
    isPolar ||= !at;
    const shiftMs = shifted ? Number(`${sign}${shiftH * 60 + Number(shiftMin)}`) * MINUTE_MS : 0;
    return isoTime(Number(at) + offsetMs + shiftMs).slice(11, 16);
  });
  return isPolar ? undefined : rewritten;
}
