import { Platform } from 'react-native';

import { phone } from '@/testing/fakePhone';

import { playCue, pocketCueWorks, tryTap } from '../cue';

const isAndroid = Platform.OS === 'android';

/** What reaches the skin: the words of a notification do not. */
async function feelOf(kind) {
  phone.felt = [];
  await playCue(kind);
  return phone.felt.map(({ by, style, pattern, trigger }) => ({
    by,
    pattern: style ?? pattern ?? phone.channels.get(trigger.channelId)?.vibrationPattern,
  }));
}

test.each([
  ['on screen', 'haptic', {}],
  ['locked', 'notification', { appState: 'background' }],
  ['under another window', 'notification', { appState: 'inactive' }],
  [
    'locked, unable to notify',
    'vibration',
    { appState: 'background', notificationStatus: 'denied' },
  ],
])('%s, the cue is a %s, and arrival feels different', async (_, by, state) => {
  Object.assign(phone, state);
  const [close, arrival] = [await feelOf('close'), await feelOf('arrival')];
  expect(close).toMatchObject([{ by }]);
  expect(arrival[0].by).toBe(by);
  expect(arrival).not.toEqual(close);
});

test('the notification has what each system needs in order to vibrate', async () => {
  phone.appState = 'background';
  await playCue('close');
  expect(phone.felt[0].content).toMatchObject({ sound: true, vibrate: expect.any(Array) });
  expect([...phone.channels.values()]).toMatchObject(
    isAndroid ? [{ importance: 6, enableVibrate: true }] : [],
  );
});

test('a notification that fails falls back to vibration', async () => {
  phone.appState = 'background';
  phone.notificationsFail = true;
  expect(await feelOf('close')).toMatchObject([{ by: 'vibration' }]);
});

test('the pocket cue is not promised when notifications are allowed but silenced', async () => {
  expect(await pocketCueWorks()).toBe(true);
  Object.assign(phone, isAndroid ? { mutedChannels: ['close'] } : { notificationSounds: false });
  expect(await pocketCueWorks()).toBe(false);
});

test('trying the tap plays the close cue', async () => {
  await tryTap();
  expect(phone.felt).toEqual([{ by: 'haptic', style: 'heavy' }]);
});
