import { api, failed, ok } from '@/testing/fakeApi';
import { phone } from '@/testing/fakePhone';

import { visitPlace } from '@/testing/visitFixtures';

import { onAlert, turnAlertsOn } from '../alerts';
import { showAlert } from '../showAlert';

jest.mock('expo-background-task', () => ({ BackgroundTaskResult: { Success: 1 } }));

test('with the app closed, the task collects the mailbox and notifies once for each note', async () => {
  require('../backgroundSync');
  onAlert(showAlert);
  visitPlace(1);
  await turnAlertsOn();
  phone.setAppState('background');

  api.mailbox
    .mockResolvedValueOnce(failed('offline'))
    .mockResolvedValueOnce(ok({ events: [{ noteId: 'theirs', placeId: 'osm-n1' }], cursor: 7 }));
  for (let wakes = 0; wakes < 3; wakes++) await phone.tasks.get('collect-note-alerts')();

  expect(api.mailbox.mock.calls.map(([{ after }]) => after)).toEqual([0, 0, 7]);
  expect(phone.felt).toMatchObject([{ content: { body: 'Someone left a note at Place 1.' } }]);
});
