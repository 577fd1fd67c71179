import { MINUTE_MS } from '@thataway/contract';

// "Wall time" is what a place's own clocks show, written as the epoch time that shows it in UTC.

const formats = new Map<string, Intl.DateTimeFormat>();

/** How far a zone's clocks are ahead of UTC at an instant. */
export function zoneOffsetMs(timeZone: string, at: number): number {
  const format =
    formats.get(timeZone) ??
    new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  formats.set(timeZone, format);
  const [, sign, hours = 0, minutes = 0] = /GMT([+-])(\d\d):(\d\d)/.exec(format.format(at)) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * MINUTE_MS;
}

// The opening_hours library knows only this machine's zone, so it gets dates that read right there.

export const toLocalDate = (wallTime: number): Date =>
  new Date(new Date(wallTime).toISOString().slice(0, -1));

export const fromLocalDate = (date: Date): number =>
  date.getTime() - date.getTimezoneOffset() * MINUTE_MS;
