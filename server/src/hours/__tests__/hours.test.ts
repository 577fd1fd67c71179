import { DAY_MS, MINUTE_MS } from '@thataway/contract';

import { place } from '../../testing/testServer';
import { withoutHolidays } from '../holidays';
import { createHoursJudge } from '../hoursJudge';

const judge = createHoursJudge();
const HELSINKI = { lat: 60.17, lon: 24.94, timeZone: 'Europe/Helsinki' };
const CLOSED = { status: 'closed' };
const openUntil = (time) => ({ status: 'open', closesAt: `${time}:00.000Z` });

async function verdict(openingHours, utcTime, where = {}) {
  const shop = place('shop', { openingHours, timeZone: 'UTC', ...where });
  return (await judge([shop], Date.parse(`${utcTime}Z`)))[0] ?? {};
}

// 6 January 2027 is a Wednesday.
test.each([
  ['Mo-Fr 09:00-17:00', '2027-01-06T09:00', openUntil('2027-01-06T17:00')],
  ['Mo-Fr 09:00-17:00', '2027-01-06T17:00', CLOSED],
  ['Mo-Fr 09:00-12:00,13:00-17:00', '2027-01-06T11:00', openUntil('2027-01-06T12:00')],
  ['Tu 20:00-03:00', '2027-01-06T01:00', openUntil('2027-01-06T03:00')],
  ['May-Sep 10:00-18:00', '2027-01-06T12:00', CLOSED],
  ['10:00-12:00 "tours", 12:00-18:00', '2027-01-06T11:00', openUntil('2027-01-06T18:00')],
  ['24/7', '2027-01-06T12:00', { status: 'open' }],
  ['"by appointment"', '2027-01-06T12:00', {}],
  ['whenever we feel like it', '2027-01-06T12:00', {}],
  ['PH off', '2027-01-06T12:00', {}],
])('%s at %s', async (hours, time, expected) => {
  expect(await verdict(hours, time)).toEqual(expected);
});

test.each([
  ['Asia/Tokyo', openUntil('2027-01-06T08:00')],
  ['Asia/Kathmandu', openUntil('2027-01-06T11:15')],
  ['Europe/Vienna', CLOSED],
  ['Pacific/Honolulu', CLOSED],
])('hours are judged in the zone of the place: %s', async (timeZone, expected) => {
  expect(await verdict('09:00-17:00', '2027-01-06T05:00', { timeZone })).toEqual(expected);
});

test('a closing time after the clocks go forward is still right', async () => {
  expect(await verdict('Sa 20:00-06:00', '2027-03-27T22:00', HELSINKI)).toEqual(
    openUntil('2027-03-28T03:00'),
  );
});

test('sunset is the sunset of the place', async () => {
  const { closesAt } = await verdict('sunrise-(sunset-01:00)', '2027-01-06T10:00', HELSINKI);
  expect(Math.abs(Date.parse(closesAt) - Date.parse('2027-01-06T12:32Z'))).toBeLessThan(
    5 * MINUTE_MS,
  );
  expect(await verdict('sunrise-sunset', '2027-01-06T14:30', HELSINKI)).toEqual(CLOSED);
  expect(await verdict('sunrise-sunset', '2027-01-06T10:00', { ...HELSINKI, lat: 78 })).toEqual({});
});

test('a cached timetable never outlives its days', async () => {
  for (let day = 0; day < 60; day++) {
    const date = new Date(Date.parse('2027-01-06T12:00Z') + day * DAY_MS);
    const { status } = await verdict('Mo-Sa 08:00-20:00', date.toISOString().slice(0, 16));
    expect(status).toBe(date.getUTCDay() === 0 ? 'closed' : 'open');
  }
});

test.each([
  ['Mo-Sa 08:00-20:00; Su,PH off', 'Mo-Sa 08:00-20:00; Su off'],
  ['PH,Mo-Su 10:00-18:00', 'Mo-Su 10:00-18:00'],
  ['Sa, PH, Su 10:00-18:00', 'Sa, Su 10:00-18:00'],
  ['PH off; Mo-Fr 09:00-17:00', 'Mo-Fr 09:00-17:00'],
  ['Mo-Fr 09:00-12:00,13:00-17:00, PH 10:00-11:00,12:00-13:00', 'Mo-Fr 09:00-12:00,13:00-17:00'],
  ['Mo-Fr 09:00-17:00, PH,Su 10:00-12:00', 'Mo-Fr 09:00-17:00, Su 10:00-12:00'],
  ['Mo-Fr 09:00-17:00; SH Mo-Fr 10:00-12:00; Sa 09:00-12:00', 'Mo-Fr 09:00-17:00; Sa 09:00-12:00'],
  ['Fr,PH -1 day 18:00-23:00', 'Fr 18:00-23:00'],
])('holidays leave %s readable', (hours, ordinary) => {
  expect(withoutHolidays(hours)).toBe(ordinary);
});
