import { kindProgress } from '@/lib/collection/visits';
import { pickPhoto, recoverPickedPhoto } from '@/lib/photos/pickPhoto';
import { deletePhoto } from '@/lib/photos/photoStore';
import { DiskFullError, recordsDisk } from '@/lib/storage/disk';
import { forgetCaches } from '@/lib/storage/shelf';
import { device } from '@/testing/fakeMmkv';
import { visitPlace } from '@/testing/visitFixtures';

import { addPhoto, recoverPhoto } from '../draftPhoto';
import { changeDraft, deleteEntry, discardDraft, drafts, readDraft, saveDraft } from '../drafts';
import { entries } from '../entries';

jest.mock('@/lib/photos/pickPhoto', () => ({
  pickPhoto: jest.fn(),
  recoverPickedPhoto: jest.fn(),
  discardPickedPhoto: jest.fn(),
}));
jest.mock('@/lib/photos/photoStore', () => ({
  keepPhoto: async (uri) => `photos/${uri}`,
  deletePhoto: jest.fn(),
}));

let tripId;
beforeEach(() => {
  jest.clearAllMocks();
  tripId = visitPlace(1).trip.id;
});

function pick(uri) {
  pickPhoto.mockResolvedValue({ status: 'picked', uri });
  return addPhoto(tripId, 'library');
}
const deleted = () => deletePhoto.mock.calls.flat();

test('an edit keeps the entry’s id and first date', () => {
  saveDraft(tripId, new Date('2027-05-01'));
  const first = entries.read(tripId);
  changeDraft(tripId, { text: ' Warm rye \n' });
  saveDraft(tripId, new Date('2027-05-02'));
  expect(entries.list()).toEqual([
    { ...first, text: 'Warm rye', updatedAt: '2027-05-02T00:00:00.000Z' },
  ]);
  expect(drafts.ids()).toEqual([]);
});

test('500 characters fit, emoji too, and 501 do not', () => {
  changeDraft(tripId, { text: '🥐'.repeat(501) });
  saveDraft(tripId);
  expect(entries.ids()).toEqual([]);
  changeDraft(tripId, { text: '🥐'.repeat(500) });
  saveDraft(tripId);
  expect(entries.ids()).toEqual([tripId]);
});

test('a replaced photo is deleted, but not before the change is saved', async () => {
  await pick('a');
  saveDraft(tripId);
  await pick('b');
  discardDraft(tripId);
  expect(deleted()).toEqual(['photos/b']);
  await pick('c');
  saveDraft(tripId);
  expect(deleted()).toEqual(['photos/b', 'photos/a']);
});

test('deleting an entry deletes its photo and leaves the collection', async () => {
  await pick('a');
  saveDraft(tripId);
  deleteEntry(tripId);
  expect([entries.ids(), deleted()]).toEqual([[], ['photos/a']]);
  expect(kindProgress.read('bakery').count).toBe(1);
});

test('with the camera denied the text is still saved', async () => {
  pickPhoto.mockResolvedValue({ status: 'denied' });
  changeDraft(tripId, { text: 'Words' });
  expect(await addPhoto(tripId, 'camera')).toBe('denied');
  saveDraft(tripId);
  expect(entries.read(tripId)).toMatchObject({ text: 'Words', photoUri: null });
});

test('killed behind the picker, the words and the photo are both there afterwards', async () => {
  changeDraft(tripId, { text: 'Words' });
  pickPhoto.mockReturnValue(new Promise(() => {}));
  void addPhoto(tripId, 'camera');
  forgetCaches();
  recoverPickedPhoto.mockResolvedValue('late');
  await recoverPhoto(tripId);
  expect(readDraft(tripId)).toEqual({ text: 'Words', photoUri: 'photos/late' });
});

test('a save onto a full disk loses neither the words nor the old photo', async () => {
  await pick('a');
  saveDraft(tripId);
  device.writesLeft = 0;
  changeDraft(tripId, { text: 'Words', photoUri: null });
  expect(() => saveDraft(tripId)).toThrow(DiskFullError);
  expect([readDraft(tripId).text, deleted()]).toEqual(['Words', []]);
});

test('an entry can be edited even when its visit is unreadable', () => {
  saveDraft(tripId);
  recordsDisk.write(`visit/${tripId}`, '{"cut');
  forgetCaches();
  changeDraft(tripId, { text: 'Still here' });
  saveDraft(tripId);
  expect(entries.read(tripId)).toMatchObject({ placeName: 'Place 1', text: 'Still here' });
});
