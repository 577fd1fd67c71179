import { api, failed } from '@/testing/fakeApi';

import { forgetCaches } from '@/lib/storage/shelf';
import { visitPlace } from '@/testing/visitFixtures';

import { cachedNotes, cacheNotes } from '../noteCache';
import { changeNoteDraft, postDraft } from '../posting';
import { reportNote, sendReports } from '../reports';

test('a retry is the same note, even after a restart, and new words are a new one', async () => {
  const visit = visitPlace(1);
  api.postNote.mockResolvedValue(failed('offline'));
  changeNoteDraft(visit.placeId, 'Hello');
  await postDraft(visit);
  forgetCaches();
  await postDraft(visit);
  changeNoteDraft(visit.placeId, 'Hello again');
  await postDraft(visit);

  const [first, retry, edited] = api.postNote.mock.calls.map(([, note]) => note);
  expect(retry).toEqual(first);
  expect(edited.id).not.toBe(first.id);
  expect(edited.deviceTag).toBe(first.deviceTag);
});

test('a report made offline is sent later, once', async () => {
  api.reportNote.mockResolvedValueOnce(failed('offline'));
  reportNote('0b0e3a52-6f0c-4c53-9d0e-0d4f3a3b7a11');
  for (let tries = 0; tries < 3; tries++) await sendReports();
  expect(api.reportNote).toHaveBeenCalledTimes(2);
});

test('the cache keeps the last 20 places', () => {
  jest.useFakeTimers();
  for (let n = 0; n <= 20; n++) {
    cacheNotes(`osm-n${n}`, []);
    jest.advanceTimersByTime(1);
  }
  expect([cachedNotes('osm-n0'), cachedNotes('osm-n1')]).toEqual([undefined, []]);
  jest.useRealTimers();
});
