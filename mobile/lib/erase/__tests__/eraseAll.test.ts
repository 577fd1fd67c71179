import '@/testing/fakeApi';
import '@/testing/fakePhone';

import { erasePhotos } from '@/lib/photos/photoStore';
import { recordsDisk, routesDisk } from '@/lib/storage/disk';
import { fillJournal } from '@/testing/visitFixtures';

import { eraseAll } from '../eraseAll';

jest.mock('@/lib/photos/photoStore', () => ({ erasePhotos: jest.fn() }));

test('the records and routes go even when a cache cannot be cleared', async () => {
  fillJournal(2);
  erasePhotos.mockRejectedValue(new Error('The tile cache is busy'));
  await expect(eraseAll()).rejects.toThrow('tile cache');
  expect([...recordsDisk.keys(), ...routesDisk.keys()]).toEqual([]);
});
