import { api, failed, ok } from '@/testing/fakeApi';
import { phone } from '@/testing/fakePhone';

import { capsules } from '@/lib/capsules/capsule';
import { clearToasts, useToasts } from '@/lib/feedback/toast';
import { changeNoteDraft, postDraft } from '@/lib/notes/posting';
import { readSettings } from '@/lib/settings/settings';
import { localPushChannel } from '@/testing/localPushChannel';
import { sealedCapsule } from '@/testing/tripFixtures';
import { visitPlace } from '@/testing/visitFixtures';

import { onAlert, syncAlerts, turnAlertsOff, turnAlertsOn } from '../alerts';
import { showAlert } from '../showAlert';

jest.mock('../mailboxChannel', () => ({
  mailboxChannel: require('@/testing/localPushChannel').localPushChannel,
}));

const requests = () =>
  api.subscription.mock.calls.map(([method, placeId]) => `${method} ${placeId}`);
const settle = () => new Promise((resolve) => setTimeout(resolve));

onAlert(showAlert);
beforeEach(clearToasts);

test('an arrival subscribes once, and waits while offline', async () => {
  await turnAlertsOn();
  visitPlace(1);
  api.subscription.mockResolvedValueOnce(failed('offline'));
  for (let syncs = 0; syncs < 4; syncs++) await syncAlerts();
  expect(requests()).toEqual(['PUT osm-n1', 'PUT osm-n1']);
});

test('with alerts off the server hears of no visit, until they are turned on', async () => {
  visitPlace(1);
  visitPlace(2);
  await syncAlerts();
  expect(requests()).toEqual([]);
  await turnAlertsOn();
  await settle();
  expect(requests().sort()).toEqual(['PUT osm-n1', 'PUT osm-n2']);
});

test('turning them off unsubscribes, even from a subscription still on its way', async () => {
  visitPlace(1);
  let answer;
  api.subscription.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  await turnAlertsOn();
  turnAlertsOff();
  answer(ok());
  await settle();
  expect(requests()).toEqual(['PUT osm-n1', 'DELETE osm-n1']);
});

test('without permission they stay off, and losing it turns them off', async () => {
  visitPlace(1);
  await turnAlertsOn();
  await settle();
  phone.notificationStatus = 'denied';
  await syncAlerts();
  expect(requests()).toEqual(['PUT osm-n1', 'DELETE osm-n1']);
  expect([await turnAlertsOn(), readSettings().noteAlerts]).toEqual([false, false]);
});

test('an alert is a banner on screen and a notification off it, leading to the notes', async () => {
  const url = `/notes/${visitPlace(1).trip.id}`;
  await turnAlertsOn();
  localPushChannel.fire({ noteId: 'one', placeId: 'osm-n1' });
  phone.setAppState('background');
  localPushChannel.fire({ noteId: 'two', placeId: 'osm-n1' });
  await settle();
  expect(useToasts.getState()).toMatchObject([{ link: { url } }]);
  expect(phone.felt).toMatchObject([{ by: 'notification', content: { data: { url } } }]);
});

test('there is no alert for one’s own note, or for a place still sealed', async () => {
  const visit = visitPlace(1);
  capsules.write('capsule', sealedCapsule());
  await turnAlertsOn();
  changeNoteDraft(visit.placeId, 'Mine');
  const { value: note } = await postDraft(visit);
  localPushChannel.fire({ noteId: note.id, placeId: visit.placeId });
  localPushChannel.fire({ noteId: 'other', placeId: sealedCapsule().placeId });
  expect(useToasts.getState()).toEqual([]);
});
