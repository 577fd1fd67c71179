// formatV1.json is what the first release stored. It is never edited: every later release opens it.
import { openApp, phone, wait } from '@/testing/wholeApp';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { pointAt } from '@thataway/contract';
import { router } from 'expo-router';

import { activeCapsule } from '@/lib/capsules/capsule';
import { entries } from '@/lib/journal/entries';
import { readRoute } from '@/lib/route/routeStore';
import { stopTracking } from '@/lib/trip/runner';
import { device } from '@/testing/fakeMmkv';

import saved from './formatV1.json';

jest.mock('@/lib/photos/usePhoto', () => ({ usePhoto: (photoUri) => `file:///${photoUri}` }));
jest.mock('../shelf', () => {
  const real = jest.requireActual('../shelf');
  const shelves = {};
  return {
    ...real,
    shelves,
    createShelf: (name, schema) => (shelves[name] = real.createShelf(name, schema)),
  };
});

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-06T08:00:00Z') });
  for (const [id, file] of Object.entries(saved))
    device.files.set(id, new Map(Object.entries(file)));
});
afterEach(() => act(stopTracking));

test('the trip resumes where it was, and does not tap again', async () => {
  expect((await openApp()).getPathname()).toBe('/trip');
  await wait(1000);
  await act(() =>
    phone.deliver({ ...pointAt(activeCapsule(), 0, 120), accuracyM: 10, t: Date.now() }),
  );
  expect(screen.getByTestId('distance')).toHaveTextContent('120 m');
  expect(phone.felt).toEqual([]);
});

test('the journal, its routes and the collection are whole', async () => {
  await openApp();
  act(() => router.dismissTo('/'));
  expect(screen.getByText('1 of 5 held')).toBeTruthy();
  fireEvent.press(screen.getByRole('tab', { name: 'Collection' }));
  expect(screen.getByText('2 of 22 kinds found')).toBeTruthy();

  const [entry] = entries.list();
  expect(entry).toMatchObject({
    placeName: 'Sleepy Puffin Playground',
    text: 'Worth the hill. 🥐',
  });
  expect(entry.photoUri).toMatch(/^photos\/.+\.jpg$/);
  expect(readRoute(entry.tripId)).toHaveLength(7);
  expect(readRoute(entry.tripId).at(-1)).toMatchObject({ lat: 30.00813, lon: -40.00323 });
});

test('every record of every sort reads back with all its fields', () => {
  require('@/lib/lifecycle/useUpkeep');
  require('@/lib/journal/drafts');
  require('@/lib/notes/noteCache');
  const { shelves } = require('../shelf');
  const records = Object.entries(saved['thataway.records']).filter(([key]) => key !== 'format');
  for (const [key, text] of records) {
    const [, name, id] = key.match(/^([^/]+)\/(.+)$/);
    expect({ [key]: shelves[name].read(id) }).toMatchObject({ [key]: JSON.parse(text) });
  }
});
