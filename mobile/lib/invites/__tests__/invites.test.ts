import { api, failed, ok } from '@/testing/fakeApi';

import { capsules } from '@/lib/capsules/capsule';
import { sealedCapsule } from '@/testing/tripFixtures';

import { inviteFriend, joinFriend } from '../invites';
import { readTypedCode } from '../typedCode';

jest.mock('@/lib/position/locate', () => ({
  locate: async () => ({ ok: true, point: { lat: 60.16, lon: 24.95 } }),
}));

test.each([
  'KXW7PQ',
  ' kxw7pq\n',
  'kxw-7pq',
  'K X W – 7 P Q',
  'ＫＸＷ７ＰＱ',
  '\u200EKXW7PQ',
  '“kxw7pq”',
  'kxw7pq.',
  'Meet me there! Use the secret code: KXW7PQ.',
])('%j is the code', (typed) => expect(readTypedCode(typed)).toBe('KXW7PQ'));

test.each(['', 'KXW7P', 'KXW7PQQ', 'KXW0PQ', 'use the secret code'])('%j is no code', (typed) =>
  expect(readTypedCode(typed)).toBeUndefined(),
);

test('an invite sends the place id, the length and the mode, and nothing else', async () => {
  capsules.write('capsule', { ...sealedCapsule(), inviteCode: null });
  expect(await inviteFriend('capsule')).toEqual(ok('KXW7PQ'));
  expect(api.createInvite.mock.calls).toEqual([
    [{ placeId: 'osm-n77', durationMin: 30, mode: 'walk' }],
  ]);
  expect(capsules.read('capsule').inviteCode).toBe('KXW7PQ');
});

test('joining twice with one code makes one capsule', async () => {
  api.invite.mockResolvedValue(ok(sealedCapsule()));
  expect(await joinFriend('kxw 7pq')).toEqual(await joinFriend('KXW7PQ'));
  expect(capsules.list()).toMatchObject([{ joined: true, drawPoint: { lat: 60.16, lon: 24.95 } }]);
});

test.each([
  ['not-found', 'unknown-code'],
  ['offline', 'unreachable'],
  ['refused', 'refused'],
])('a look-up that ends %s reads as %s', async (failure, reason) => {
  api.invite.mockResolvedValue(failed(failure));
  expect(await joinFriend('KXW7PQ')).toEqual({ ok: false, reason });
});
